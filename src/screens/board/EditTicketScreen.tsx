import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../common/format';
import { editTicketWrite } from '../../api/tickets';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { TicketForm } from './TicketForm';
import type { TicketFormValues } from './ticketFormSchema';

export function EditTicketScreen({ route }: StackScreenProps<'EditTicket'>) {
  const { t } = useTranslation();
  const { ticket } = route.params;
  const editTicket = useOutboxWrite(editTicketWrite);

  async function submitCorrection(values: TicketFormValues) {
    const outcome = await editTicket(
      { ticketId: ticket.id, ...values },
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
