import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { FLOATING_SHADOW, sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { RowLabel } from '../RowLabel';
import type { ToastOptions } from '../toast';

function ToastCard({ title, message, tone = 'success', icon, action }: ToastOptions) {
  useVoiceOverAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <IconTile icon={icon ?? (tone === 'success' ? CircleCheck : CircleAlert)} tone={tone} />
      <RowLabel label={title} hint={message} />
      {action && (
        <Button
          label={action.label}
          variant="link"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still reach its action.
  themed: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && (
      <View style={[styles.container, !props.action && styles.passive]}>
        <ToastCard {...props} />
      </View>
    ),
};

/** Draws what `showToast` sends. Mount it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="themed" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.md },
  // A toast lies over the header, whose back and menu buttons must keep working.
  passive: { pointerEvents: 'none' },
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    boxShadow: FLOATING_SHADOW,
  },
});
