import { Accessibility } from 'lucide-preact';
import { useEffect, useState } from 'preact/hooks';
import {
  addEstimate,
  findChosenQueue,
  type IssuedTicket,
  listOpenQueues,
  STATION_IDLE_TIMEOUT_MS,
  type StationSnapshot,
} from '../../../../common/display';
import { callApi } from '../../api/client';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardTitle } from '../../components/Card';
import { ChoiceField, SwitchField, TextField } from '../../components/Fields';
import { useMutation } from '../../hooks/useMutation';
import { LunchBanner } from '../../queue/Availability';
import { describeJoinError, describeNameError } from '../../queue/customerErrors';
import { queueMessages } from '../../queue/messages';
import { WaitChips } from '../../queue/WaitChips';
import { messages } from './messages';
import styles from './Station.module.css';

interface StationFormProps {
  snapshot: StationSnapshot;
  token: string;
  onIssued(ticket: IssuedTicket): void;
  /** Called when a started form has been left alone. Memoize it. */
  onIdle(): void;
}

const EMPTY_VALUES = {
  queueId: null as string | null,
  name: '',
  priority: false,
  isSubmitted: false,
};

export function StationForm({ snapshot, token, onIssued, onIdle }: StationFormProps) {
  const { business, queues } = snapshot;
  const [values, setValues] = useState(EMPTY_VALUES);
  const updateValues = (change: Partial<typeof values>) =>
    setValues((current) => ({ ...current, ...change }));
  const queue = findChosenQueue(queues, values.queueId);
  const { mutate, isPending, error, failedInput } = useMutation(
    async (body: { queueId: string; name: string; priority: boolean }, idempotencyKey) => {
      const options = { body, bearerToken: token, idempotencyKey };
      onIssued(addEstimate(await callApi('post', '/public/station/tickets', options), queue));
    },
  );
  const nameError = describeNameError(error);

  useEffect(() => {
    if (values === EMPTY_VALUES || isPending) {
      return undefined;
    }
    const timer = setTimeout(onIdle, STATION_IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [values, isPending, onIdle]);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    updateValues({ isSubmitted: true });
    if (queue) {
      mutate({ queueId: queue.id, name: values.name, priority: values.priority });
    }
  }

  return (
    <form noValidate autocomplete="off" onSubmit={handleSubmit}>
      <Card isHero>
        <CardTitle>{messages.title}</CardTitle>
        {queues.length > 1 && (
          <ChoiceField
            label={messages.queue}
            options={listOpenQueues(queues).map(({ id, name }) => ({ value: id, label: name }))}
            value={queue?.id}
            onChange={(queueId) => updateValues({ queueId })}
            error={values.isSubmitted && !queue ? messages.queueRequired : undefined}
          />
        )}
        {queue && (
          <div class={styles.chips}>
            <WaitChips queue={queue} />
          </div>
        )}
        {queue && <LunchBanner queue={{ ...queue, business }} />}
        <TextField
          label={queueMessages.name}
          autocomplete="off"
          autocapitalize="words"
          value={values.name}
          onChange={(name) => updateValues({ name })}
          error={values.name === failedInput?.name ? nameError : undefined}
        />
        <SwitchField
          icon={Accessibility}
          tone="info"
          title={queueMessages.priority}
          hint={queueMessages.priorityHint}
          isChecked={values.priority}
          onChange={(priority) => updateValues({ priority })}
        />
        {error && !nameError && <Banner tone="danger">{describeJoinError(error)}</Banner>}
        <Button type="submit" isBusy={isPending}>
          {messages.submit}
        </Button>
        {!business.displayCodesOnly && <p class={styles.note}>{messages.displayNote}</p>}
      </Card>
    </form>
  );
}
