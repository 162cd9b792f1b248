import { StyleSheet, View } from 'react-native';

import { radius, spacing, TONE_ROLES, useTheme, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'brand', action }: EmptyStateProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.outerDisc, { backgroundColor: colors[background] }]}>
        <View style={[styles.innerDisc, { backgroundColor: colors.card }]}>
          <Icon icon={icon} color={foreground} size={30} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  outerDisc: { marginBottom: spacing.sm, padding: 17, borderRadius: radius.pill },
  innerDisc: { padding: spacing.xl, borderRadius: radius.pill },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
