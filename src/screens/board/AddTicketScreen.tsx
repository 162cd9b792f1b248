import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { addTicketWrite } from '../../api/tickets';
import { useServerClock } from '../../features/connection';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { TicketForm } from './TicketForm';
import type { TicketFormInput, TicketFormValues } from './ticketFormSchema';

const EMPTY_VALUES: TicketFormInput = {
  name: '',
  phone: '',
  priority: false,
  priorityReason: null,
};

export function AddTicketScreen({ route }: StackScreenProps<'AddTicket'>) {
  const { t } = useTranslation();
  const { queueId, queueName } = route.params;
  const getServerTime = useServerClock();
  const addTicket = useOutboxWrite(addTicketWrite);
  const [id] = useState(() => createUuid());

  async function submitTicket(values: TicketFormValues): Promise<void> {
    const { name } = values;
    const outcome = await addTicket(
      { ...values, id, queueId, joinedAt: new Date(getServerTime()).toISOString() },
      t('board.form.addEntryTitle', { name, queueName }),
    );
    showSavedToast(outcome, ({ code }) => t('board.form.added', { code, name }));
  }

  return (
    <TicketForm
      title={t('board.form.addTitle')}
      subtitle={queueName}
      submitLabel={t('board.form.addSubmit')}
      defaultValues={EMPTY_VALUES}
      onSubmit={submitTicket}
    />
  );
}
