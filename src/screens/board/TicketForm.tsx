import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceChips,
  FormScreen,
  FormTextField,
  Header,
  RowGroup,
  SwitchRow,
  Text,
} from '../../components';
import { createNextFieldProps, useSubmit } from '../../forms';
import {
  CUSTOMER_NAME_INPUT_PROPS,
  CUSTOMER_PHONE_INPUT_PROPS,
} from '../../forms/customerInputProps';
import {
  PRIORITY_REASONS,
  ticketFormSchema,
  type TicketFormInput,
  type TicketFormValues,
} from './ticketFormSchema';

interface TicketFormProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  defaultValues: TicketFormInput;
  /** The screen closes when it resolves, and shows the error when it rejects. */
  onSubmit(values: TicketFormValues): Promise<void>;
}

export function TicketForm({
  title,
  subtitle,
  submitLabel,
  defaultValues,
  onSubmit,
}: TicketFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(ticketFormSchema), defaultValues });
  const { control, formState } = form;
  const isPriority = useWatch({ control, name: 'priority' });

  const submitForm = useSubmit(form, async (values) => {
    await onSubmit(values);
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header leading="back" title={title} subtitle={subtitle} />}
      submitLabel={submitLabel}
      error={formState.errors.root?.message}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('board.form.name')}
        autoFocus={defaultValues.name === ''}
        {...CUSTOMER_NAME_INPUT_PROPS}
        {...createNextFieldProps(form, 'phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('common.optionalLabel', { label: t('board.form.phone') })}
        {...CUSTOMER_PHONE_INPUT_PROPS}
      />
      <RowGroup>
        <Controller
          control={control}
          name="priority"
          render={({ field }) => (
            <SwitchRow
              icon={Accessibility}
              tone="info"
              label={t('board.form.priority')}
              hint={t('board.form.priorityHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {isPriority && (
        <>
          <Controller
            control={control}
            name="priorityReason"
            render={({ field, fieldState }) => (
              <ChoiceChips
                label={t('board.form.priorityReason')}
                options={PRIORITY_REASONS.map((value) => ({
                  value,
                  label: t(`board.priorityReasons.${value}`),
                }))}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <Text variant="hint" color="textSecondary">
            {t('board.form.otherReasonHint')}
          </Text>
        </>
      )}
    </FormScreen>
  );
}
