import { CircleOff } from 'lucide-preact';
import { useCallback, useState } from 'preact/hooks';
import {
  type IssuedTicket,
  listOpenQueues,
  type StationSnapshot,
} from '../../../../common/display';
import { Page } from '../../components/Page';
import { StatusCard } from '../../components/StatusCard';
import type { LiveDisplay } from '../../display/DisplayPage';
import { displayMessages } from '../../display/messages';
import { commonMessages } from '../../i18n/commonMessages';
import { ClosedQueueCard } from '../../queue/Availability';
import { messages } from './messages';
import styles from './Station.module.css';
import { StationForm } from './StationForm';
import { TicketCard } from './TicketCard';

export function Station({ snapshot, isStale, token }: LiveDisplay<StationSnapshot>) {
  const { business, queues, serverTime } = snapshot;
  const [ticket, setTicket] = useState<IssuedTicket>();
  const [formKey, setFormKey] = useState(0);
  const resetStation = useCallback(() => {
    setTicket(undefined);
    setFormKey((key) => key + 1);
  }, []);

  function renderContent() {
    if (ticket) {
      return <TicketCard ticket={ticket} onDone={resetStation} />;
    }
    if (listOpenQueues(queues).length > 0) {
      return (
        <StationForm
          key={formKey}
          snapshot={snapshot}
          token={token}
          onIssued={setTicket}
          onIdle={resetStation}
        />
      );
    }
    return queues[0] ? (
      <ClosedQueueCard queue={{ ...queues[0], business }} now={serverTime} />
    ) : (
      <StatusCard
        icon={CircleOff}
        title={commonMessages.unavailableTitle}
        text={displayMessages.unavailableText}
      />
    );
  }

  return (
    <div class={styles.station}>
      <Page
        title={messages.title}
        business={business}
        streamStatus={isStale ? 'disconnected' : undefined}
      >
        {renderContent()}
      </Page>
    </div>
  );
}
