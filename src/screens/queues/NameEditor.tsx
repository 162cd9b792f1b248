import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { EditorSheet } from './EditorSheet';
import { namedItemSchema } from './schemas';

type Values = { name: string };

/** The editor of an item that has only a name. */
export function NameEditor(
  props: Omit<ComponentProps<typeof EditorSheet<Values, Values>>, 'form' | 'children'>,
) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(namedItemSchema),
    defaultValues: { name: props.item?.name ?? '' },
  });
  return (
    <EditorSheet {...props} form={form}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('catalog.name')}
        placeholder={t(`catalog.${props.listName}.placeholder`)}
        autoCapitalize="sentences"
      />
    </EditorSheet>
  );
}
