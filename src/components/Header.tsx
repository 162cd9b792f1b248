import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../adapters';
import { sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** `menu` on a drawer screen, `back` on a stack screen. */
  leading: 'menu' | 'back' | 'none';
  /** A control at the end of the title row, such as `<Pill surface="header" />`. */
  trailing?: ReactNode;
}

/** The gradient header. `children` go under the title row, with the page's side padding. */
export function Header({ title, subtitle, leading, trailing, children }: HeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useAdapters();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      colors={colors.headerGradient}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isFocused && (
        <StatusBar barStyle={colors.isHeaderLight ? 'dark-content' : 'light-content'} />
      )}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {leading === 'menu' && (
            <IconButton
              icon={Menu}
              label={t('common.openMenu')}
              variant="header"
              style={styles.leading}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          )}
          {leading === 'back' && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              variant="header"
              style={styles.leading}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.titles}>
            <Text role="heading" variant="title" color="onHeader" numberOfLines={1}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="hint" color="onHeader" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {children}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  leading: { marginLeft: -10, marginRight: 2 },
  titles: { flex: 1, minWidth: 104 },
  trailing: { flexShrink: 1, maxWidth: '52%', marginLeft: spacing.sm },
});
