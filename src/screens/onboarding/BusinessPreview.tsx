import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BusinessLogo, Text } from '../../components';
import { radius, sizes, spacing, useTheme } from '../../theme';

interface BusinessPreviewProps {
  name: string;
  queueName: string;
  logoUri: string | undefined;
}

/** Repeats what the form holds, so screen readers skip it. */
export function BusinessPreview({ name, queueName, logoUri }: BusinessPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.preview, { backgroundColor: colors.headerControl }]}>
      <BusinessLogo uri={logoUri} size={sizes.touchTarget} />
      <View style={styles.names}>
        <Text variant="button" color="onHeader" numberOfLines={1}>
          {name.trim() || t('onboarding.previewName')}
        </Text>
        <Text variant="hint" color="onHeader" numberOfLines={1}>
          {queueName.trim()
            ? t('onboarding.previewQueue', { queueName: queueName.trim() })
            : t('onboarding.previewNoQueue')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.stat,
  },
  names: { flex: 1 },
});
