import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { radius, sizes, spacing, useTheme, useThemedStyles, type Theme } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a ticket code or an `IconTile`. */
  leading?: ReactNode;
  /** Translated text. A sheet covers the toasts, so it shows its own errors. */
  error?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** When true, dismissing the sheet asks before discarding what was typed. */
  isDirty?: boolean;
  /** Called after the user dismisses the sheet. Unmount the sheet in response. */
  onClose(): void;
}

/** iOS refuses to present a modal while it dismisses another, and then blocks every touch. */
const REPLACEMENT_DELAY_MS = 100;

/** True from a sheet's unmount until the end of that commit. */
let isSheetUnmounting = false;

/** Shows the ActionSheet on mount, and again after a change of `sheetKey` remounts it. */
function useShowOnMount(sheetRef: RefObject<ActionSheetRef | null>, sheetKey: number): void {
  useEffect(() => {
    // ActionSheet avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    const showSheet = () => sheetRef.current?.show();
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (isSheetUnmounting) {
      timer = setTimeout(showSheet, REPLACEMENT_DELAY_MS);
    } else {
      showSheet();
    }
    return () => {
      clearTimeout(timer);
      isSheetUnmounting = true;
      Promise.resolve().then(() => (isSheetUnmounting = false));
    };
  }, [sheetRef, sheetKey]);
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet ... />}`. A rotation remounts
 * `children` and `footer`, so keep their state in the component that renders the sheet.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  error,
  footer,
  isDirty = false,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const sheetRef = useRef<ActionSheetRef>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // ActionSheet's swipe gesture keeps the callbacks of its first render.
  const latestProps = useRef({ isDirty, onClose });
  useEffect(() => {
    latestProps.current = { isDirty, onClose };
  });
  // An open ActionSheet keeps its offset when the window rotates, which can leave it off screen.
  const { width: windowWidth } = useWindowDimensions();
  useShowOnMount(sheetRef, windowWidth);

  const hideSheet = () => sheetRef.current?.hide();
  const requestClose = () => {
    setIsConfirmingDiscard(latestProps.current.isDirty);
    return !latestProps.current.isDirty;
  };

  const discardPrompt = (
    <>
      <Notice tone="warning" message={t('common.discard.message')} />
      <Button
        label={t('common.discard.cancel')}
        variant="secondary"
        onPress={() => setIsConfirmingDiscard(false)}
      />
      <Button label={t('common.discard.confirm')} variant="dangerLink" onPress={hideSheet} />
    </>
  );

  return (
    <ActionSheet
      key={windowWidth}
      ref={sheetRef}
      gestureEnabled
      disableElevation
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.55}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.grip}
      onRequestClose={requestClose}
      onClose={() => latestProps.current.onClose()}
    >
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="hint" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={() => requestClose() && hideSheet()}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <Notice message={error} />
        {isConfirmingDiscard ? discardPrompt : footer}
      </View>
    </ActionSheet>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      maxWidth: sizes.maxContentWidth,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    grip: { width: 40, height: 4, marginTop: 10, backgroundColor: colors.border },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.xl,
      paddingRight: spacing.sm,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
    titles: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  });
