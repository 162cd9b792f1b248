import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setFormErrors } from '../../api/formErrors';
import { useRequestPasswordResetMutation } from '../../api/passwordReset';
import { Button, FormTextField, showToast, SubmitButton } from '../../components';
import { confirmPasswordReset } from '../../features/auth';
import { createNextFieldProps, useSubmit } from '../../forms';
import { useAppDispatch } from '../../store';
import { PASSWORD_INPUT_PROPS } from './inputProps';
import { resetConfirmationSchema } from './schemas';

export function ResetConfirmationForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestReset, { isLoading: isResending }] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = useSubmit(form, async ({ code, password }) => {
    await dispatch(confirmPasswordReset({ email, code, password }));
    showToast({ title: t('auth.reset.done') });
  });

  async function resendCode() {
    try {
      await requestReset({ email }).unwrap();
      form.clearErrors();
      showToast({ title: t('auth.reset.codeResent'), message: t('auth.reset.resendLimit') });
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...createNextFieldProps(form, 'password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label={t('auth.reset.submit')} onPress={submitForm} />
      <Button
        label={t('auth.reset.resendCode')}
        variant="secondary"
        isLoading={isResending}
        onPress={resendCode}
      />
    </>
  );
}
