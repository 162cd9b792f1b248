import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '../../api/account';
import { FormScreen, FormTextField, Header, showToast, Text } from '../../components';
import { createNextFieldProps, useSubmit } from '../../forms';
import type { StackScreenProps } from '../../navigation/routes';
import { PASSWORD_INPUT_PROPS } from '../auth/inputProps';
import { newPasswordSchema, signInSchema } from '../auth/schemas';

const passwordChangeSchema = z.object({
  currentPassword: signInSchema.shape.password,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = useSubmit(form, async (values) => {
    await changePassword(values).unwrap();
    showToast({ title: t('auth.reset.done'), tone: 'success' });
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header leading="back" title={t('settings.password.title')} />}
      submitLabel={t('auth.reset.submit')}
      error={errors.root?.message}
      isDirty={isDirty}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <Text color="textSecondary">{t('settings.password.otherDevices')}</Text>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        {...createNextFieldProps(form, 'newPassword')}
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
