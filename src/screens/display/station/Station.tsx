import CircleOff from 'lucide-react-native/icons/circle-off';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  listOpenQueues,
  type IssuedTicket,
  type StationSnapshot,
} from '../../../../common/display';
import { formatTime } from '../../../../common/format';
import { useAdapters } from '../../../adapters';
import {
  BusinessLogo,
  ContentScaleContext,
  EmptyState,
  IconButton,
  Notice,
  ScrollScreen,
  Text,
} from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { describeWait } from '../describeWait';
import { StationForm } from './StationForm';
import { TicketCard } from './TicketCard';

const MIN_TABLET_SIDE = 600;
const TABLET_SCALE = 1.4;

interface StationProps {
  snapshot: StationSnapshot;
  isStale: boolean;
  token: string;
  onExit(): void;
}

function StationHeader({
  snapshot: { business },
  onExit,
}: Pick<StationProps, 'snapshot' | 'onExit'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useAdapters();
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      colors={colors.headerGradient}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={styles.header}>
        <BusinessLogo uri={business.logoUrl} size={44} />
        <Text variant="title" color="onHeader" numberOfLines={2} style={styles.businessName}>
          {business.name}
        </Text>
        <IconButton icon={Lock} label={t('display.exit.title')} variant="header" onPress={onExit} />
      </View>
    </Gradient>
  );
}

function ClosedState({ snapshot }: { snapshot: StationSnapshot }) {
  const { t } = useTranslation();
  const [queue] = snapshot.queues;
  const status = queue?.availability.status;
  return (
    <EmptyState
      icon={CircleOff}
      title={t(
        status && status !== 'open' ? `display.closed.${status}` : 'display.states.unavailable',
      )}
      message={queue?.availability.nextOpeningAt ? describeWait(snapshot, queue) : undefined}
    />
  );
}

export function Station({ snapshot, isStale, token, onExit }: StationProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const [ticket, setTicket] = useState<IssuedTicket>();
  const [formKey, setFormKey] = useState(0);
  const resetStation = useCallback(() => {
    Keyboard.dismiss();
    setTicket(undefined);
    setFormKey((key) => key + 1);
  }, []);
  const updateTime = formatTime(snapshot.serverTime, snapshot.business.timezone);

  function renderContent() {
    if (ticket) {
      return <TicketCard ticket={ticket} onDone={resetStation} />;
    }
    return listOpenQueues(snapshot.queues).length > 0 ? (
      <StationForm
        key={formKey}
        snapshot={snapshot}
        token={token}
        onIssued={setTicket}
        onIdle={resetStation}
      />
    ) : (
      <ClosedState snapshot={snapshot} />
    );
  }

  return (
    <ContentScaleContext value={isTablet ? TABLET_SCALE : 1}>
      <ScrollScreen header={<StationHeader snapshot={snapshot} onExit={onExit} />}>
        {isStale && (
          <Notice
            tone="warning"
            icon={WifiOff}
            message={t('display.states.stale', { time: updateTime })}
          />
        )}
        <View style={styles.content}>{renderContent()}</View>
      </ScrollScreen>
    </ContentScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  businessName: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
