import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatTime, joinDetails } from '../../../common/format';
import { getErrorMessage } from '../../api/formErrors';
import { Button, Card, IconTile, RowLabel, Text } from '../../components';
import type { FailedEntry, OutboxEntry } from '../../features/outbox';
import { spacing } from '../../theme';

interface OutboxEntryCardProps {
  entry: OutboxEntry | FailedEntry;
  timeZone: string;
  onRetry(entry: FailedEntry): void;
  onDiscard(entry: FailedEntry): void;
}

export function OutboxEntryCard({ entry, timeZone, onRetry, onDiscard }: OutboxEntryCardProps) {
  const { t, i18n } = useTranslation();
  const isFailed = 'error' in entry;
  const hint = joinDetails(
    t(isFailed ? 'outbox.failed' : 'outbox.pending'),
    formatDate(entry.createdAt, timeZone, i18n.language, 'short'),
    formatTime(entry.createdAt, timeZone),
  );

  return (
    <Card>
      <View style={styles.row}>
        <IconTile
          icon={isFailed ? CircleAlert : CloudUpload}
          tone={isFailed ? 'danger' : 'warning'}
        />
        <RowLabel label={entry.title} hint={hint} />
      </View>
      {isFailed && (
        <>
          <Text color="danger">{getErrorMessage(entry.error)}</Text>
          <View style={styles.row}>
            <Button
              label={t('common.retry')}
              variant="secondary"
              style={styles.retry}
              onPress={() => onRetry(entry)}
            />
            <Button
              label={t('outbox.discard.action')}
              variant="dangerLink"
              onPress={() => onDiscard(entry)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  retry: { flex: 1 },
});
