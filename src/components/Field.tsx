import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { radius, sizes, spacing, type Theme } from '../theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated text, which replaces `hint`. */
  error?: string;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  useVoiceOverAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        // On Android only a View maps `aria-live`.
        <View aria-live="polite">
          <Text role="alert" variant="hint" color="danger">
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="hint" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The bordered box that text and picker fields share. */
export const createInputBoxStyles = ({ colors, scheme }: Theme) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      paddingRight: spacing.xs,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: scheme === 'dark' ? colors.page : colors.card,
    },
    // A red or orange `brand` border would be indistinguishable from `invalid`.
    focused: { borderColor: colors.text },
    invalid: { borderColor: colors.danger },
  });
