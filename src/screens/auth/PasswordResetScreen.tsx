import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../navigation/routes';
import { AuthLayout } from './AuthLayout';
import { ResetConfirmationForm } from './ResetConfirmationForm';
import { ResetRequestForm } from './ResetRequestForm';

export function PasswordResetScreen({ navigation, route }: StackScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  return (
    <AuthLayout
      title={t('auth.reset.title')}
      subtitle={
        recipientEmail
          ? t('auth.reset.codeSent', { email: recipientEmail })
          : t('auth.reset.subtitle')
      }
      onBack={navigation.goBack}
    >
      {recipientEmail ? (
        <ResetConfirmationForm email={recipientEmail} />
      ) : (
        <ResetRequestForm initialEmail={route.params.email} onSent={setRecipientEmail} />
      )}
    </AuthLayout>
  );
}
