import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../common/format';
import { editTicketWrite } from '../../api/tickets';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';
import { hasChanges, useChangedValues } from '../../forms';
import type { StackScreenProps } from '../../navigation/routes';
import { TicketForm } from './TicketForm';
import type { TicketFormValues } from './ticketFormSchema';

export function EditTicketScreen({ route }: StackScreenProps<'EditTicket'>) {
  const { t } = useTranslation();
  const { ticket } = route.params;
  const editTicket = useOutboxWrite(editTicketWrite);
  const pickChangedValues = useChangedValues(ticket);

  async function submitCorrection(values: TicketFormValues) {
    const changes = pickChangedValues(values);
    if (!hasChanges(changes)) {
      return;
    }
    const outcome = await editTicket(
      { ticketId: ticket.id, ...changes },
      t('board.form.editEntryTitle', { code: ticket.code, name: values.name }),
    );
    showSavedToast(outcome);
  }

  return (
    <TicketForm
      title={t('board.form.editTitle')}
      subtitle={ticket.code}
      submitLabel={t('common.save')}
      defaultValues={{
        name: ticket.name,
        phone: formatPhone(ticket.phone ?? ''),
        priority: ticket.priority,
        priorityReason: ticket.priorityReason,
      }}
      onSubmit={submitCorrection}
    />
  );
}
