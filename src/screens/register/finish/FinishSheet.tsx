import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../../common/money';
import { setFormErrors } from '../../../api/formErrors';
import { useGetRegisterStatusQuery, type ServiceRecordFields } from '../../../api/register';
import { useGetServicesQuery } from '../../../api/services';
import { getTicketReference, transitionTicketWrite, type Ticket } from '../../../api/tickets';
import { Button, QueryPlaceholder, Sheet, Text } from '../../../components';
import { useIsOffline, useServerNow } from '../../../features/connection';
import { useOutboxWrite } from '../../../features/outbox';
import { showSavedToast } from '../../../features/outbox/showSavedToast';
import { useSubmit } from '../../../forms';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { useRefetchOnBusinessChange } from '../../../hooks/useRefetchOnBusinessChange';
import { countWholeMinutes, getStateStartTime } from '../../board/boardModel';
import { TicketCode } from '../../board/TicketCode';
import { OpeningFloatField, useOpenRegisterForm } from '../OpenRegisterSheet';
import { PixCharge } from '../pix/PixCharge';
import { NoServicesNotice } from './NoServicesNotice';
import { buildServiceRecords } from './payment';
import { PaymentSection } from './PaymentSection';
import { ServiceSection } from './ServiceSection';
import { TotalRow } from './TotalRow';
import { usePaymentForm } from './usePaymentForm';

interface Step {
  title: string;
  content: ReactNode;
  footer?: ReactNode;
  error?: string;
}

/** The float while no register is open, then the payment and its PIX code, as steps of one sheet. */
export function FinishSheet({ ticket, onClose }: { ticket: Ticket; onClose(): void }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const minuteCount = countWholeMinutes(getStateStartTime(ticket), useServerNow());
  const statusQuery = useGetRegisterStatusQuery();
  const servicesQuery = useGetServicesQuery();
  useRefetchOnBusinessChange(statusQuery.refetch);
  const status = statusQuery.currentData;
  const services = servicesQuery.currentData;

  const submitTransition = useOutboxWrite(transitionTicketWrite);
  const opening = useOpenRegisterForm(statusQuery.refetch);
  const form = usePaymentForm(services, ticket.bookedServiceId);
  const { errors, isSubmitting } = form.formState;
  const [isFreeOfCharge, setIsFreeOfCharge] = useState(false);
  const [isSplit, setIsSplit] = useState(false);
  const [isEditingTotal, setIsEditingTotal] = useState(false);
  const [pixAmountCents, setPixAmountCents] = useState<number | null>(null);
  const { isBusy, runGuarded } = useGuardedAction();

  async function finishTicket(serviceRecords: ServiceRecordFields[], totalCents: number) {
    const summary = `${ticket.code} ${ticket.name} · ${formatMoney(totalCents)}`;
    const outcome = await submitTransition(
      { ...getTicketReference(ticket), transition: 'finish', serviceRecords },
      `${t('finish.submit')} · ${summary}`,
    );
    onClose();
    showSavedToast(outcome, () => t('finish.done', { summary }));
  }

  const submitPayment = useSubmit(form, (values) =>
    finishTicket(buildServiceRecords(values.services, values.payments), values.totalCents),
  );
  const finishWithoutCharge = () =>
    runGuarded(() => finishTicket([], 0).catch((error) => setFormErrors(form, error)));
  const showPixCode = form.handleSubmit(({ payments }) =>
    setPixAmountCents(payments.find(({ method }) => method === 'pix')?.amountCents ?? null),
  );

  function renderMainButton(label: string, isLoading: boolean, onPress: () => void) {
    return (
      <Button
        size="large"
        label={isOffline ? t('errors.network_error') : label}
        isDisabled={isOffline}
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }

  function renderBackButton(onPress: () => void) {
    return <Button variant="secondary" label={t('common.back')} onPress={onPress} />;
  }

  function buildStep(): Step {
    const title = t('finish.title');
    if (!status || !services) {
      const query = status ? servicesQuery : statusQuery;
      return { title, content: <QueryPlaceholder query={query} /> };
    }
    if (services.length === 0 || isFreeOfCharge) {
      return {
        title,
        content: isFreeOfCharge ? (
          <Text color="textSecondary">{t('finish.noChargeMessage')}</Text>
        ) : (
          <NoServicesNotice />
        ),
        error: errors.root?.message,
        footer: (
          <>
            {renderMainButton(t('finish.submitWithoutCharge'), isBusy, finishWithoutCharge)}
            {isFreeOfCharge && renderBackButton(() => setIsFreeOfCharge(false))}
          </>
        ),
      };
    }
    if (!status.isOpen) {
      const { formState } = opening.form;
      return {
        title: t('finish.openFirst'),
        content: <OpeningFloatField {...opening} />,
        error: formState.errors.root?.message,
        footer: renderMainButton(t('finish.openAndGoOn'), formState.isSubmitting, opening.submit),
      };
    }
    if (pixAmountCents !== null) {
      return {
        title: t('finish.pixTitle'),
        content: <PixCharge account={status.pixAccount} amountCents={pixAmountCents} />,
        error: errors.root?.message,
        footer: (
          <>
            {renderMainButton(t('finish.submitPaid'), isSubmitting, submitPayment)}
            {renderBackButton(() => setPixAmountCents(null))}
          </>
        ),
      };
    }
    return {
      title,
      content: (
        <>
          <ServiceSection
            form={form}
            services={services}
            onSkipCharge={() => setIsFreeOfCharge(true)}
          />
          <PaymentSection form={form} isSplit={isSplit} onSplitChange={setIsSplit} />
        </>
      ),
      error: (errors.root ?? errors.services ?? errors.methods)?.message,
      footer: (
        <>
          <TotalRow
            form={form}
            isEditing={isEditingTotal}
            onEdit={() => setIsEditingTotal(true)}
            onShowPixCode={showPixCode}
          />
          {renderMainButton(t('finish.submit'), isSubmitting, submitPayment)}
        </>
      ),
    };
  }

  // The sheet would cover a screen opened from it. The forms stay mounted and keep the payment.
  if (!isFocused) {
    return null;
  }
  const { content, ...sheetProps } = buildStep();
  return (
    <Sheet
      {...sheetProps}
      subtitle={t('finish.subtitle', {
        name: ticket.name,
        minuteCount,
        servicePointName: ticket.servicePointName,
      })}
      leading={<TicketCode ticket={ticket} />}
      isDirty={form.formState.dirtyFields.total || !!form.formState.dirtyFields.parts}
      onClose={onClose}
    >
      {content}
    </Sheet>
  );
}
