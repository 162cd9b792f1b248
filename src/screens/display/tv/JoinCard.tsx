import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { getQueueLabel, type TvQueue, type TvSnapshot } from '../../../../common/display';
import { useTheme } from '../../../theme';
import { describeWait } from '../describeWait';
import { TvText, UnitContext } from './scale';
import { TvCard, TvCardTitle } from './TvCard';

interface JoinCardProps {
  snapshot: TvSnapshot;
  queue: TvQueue;
}

/** The queue's QR code and wait, or the reason why it takes no tickets. */
export const JoinCard = memo(function JoinCardContent({ snapshot, queue }: JoinCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useContext(UnitContext);
  const { status } = queue.availability;
  const queueLabel = getQueueLabel(snapshot, queue.name);
  return (
    <TvCard style={[styles.card, { gap: unit, padding: 0.8 * unit }]}>
      {status === 'open' && (
        <View
          accessible
          role="img"
          aria-label={t('display.tv.qrCode', { queueName: queue.name })}
          style={{ padding: 0.7 * unit, borderRadius: 0.7 * unit, backgroundColor: colors.white }}
        >
          <QRCode
            value={queue.publicUrl}
            size={7.6 * unit}
            ecl="L"
            color={colors.scrim}
            backgroundColor={colors.white}
          />
        </View>
      )}
      <View style={styles.text}>
        {!!queueLabel && <TvCardTitle title={queueLabel} />}
        <TvText size={1.5} weight="800" numberOfLines={3}>
          {t(status === 'open' ? 'display.tv.join' : `display.closed.${status}`)}
        </TvText>
        <TvText size={1.2} weight="500" color="textSecondary" numberOfLines={2}>
          {describeWait(snapshot, queue)}
        </TvText>
      </View>
    </TvCard>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1.4, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
