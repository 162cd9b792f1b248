import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { radius, spacing, useTheme, useThemedStyles, type Theme } from '../../theme';
import type { DateTimePickerProps } from '../types';
import { formatPickerValue, parsePickerDates } from './pickerValue';

/** The iOS picker has no 24-hour option: its locale selects the clock. */
const TWENTY_FOUR_HOUR_LOCALE = 'pt-BR';

/** The iOS picker is an inline view that reports every change, so a modal holds the selection. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, onConfirm, onDismiss } = props;
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { value, minimumDate, maximumDate } = parsePickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={styles.container}>
        <Pressable accessible={false} style={styles.scrim} onPress={onDismiss} />
        <View style={styles.dialog} onAccessibilityEscape={onDismiss}>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={mode === 'date' ? i18n.language : TWENTY_FOUR_HOUR_LOCALE}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={scheme}
            accentColor={colors.brand}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
          <View style={styles.actions}>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              style={styles.action}
              onPress={onDismiss}
            />
            <Button
              label={t('common.confirm')}
              style={styles.action}
              onPress={() => onConfirm(formatPickerValue(selectedDate, mode))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, opacity: 0.55 },
    dialog: {
      width: 352,
      maxWidth: '100%',
      paddingTop: spacing.sm,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    picker: { alignSelf: 'center' },
    actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
    action: { flex: 1 },
  });
