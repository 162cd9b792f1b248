import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/formErrors';
import { Button, Sheet, SubmitButton, Text } from '../../components';
import { useChangedValues, useSubmit } from '../../forms';
import type { CatalogItem, EditorProps, ListName, MutationCall } from './types';

interface EditorSheetProps<Values extends FieldValues, Output extends object>
  extends PropsWithChildren, EditorProps<CatalogItem> {
  listName: ListName;
  form: UseFormReturn<Values, unknown, Output>;
  createItem(values: Output): MutationCall;
  updateItem(changes: Partial<Output> & { id: string }): MutationCall;
  deleteItem(id: string): MutationCall;
}

/** Saves the fields in `children`, or deletes the item after a confirmation in the same sheet. */
export function EditorSheet<Values extends FieldValues, Output extends object>({
  listName,
  item,
  form,
  createItem,
  updateItem,
  deleteItem,
  onClose,
  children,
}: EditorSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [deletion, setDeletion] = useState<{ isLoading?: boolean; error?: string } | null>(null);
  const pickChangedValues = useChangedValues(item);

  const submitForm = useSubmit(form, async (values) => {
    const request = item
      ? updateItem({ ...pickChangedValues(values), id: item.id })
      : createItem(values);
    await request.unwrap();
    onClose();
  });

  function confirmDeletion(id: string) {
    setDeletion({ isLoading: true });
    deleteItem(id)
      .unwrap()
      .then(onClose, (error) => setDeletion({ error: getErrorMessage(error) }));
  }

  if (item && deletion) {
    return (
      <Sheet
        title={t('catalog.deleteTitle', { name: item.name })}
        error={deletion.error}
        footer={
          <>
            <Button
              label={t('common.delete')}
              variant="danger"
              size="large"
              isLoading={deletion.isLoading}
              onPress={() => confirmDeletion(item.id)}
            />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={() => setDeletion(null)}
            />
          </>
        }
        onClose={onClose}
      >
        <Text color="textSecondary">{t(`catalog.${listName}.deleteMessage`)}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(`catalog.${listName}.${item ? 'edit' : 'create'}`)}
      isDirty={isDirty}
      footer={
        <>
          <SubmitButton control={form.control} label={t('common.save')} onPress={submitForm} />
          {item && (
            <Button
              label={t(`catalog.${listName}.delete`)}
              variant="dangerLink"
              onPress={() => setDeletion({})}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
