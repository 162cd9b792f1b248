import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatMoney } from '../../../common/money';
import {
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useGetServicesQuery,
  useUpdateServiceMutation,
  type Service,
} from '../../api/services';
import { FormTextField } from '../../components';
import { MoneyField } from '../../components/money';
import { createNextFieldProps } from '../../forms';
import { CatalogList } from './CatalogList';
import { EditorSheet } from './EditorSheet';
import { serviceSchema } from './schemas';
import type { EditorProps } from './types';

const DEFAULT_DURATION_MIN = 30;

function ServiceEditor({ item, onClose }: EditorProps<Service>) {
  const { t } = useTranslation();
  const [createItem] = useCreateServiceMutation();
  const [updateItem] = useUpdateServiceMutation();
  const [deleteItem] = useDeleteServiceMutation();
  const mutations = { createItem, updateItem, deleteItem };
  const form = useForm({
    resolver: zodResolver(serviceSchema),
    defaultValues: {
      name: item?.name ?? '',
      priceCents: item ? formatAmount(item.priceCents) : '',
      durationMin: String(item?.durationMin ?? DEFAULT_DURATION_MIN),
    },
  });
  return (
    <EditorSheet {...mutations} listName="services" item={item} form={form} onClose={onClose}>
      <FormTextField
        {...createNextFieldProps(form, 'priceCents')}
        control={form.control}
        name="name"
        label={t('catalog.name')}
        placeholder={t('catalog.services.placeholder')}
        autoCapitalize="sentences"
      />
      <MoneyField
        {...createNextFieldProps(form, 'durationMin')}
        control={form.control}
        name="priceCents"
        label={t('catalog.services.price')}
      />
      <FormTextField
        control={form.control}
        name="durationMin"
        label={t('catalog.services.duration')}
        icon={Timer}
        inputMode="numeric"
        selectTextOnFocus
      />
    </EditorSheet>
  );
}

export function ServiceList({ header }: { header: ReactNode }) {
  const query = useGetServicesQuery();
  return (
    <CatalogList
      header={header}
      listName="services"
      icon={Tag}
      query={query}
      Editor={ServiceEditor}
      getRowProps={({ priceCents, durationMin }) => ({
        hint: `${formatMoney(priceCents)} · ${durationMin} min`,
      })}
    />
  );
}
