import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FormTextField, Notice, SubmitButton, Text } from '../../components';
import { selectIsSessionExpired, signIn } from '../../features/auth';
import { createNextFieldProps, useSubmit } from '../../forms';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';
import { signInSchema } from './schemas';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useSubmit(form, (values) => dispatch(signIn(values)));

  return (
    <AuthLayout
      title={t('common.appName')}
      subtitle={t('auth.signIn.tagline')}
      footer={
        <>
          <Text color="textSecondary" isCentered>
            {t('auth.signIn.noAccount')}
          </Text>
          <Button
            label={t('auth.signUp.title')}
            variant="outline"
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      {isSessionExpired && <Notice tone="warning" message={t('auth.signIn.sessionExpired')} />}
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
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label={t('auth.signIn.submit')} onPress={submitForm} />
      <Button
        label={t('auth.signIn.forgotPassword')}
        variant="link"
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ forgotPassword: { marginVertical: -spacing.md } });
