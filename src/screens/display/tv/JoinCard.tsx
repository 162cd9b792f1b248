import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getQueueLabel, type TvQueue, type TvSnapshot } from '../../../../common/display';
import { QrCode } from '../../../components/QrCode';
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
  const unit = useContext(UnitContext);
  const { status } = queue.availability;
  const queueLabel = getQueueLabel(snapshot, queue.name);
  return (
    <TvCard style={[styles.card, { gap: unit, padding: 0.8 * unit }]}>
      {status === 'open' && (
        <QrCode
          value={queue.publicUrl}
          label={t('display.tv.qrCode', { queueName: queue.name })}
          size={7.6 * unit}
          errorCorrectionLevel="L"
        />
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
