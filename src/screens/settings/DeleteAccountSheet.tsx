import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteAccountMutation } from '../../api/account';
import { ConfirmSheet, FormTextField, Notice, showToast } from '../../components';
import { signOut } from '../../features/auth';
import { userEntriesRemoved } from '../../features/outbox';
import { useSubmit } from '../../forms';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch } from '../../store';
import { PASSWORD_INPUT_PROPS } from '../auth/inputProps';
import { signInSchema } from '../auth/schemas';

const deletionSchema = signInSchema.pick({ password: true });

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user, business, isOwner } = useAccount();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } });

  const submitForm = useSubmit(form, async (values) => {
    await deleteAccount(values).unwrap();
    if (user) {
      dispatch(userEntriesRemoved(user.id));
    }
    showToast({ title: t('settings.deleteAccount.done'), tone: 'success' });
    await dispatch(signOut());
  });

  return (
    <ConfirmSheet
      title={t('settings.deleteAccount.title')}
      message={t(`settings.deleteAccount.${isOwner ? 'owner' : 'attendant'}Message`, {
        businessName: business?.name,
      })}
      error={form.formState.errors.root?.message}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isDestructive
      isLoading={form.formState.isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      {isOwner && business?.subscription.status === 'active' && (
        <Notice tone="warning" message={t('settings.deleteAccount.activeSubscription')} />
      )}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('settings.password.current')}
        autoComplete="current-password"
      />
    </ConfirmSheet>
  );
}
