import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';

import {
  useCreateServicePointMutation,
  useDeleteServicePointMutation,
  useGetServicePointsQuery,
  useUpdateServicePointMutation,
  type ServicePoint,
} from '../../api/servicePoints';
import { CatalogList } from './CatalogList';
import { NameEditor } from './NameEditor';
import type { EditorProps } from './types';

function ServicePointEditor(props: EditorProps<ServicePoint>) {
  const [createItem] = useCreateServicePointMutation();
  const [updateItem] = useUpdateServicePointMutation();
  const [deleteItem] = useDeleteServicePointMutation();
  const mutations = { createItem, updateItem, deleteItem };
  return <NameEditor {...props} {...mutations} listName="servicePoints" />;
}

export function ServicePointList({ header }: { header: ReactNode }) {
  const query = useGetServicePointsQuery();
  return (
    <CatalogList
      header={header}
      listName="servicePoints"
      icon={Armchair}
      query={query}
      Editor={ServicePointEditor}
    />
  );
}
