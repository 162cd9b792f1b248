import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ConfirmSheet, EmptyState, Header, Screen, screenStyles } from '../../components';
import {
  entryRemoved,
  entryRetried,
  selectFailedEntries,
  selectPendingEntries,
  type FailedEntry,
} from '../../features/outbox';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { OutboxEntryCard } from './OutboxEntryCard';

export function OutboxScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeZone } = useAccount();
  const failedEntries = useAppSelector(selectFailedEntries);
  const pendingEntries = useAppSelector(selectPendingEntries);
  const [entryToDiscard, setEntryToDiscard] = useState<FailedEntry | null>(null);

  return (
    <Screen header={<Header leading="back" title={t('outbox.title')} />}>
      <FlatList
        data={[...failedEntries, ...pendingEntries]}
        contentContainerStyle={[screenStyles.content, styles.list]}
        renderItem={({ item }) => (
          <OutboxEntryCard
            entry={item}
            timeZone={timeZone}
            onRetry={(entry) => dispatch(entryRetried(entry.id))}
            onDiscard={setEntryToDiscard}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
          />
        }
      />
      {entryToDiscard && (
        <ConfirmSheet
          title={t('outbox.discard.title')}
          message={t('outbox.discard.message', { title: entryToDiscard.title })}
          confirmLabel={t('outbox.discard.confirm')}
          isDestructive
          onConfirm={() => {
            dispatch(entryRemoved(entryToDiscard.id));
            setEntryToDiscard(null);
          }}
          onClose={() => setEntryToDiscard(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
