import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectFeaturedQueue, type TvSnapshot } from '../../../../common/display';
import { formatTime } from '../../../../common/format';
import { BusinessLogo, ContentScaleContext, IconButton, Notice } from '../../../components';
import { useTheme } from '../../../theme';
import { CurrentCall } from './CurrentCall';
import { JoinCard } from './JoinCard';
import { Bookings, NextTickets, RecentCalls } from './Lists';
import { getUnit, TvText, UnitContext } from './scale';
import { useCallAnnouncer } from './useCallAnnouncer';
import { useSnapshotClock } from './useSnapshotClock';

/** The layout unit, in dp, above which the offline notice grows with the panel. */
const NOTICE_BASE_UNIT = 9;

interface TvPanelProps {
  snapshot: TvSnapshot;
  isStale: boolean;
  onExit(): void;
}

export function TvPanel({ snapshot, isStale, onExit }: TvPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { business, serverTime } = snapshot;
  const nowMs = useSnapshotClock(serverTime);
  const queue = selectFeaturedQueue(snapshot.queues, nowMs);
  useCallAnnouncer(snapshot);

  const isLandscape = width > height;
  const unit = getUnit(width - left - right, height - top - bottom);
  const spacing = { gap: 1.25 * unit };
  const lists = (
    <View style={[spacing, isLandscape ? styles.side : [styles.row, { height: 26 * unit }]]}>
      <NextTickets snapshot={snapshot} queue={queue} />
      <Bookings snapshot={snapshot} isInRow={!isLandscape} />
    </View>
  );

  return (
    <UnitContext value={unit}>
      <View
        style={[
          styles.panel,
          spacing,
          {
            backgroundColor: colors.page,
            paddingTop: top + 1.5 * unit,
            paddingRight: right + 2 * unit,
            paddingBottom: bottom + 1.5 * unit,
            paddingLeft: left + 2 * unit,
          },
        ]}
      >
        <View style={[styles.main, spacing]}>
          <View style={[styles.header, spacing]}>
            <BusinessLogo uri={business.logoUrl} size={3.5 * unit} />
            <TvText role="heading" size={1.7} numberOfLines={2} style={styles.side}>
              {business.name}
            </TvText>
            <TvText size={2.6}>{formatTime(nowMs, business.timezone)}</TvText>
            <IconButton icon={Lock} label={t('display.exit.title')} onPress={onExit} />
          </View>
          <CurrentCall snapshot={snapshot} />
          {isStale && (
            <ContentScaleContext value={Math.max(1, unit / NOTICE_BASE_UNIT)}>
              <Notice
                tone="warning"
                icon={WifiOff}
                message={t('display.states.stale', {
                  time: formatTime(serverTime, business.timezone),
                })}
              />
            </ContentScaleContext>
          )}
          {!isLandscape && lists}
          <View style={[styles.row, spacing, { minHeight: 10.8 * unit }]}>
            <RecentCalls snapshot={snapshot} isLandscape={isLandscape} />
            {queue && <JoinCard snapshot={snapshot} queue={queue} />}
          </View>
        </View>
        {isLandscape && lists}
      </View>
    </UnitContext>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row' },
  main: { flex: 2 },
  side: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row' },
});
