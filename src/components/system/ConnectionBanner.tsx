import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../common/format';
import { useIsOffline } from '../../features/connection';
import { selectFailedEntries, selectPendingEntries } from '../../features/outbox';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../store';
import { sizes, spacing, TONE_ROLES, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows "Offline" and the outbox's counts under a screen's header, and opens the outbox. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const { member } = useAccount();
  const isOffline = useIsOffline();
  const pendingCount = useAppSelector(selectPendingEntries).length;
  const failedCount = useAppSelector(selectFailedEntries).length;

  const canOpenOutbox = Boolean(member) && route.name !== 'Outbox';
  const hasEntries = canOpenOutbox && pendingCount + failedCount > 0;
  if (!isOffline && !hasEntries) {
    return null;
  }

  const hasFailures = hasEntries && failedCount > 0;
  const { foreground, background } = TONE_ROLES[hasFailures ? 'danger' : 'warning'];
  const onlineIcon = hasFailures ? CircleAlert : CloudUpload;
  const label = joinDetails(
    isOffline && t('outbox.offline'),
    hasEntries && pendingCount > 0 && t('outbox.pendingCount', { count: pendingCount }),
    hasFailures && t('outbox.failedCount', { count: failedCount }),
  );

  const content = (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={isOffline ? CloudOff : onlineIcon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      {hasEntries && <Icon icon={ChevronRight} color={foreground} />}
    </View>
  );
  return (
    <View role="status" aria-live="polite">
      {hasEntries ? (
        <Touchable onPress={() => navigation.navigate('Outbox')}>{content}</Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
