import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  queuesApi,
  useCreateQueueMutation,
  useDeleteQueueMutation,
  useGetQueuesQuery,
  useReorderQueuesMutation,
  useUpdateQueueMutation,
  type Queue,
} from '../../api/queues';
import { IconButton } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAppDispatch } from '../../store';
import { DISABLED_OPACITY } from '../../theme';
import { CatalogList } from './CatalogList';
import { NameEditor } from './NameEditor';
import type { EditorProps } from './types';

const MOVES = [
  { offset: -1, icon: ArrowUp, labelKey: 'catalog.queues.moveUp' },
  { offset: 1, icon: ArrowDown, labelKey: 'catalog.queues.moveDown' },
] as const;

function QueueEditor(props: EditorProps<Queue>) {
  const [createItem] = useCreateQueueMutation();
  const [updateItem] = useUpdateQueueMutation();
  const [deleteItem] = useDeleteQueueMutation();
  const mutations = { createItem, updateItem, deleteItem };
  return <NameEditor {...props} {...mutations} listName="queues" />;
}

export function QueueList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowScreen();
  const query = useGetQueuesQuery();
  const [reorderQueues, { isLoading: isReordering }] = useReorderQueuesMutation();
  const queues = query.currentData ?? [];

  /** Shows the new order at once, and restores the old one if the server refuses it. */
  async function moveQueue(queue: Queue, newIndex: number) {
    const reorderedQueues = queues.filter(({ id }) => id !== queue.id);
    reorderedQueues.splice(newIndex, 0, queue);
    const cacheUpdate = dispatch(
      queuesApi.util.updateQueryData('getQueues', undefined, () => reorderedQueues),
    );
    const { error } = await reorderQueues({ queueIds: reorderedQueues.map(({ id }) => id) });
    if (error) {
      cacheUpdate.undo();
      showErrorToast(error);
    }
  }

  const renderMoveButtons = (queue: Queue, index: number) => (
    <View style={styles.moveButtons}>
      {MOVES.map(({ offset, icon, labelKey }) => {
        const isAtEnd = !queues[index + offset];
        return (
          <IconButton
            key={offset}
            icon={icon}
            label={t(labelKey, { name: queue.name })}
            isDisabled={isAtEnd || isReordering}
            style={isAtEnd && styles.disabled}
            onPress={() => moveQueue(queue, index + offset)}
          />
        );
      })}
    </View>
  );

  return (
    <CatalogList
      header={header}
      listName="queues"
      icon={ListOrdered}
      query={query}
      Editor={QueueEditor}
      getRowProps={(queue, index) => ({
        icon: isNarrow ? undefined : ListOrdered,
        hint: t('catalog.queues.codes', { letter: queue.letter }),
        trailing: queues.length > 1 && renderMoveButtons(queue, index),
      })}
    />
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', marginRight: -8 },
  disabled: { opacity: DISABLED_OPACITY / 2 },
});
