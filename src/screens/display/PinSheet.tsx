import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, Sheet, SubmitButton, Text } from '../../components';
import { useSubmit, withMessage } from '../../forms';

const pinSchema = z.object({
  pin: z.string().regex(/^\d{4}$/, withMessage('display.pin.invalid')),
});

interface PinSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  /** Off while choosing a PIN, so that a typo is seen before it locks the device. */
  isPinHidden: boolean;
  secondaryAction?: ReactNode;
  /** A rejection is shown in the sheet. */
  onSubmit(pin: string): Promise<void>;
  onClose(): void;
}

export function PinSheet(props: PinSheetProps) {
  const { title, message, submitLabel, isPinHidden, secondaryAction, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(pinSchema), defaultValues: { pin: '' } });
  const submitForm = useSubmit(form, ({ pin }) => onSubmit(pin));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton control={form.control} label={submitLabel} onPress={submitForm} />
          {secondaryAction}
        </>
      }
    >
      {!!message && <Text color="textSecondary">{message}</Text>}
      <FormTextField
        control={form.control}
        name="pin"
        label={t('display.pin.label')}
        inputMode="numeric"
        maxLength={4}
        autoComplete="off"
        secureTextEntry={isPinHidden}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
