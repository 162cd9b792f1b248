import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useThemedStyles, type Theme } from '../theme';

/** What every `Screen` shows under its header: the app provides the connection banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The bottom action bar, laid out as a row. Give the main button `screenStyles.mainAction`. */
  footer?: ReactNode;
}

/** The frame of a screen whose content scrolls by itself, such as a `FlatList`. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const banner = useContext(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {header}
      {banner}
      <View style={[styles.body, sideInsets, !footer && bottomInset]}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, sideInsets, bottomInset]}>
          <View style={styles.actions}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const centeredColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;

export const screenStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's list or scroll view. */
  content: { ...centeredColumn, flexGrow: 1, padding: spacing.lg },
  mainAction: { flex: 1 },
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
    actions: {
      ...centeredColumn,
      flexDirection: 'row',
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
