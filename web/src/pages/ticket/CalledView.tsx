import { BellRing, WifiOff } from 'lucide-preact';
import { createPalette, DEFAULT_BRAND_COLOR } from '../../../../common/palette';
import { Banner } from '../../components/Banner';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';
import { commonMessages } from '../../i18n/commonMessages';
import type { OwnTicket } from '../../queue/savedTickets';
import { useTheme } from '../../theme/useTheme';
import styles from './CalledView.module.css';
import { messages } from './messages';

// The call is green for every business and in both colour schemes, so a glance recognizes it.
const CALL_COLOR = createPalette(DEFAULT_BRAND_COLOR, 'light').success;

export function CalledView({ ticket, isOffline }: { ticket: OwnTicket; isOffline: boolean }) {
  useTheme(CALL_COLOR);
  useDocumentTitle(`${messages.yourTurn} · ${ticket.code}`);
  return (
    <main class={styles.screen}>
      <div role="alert">
        <span class={styles.bell}>
          <BellRing size={44} />
        </span>
        <h1 class={styles.title}>{messages.yourTurn}</h1>
        <p class={styles.code}>{ticket.code}</p>
        {ticket.servicePointName && (
          <>
            <p class={styles.direction}>{messages.goTo(ticket.name)}</p>
            <p class={styles.servicePoint}>{ticket.servicePointName}</p>
          </>
        )}
      </div>
      {isOffline && (
        <Banner tone="warning" icon={WifiOff}>
          {commonMessages.reconnecting}
        </Banner>
      )}
    </main>
  );
}
