import { zodResolver } from '@hookform/resolvers/zod';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SubmitButton, UnsavedChangesGuard } from '../../components';
import { signUp } from '../../features/auth';
import { createNextFieldProps, useSubmit } from '../../forms';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store';
import { AuthLayout } from './AuthLayout';
import { EMAIL_INPUT_PROPS, INVITE_CODE_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';
import { signUpSchema } from './schemas';

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '', inviteCode: '' },
  });
  const submitForm = useSubmit(form, ({ inviteCode, ...account }) =>
    dispatch(signUp({ ...account, inviteCode: inviteCode || undefined })),
  );

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        {...createNextFieldProps(form, 'email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        {...createNextFieldProps(form, 'password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        {...createNextFieldProps(form, 'inviteCode')}
      />
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('common.optionalLabel', { label: t('auth.inviteCode') })}
        hint={t('auth.signUp.inviteHint')}
        {...INVITE_CODE_INPUT_PROPS}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label={t('auth.signUp.title')} onPress={submitForm} />
      <UnsavedChangesGuard isEnabled={form.formState.isDirty} />
    </AuthLayout>
  );
}
