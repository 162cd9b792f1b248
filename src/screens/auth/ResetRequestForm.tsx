import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordResetMutation } from '../../api/passwordReset';
import { FormTextField, SubmitButton } from '../../components';
import { useSubmit } from '../../forms';
import { EMAIL_INPUT_PROPS } from './inputProps';
import { resetRequestSchema } from './schemas';

interface ResetRequestFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function ResetRequestForm({ initialEmail, onSent }: ResetRequestFormProps) {
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = useSubmit(form, async ({ email }) => {
    await requestReset({ email }).unwrap();
    onSent(email);
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label={t('auth.reset.sendCode')} onPress={submitForm} />
    </>
  );
}
