import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../../../api/formErrors';
import {
  useDeletePixAccountMutation,
  useSavePixAccountMutation,
  type PixAccount,
} from '../../../api/register';
import {
  Button,
  ChoiceChips,
  ConfirmSheet,
  FormScreen,
  FormTextField,
  showToast,
  Text,
} from '../../../components';
import {
  createNextFieldProps,
  createRequiredTextSchema,
  useSubmit,
  withMessage,
} from '../../../forms';
import { convertToAscii } from './pixPayload';

const KEY_TYPES = ['phone', 'cpf', 'cnpj', 'email', 'random'] as const;

const KEY_INPUT_PROPS: Record<PixAccount['keyType'], Omit<TextInputProps, 'style'>> = {
  phone: { inputMode: 'tel', placeholder: '(11) 91234-5678' },
  cpf: { inputMode: 'numeric', placeholder: '000.000.000-00' },
  // A CNPJ may hold letters.
  cnpj: { inputMode: 'text', placeholder: '00.000.000/0001-00' },
  email: { inputMode: 'email' },
  random: { inputMode: 'text', placeholder: '123e4567-e12b-12d1-a456-…' },
};

const payloadTextSchema = createRequiredTextSchema(60).refine(
  (text) => convertToAscii(text) !== '',
  withMessage('pix.form.lettersNeeded'),
);

const pixAccountSchema = z.object({
  keyType: z.enum(KEY_TYPES),
  key: createRequiredTextSchema(77),
  merchantName: payloadTextSchema,
  merchantCity: payloadTextSchema,
});

const EMPTY_ACCOUNT: PixAccount = { keyType: 'phone', key: '', merchantName: '', merchantCity: '' };

interface PixAccountFormProps {
  header: ReactNode;
  account: PixAccount | null;
}

export function PixAccountForm({ header, account }: PixAccountFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savePixAccount] = useSavePixAccountMutation();
  const [deletePixAccount, deletion] = useDeletePixAccountMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm({
    resolver: zodResolver(pixAccountSchema),
    // The cached account comes first, and a refetch may replace it.
    values: account ?? EMPTY_ACCOUNT,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const keyType = useWatch({ control, name: 'keyType' });

  const submitForm = useSubmit(form, async (values) => {
    await savePixAccount(values).unwrap();
    showToast({ title: t('pix.form.saved') });
    navigation.goBack();
  });

  async function deleteAccount(): Promise<void> {
    if (!(await deletePixAccount()).error) {
      showToast({ title: t('pix.form.removed') });
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      header={header}
      submitLabel={t('common.save')}
      error={formState.errors.root?.message}
      isDirty={formState.isDirty && !isConfirmingDeletion}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <Text color="textSecondary">{t('pix.form.introduction')}</Text>
      <Controller
        control={control}
        name="keyType"
        render={({ field }) => (
          <ChoiceChips
            label={t('pix.form.keyType')}
            options={KEY_TYPES.map((value) => ({ value, label: t(`pix.keyTypes.${value}`) }))}
            value={field.value}
            onChange={(value) => {
              field.onChange(value);
              form.clearErrors('key');
            }}
          />
        )}
      />
      <FormTextField
        control={control}
        name="key"
        label={t('pix.form.key')}
        autoCapitalize="none"
        autoCorrect={false}
        {...KEY_INPUT_PROPS[keyType]}
        {...createNextFieldProps(form, 'merchantName')}
      />
      <FormTextField
        control={control}
        name="merchantName"
        label={t('pix.form.merchantName')}
        hint={t('pix.form.merchantNameHint')}
        autoCapitalize="words"
        {...createNextFieldProps(form, 'merchantCity')}
      />
      <FormTextField
        control={control}
        name="merchantCity"
        label={t('pix.form.merchantCity')}
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      {account && (
        <Button
          variant="dangerLink"
          label={t('pix.form.remove')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('pix.form.removeTitle')}
          message={t('pix.form.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          isLoading={deletion.isLoading}
          error={deletion.error && getErrorMessage(deletion.error)}
          onConfirm={deleteAccount}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
