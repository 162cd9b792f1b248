import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DateTimeField,
  Field,
  IconButton,
  Notice,
  Pill,
  Row,
  RowGroup,
  SwitchRow,
} from '../../../components';
import { spacing } from '../../../theme';
import { describeWeekdays, getWeekdayName } from './describeHours';
import { isOvernight, sortWeekdays, WEEKDAYS, type Shift } from './shifts';

type TimeName = 'open' | 'close' | 'lunchStart' | 'lunchEnd';

interface ShiftCardProps {
  shift: Shift;
  errors: FieldErrors<Shift> | undefined;
  onChange(shift: Shift): void;
  onRemove(): void;
}

export function ShiftCard({ shift, errors, onChange, onRemove }: ShiftCardProps) {
  const { t } = useTranslation();

  function toggleWeekday(weekday: number) {
    const weekdays = shift.weekdays.includes(weekday)
      ? shift.weekdays.filter((other) => other !== weekday)
      : sortWeekdays([...shift.weekdays, weekday]);
    onChange({ ...shift, weekdays });
  }

  function renderTimeFields(...names: TimeName[]) {
    return (
      <View style={styles.times}>
        {names.map((name) => (
          <View key={name} style={styles.time}>
            <DateTimeField
              mode="time"
              label={t(`hours.${name}`)}
              value={shift[name]}
              error={errors?.[name]?.message}
              onChange={(time) => onChange({ ...shift, [name]: time })}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <RowGroup>
      <Row
        label={describeWeekdays(shift.weekdays) || t('hours.newShift')}
        trailing={<IconButton icon={Trash} label={t('hours.removeShift')} onPress={onRemove} />}
      />
      <View style={styles.section}>
        <Field label={t('hours.days')} error={errors?.weekdays?.message}>
          <View style={styles.weekdays}>
            {WEEKDAYS.map((weekday) => (
              <Pill
                key={weekday}
                role="checkbox"
                label={getWeekdayName(weekday, 'short')}
                aria-label={getWeekdayName(weekday, 'long')}
                isSelected={shift.weekdays.includes(weekday)}
                style={styles.weekday}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </View>
        </Field>
        {renderTimeFields('open', 'close')}
        {isOvernight(shift) && (
          <Notice tone="info" icon={Moon} message={t('hours.overnight', { close: shift.close })} />
        )}
      </View>
      <View>
        <SwitchRow
          icon={Utensils}
          label={t('hours.lunch')}
          value={shift.hasLunch}
          onChange={(hasLunch) => onChange({ ...shift, hasLunch })}
        />
        {shift.hasLunch && (
          <View style={[styles.section, styles.lunch]}>
            {renderTimeFields('lunchStart', 'lunchEnd')}
          </View>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: 14 },
  lunch: { paddingTop: 0 },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  weekday: { minWidth: '23%' },
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
});
