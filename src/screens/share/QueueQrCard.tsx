import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardQueue } from '../../api/board';
import type { Business } from '../../api/business';
import { BusinessLogo, Card, Notice, RowLabel, Text } from '../../components';
import { QrCode } from '../../components/QrCode';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radius, sizes, spacing, useTheme } from '../../theme';

const QR_SIZE = 208;
const NARROW_QR_SIZE = 168;

export function QueueQrCard({ business, queue }: { business: Business; queue: BoardQueue }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card>
      <View style={styles.identity}>
        <BusinessLogo uri={business.logoUrl} size={sizes.touchTarget} />
        <RowLabel label={queue.name} hint={business.name} />
      </View>
      <View style={[styles.frame, { backgroundColor: colors.brandTint }]}>
        <QrCode
          value={queue.publicUrl}
          label={t('share.qrLabel', { queueName: queue.name })}
          size={isNarrow ? NARROW_QR_SIZE : QR_SIZE}
        />
      </View>
      <Text color="textSecondary" isCentered>
        {t('share.instructions')}
      </Text>
      {queue.isPaused && (
        <Notice tone="warning" icon={CirclePause} message={t('errors.queue_paused')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  frame: { alignItems: 'center', paddingVertical: spacing.lg, borderRadius: radius.card },
});
