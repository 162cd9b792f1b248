import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters';
import { Card, IconButton, Logo, Text } from '../../components';
import { radius, spacing, useTheme } from '../../theme';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Secondary actions under the card. */
  footer?: ReactNode;
  onBack?(): void;
}

/** A pale gradient with the logo, a large title and one card. */
export function AuthLayout({ title, subtitle, footer, onBack, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useAdapters();
  return (
    <Gradient colors={[colors.brandTint, colors.page, colors.brandTint]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {onBack && (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                onPress={() => onBack()}
                style={styles.back}
              />
            )}
            <View style={styles.heading}>
              <Logo />
              <Text role="heading" variant="display" isCentered style={styles.title}>
                {title}
              </Text>
              {!!subtitle && (
                <Text color="textSecondary" isCentered>
                  {subtitle}
                </Text>
              )}
            </View>
            <Card style={styles.card}>{children}</Card>
            {footer}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  back: { position: 'absolute', top: spacing.md, left: spacing.sm, zIndex: 1 },
  heading: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.md },
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.hero },
});
