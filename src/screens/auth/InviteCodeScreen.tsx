import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAcceptInviteMutation } from '../../api/auth';
import { FormTextField, SubmitButton } from '../../components';
import { useSubmit } from '../../forms';
import { useAccount } from '../../hooks/useAccount';
import { AuthLayout } from './AuthLayout';
import { INVITE_CODE_INPUT_PROPS } from './inputProps';
import { inviteSchema } from './schemas';
import { SignOutButton } from './SignOutButton';

/** For a signed-in user who belongs to no business, such as a removed attendant. */
export function InviteCodeScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useForm({ resolver: zodResolver(inviteSchema), defaultValues: { inviteCode: '' } });
  const submitForm = useSubmit(form, (values) => acceptInvite(values).unwrap());

  return (
    <AuthLayout
      title={t('auth.invite.title')}
      subtitle={t('auth.invite.subtitle', { email: user?.email })}
      footer={<SignOutButton />}
    >
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('auth.inviteCode')}
        {...INVITE_CODE_INPUT_PROPS}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label={t('auth.invite.submit')} onPress={submitForm} />
    </AuthLayout>
  );
}
