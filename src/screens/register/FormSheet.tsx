import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setFormErrors } from '../../api/formErrors';
import { Button, Notice, Sheet, type SheetProps } from '../../components';
import { useGuardedAction } from '../../hooks/useGuardedAction';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<
  SheetProps,
  'error' | 'footer' | 'isDirty'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit(): void;
  /** Adds a Delete button, which asks first. A rejection is shown in the sheet. */
  onDelete?(): Promise<void>;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onDelete,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = form.formState;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { isBusy, runGuarded } = useGuardedAction();

  const footer =
    onDelete && isConfirmingDeletion ? (
      <>
        <Notice tone="warning" message={t('register.deletion.message')} />
        <Button
          variant="danger"
          size="large"
          label={t('register.deletion.confirm')}
          isLoading={isBusy}
          onPress={() => runGuarded(() => onDelete().catch((error) => setFormErrors(form, error)))}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsConfirmingDeletion(false)}
        />
      </>
    ) : (
      <>
        <Button
          size="large"
          label={submitLabel}
          isDisabled={isSubmitDisabled}
          isLoading={isSubmitting}
          onPress={() => onSubmit()}
        />
        {onDelete && (
          <Button
            variant="dangerLink"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </>
    );

  return <Sheet {...sheetProps} error={errors.root?.message} isDirty={isDirty} footer={footer} />;
}
