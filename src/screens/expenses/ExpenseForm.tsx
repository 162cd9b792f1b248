import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '../../../common/money';
import {
  DateTimeField,
  Field,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  SegmentedControl,
} from '../../components';
import { MoneyField, PaymentMethodPicker } from '../../components/money';
import { createNextFieldProps, useSubmit } from '../../forms';
import { DeleteExpenseSheet, type ExpenseDeletion } from './DeleteExpenseSheet';
import {
  EXPENSE_KINDS,
  EXPENSE_SCOPES,
  expenseFormSchema,
  type ExpenseFormValues,
} from './expenseFormSchema';
import { InstalmentsField } from './InstalmentsField';

interface ExpenseFormProps {
  title: string;
  subtitle?: string;
  /** An `amountCents` of 0 leaves the field empty. */
  initialValues: ExpenseFormValues;
  hasInstalmentsField: boolean;
  deletion?: ExpenseDeletion;
  /** The screen closes when it resolves, and shows the error when it rejects. */
  onSubmit(values: ExpenseFormValues): Promise<void>;
}

export function ExpenseForm({
  title,
  subtitle,
  initialValues,
  hasInstalmentsField,
  deletion,
  onSubmit,
}: ExpenseFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deletionStep, setDeletionStep] = useState<'none' | 'confirming' | 'done'>('none');
  const amountText = initialValues.amountCents ? formatAmount(initialValues.amountCents) : '';
  const form = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: { ...initialValues, amountCents: amountText },
  });
  const { control, formState } = form;
  const isSplit = useWatch({ control, name: 'instalments' }) > 1;

  const submitForm = useSubmit(form, async (values) => {
    await onSubmit(values);
    navigation.goBack();
  });

  // Leaves after the render that turns the unsaved changes guard off.
  useEffect(() => {
    if (deletionStep === 'done') {
      navigation.goBack();
    }
  }, [deletionStep, navigation]);

  const deleteButton = deletion && (
    <IconButton
      icon={Trash}
      label={deletion.label}
      variant="header"
      onPress={() => setDeletionStep('confirming')}
    />
  );

  return (
    <FormScreen
      header={<Header leading="back" title={title} subtitle={subtitle} trailing={deleteButton} />}
      submitLabel={t('common.save')}
      error={formState.errors.root?.message}
      isDirty={formState.isDirty && deletionStep !== 'done'}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="description"
        label={t('expenses.form.description')}
        placeholder={t('expenses.form.descriptionPlaceholder')}
        autoFocus={initialValues.description === ''}
        autoComplete="off"
        {...createNextFieldProps(form, 'amountCents')}
      />
      <MoneyField
        control={control}
        name="amountCents"
        label={t(isSplit ? 'expenses.form.totalAmount' : 'money.amount')}
      />
      <Controller
        control={control}
        name="scope"
        render={({ field }) => (
          <Field label={t('expenses.form.scope')}>
            <SegmentedControl
              label={t('expenses.form.scope')}
              options={EXPENSE_SCOPES.map((value) => ({
                value,
                label: t(`expenses.scopes.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Field label={t('expenses.form.kind')} hint={t('expenses.form.kindHint')}>
            <SegmentedControl
              label={t('expenses.form.kind')}
              options={EXPENSE_KINDS.map((value) => ({
                value,
                label: t(`expenses.kinds.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="method"
        render={({ field }) => (
          <Field label={t('money.paymentMethod')}>
            <PaymentMethodPicker
              label={t('money.paymentMethod')}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {hasInstalmentsField && <InstalmentsField control={control} />}
      <Controller
        control={control}
        name="firstDue"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t(isSplit ? 'expenses.form.firstDue' : 'expenses.form.dueDate')}
            minimumDate="2000-01-01"
            maximumDate="2098-12-31"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {deletion && deletionStep === 'confirming' && (
        <DeleteExpenseSheet
          deletion={deletion}
          onDeleted={() => setDeletionStep('done')}
          onClose={() => setDeletionStep('none')}
        />
      )}
    </FormScreen>
  );
}
