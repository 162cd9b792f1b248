import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { radius, spacing, TONE_ROLES, useTheme, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconComponent;
  /** For a notice inside a `Touchable`. */
  hasChevron?: boolean;
}

/** A tinted inline message. By default it is an error, which screen readers announce. */
export function Notice({ message, tone = 'danger', icon = CircleAlert, hasChevron }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {hasChevron && <Icon icon={ChevronRight} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  message: { flex: 1 },
});
