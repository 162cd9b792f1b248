import { zodResolver } from '@hookform/resolvers/zod';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateBusinessMutation } from '../../../api/business';
import { Button, EmptyState, FormScreen, Header, Notice, showToast } from '../../../components';
import { useSubmit } from '../../../forms';
import { useAccount } from '../../../hooks/useAccount';
import type { StackScreenProps } from '../../../navigation/routes';
import { describeWeekdays } from './describeHours';
import { ShiftCard } from './ShiftCard';
import {
  createNextShift,
  expandShifts,
  getClosedWeekdays,
  groupIntoShifts,
  hoursFormSchema,
  WEEKDAYS,
  type Shift,
} from './shifts';

export function OpeningHoursScreen({ navigation }: StackScreenProps<'OpeningHours'>) {
  const { t } = useTranslation();
  const { business } = useAccount();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useForm({
    resolver: zodResolver(hoursFormSchema),
    defaultValues: { shifts: groupIntoShifts(business?.openingHours ?? []) },
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const shifts = useWatch({ control: form.control, name: 'shifts' });
  const closedWeekdays = getClosedWeekdays(shifts);

  const submitForm = useSubmit(form, async (values) => {
    // Unchanged hours would overwrite another device's edit. A failed submit may have been applied.
    if (isDirty || isSubmitted) {
      await updateBusiness({ openingHours: expandShifts(values.shifts) }).unwrap();
    }
    showToast({ title: t('common.saved'), tone: 'success' });
    navigation.goBack();
  });

  function setShifts(nextShifts: Shift[]) {
    form.setValue('shifts', nextShifts, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  /** A weekday belongs to one shift, so choosing it here takes it from the others. */
  function replaceShift(changedIndex: number, changedShift: Shift) {
    const isFree = (weekday: number) => !changedShift.weekdays.includes(weekday);
    setShifts(
      shifts.map((shift, index) =>
        index === changedIndex
          ? changedShift
          : { ...shift, weekdays: shift.weekdays.filter(isFree) },
      ),
    );
  }

  const addShift = () => setShifts([...shifts, createNextShift(shifts)]);

  return (
    <FormScreen
      header={<Header leading="back" title={t('hours.title')} />}
      submitLabel={t('common.save')}
      error={errors.shifts ? t('common.checkFields') : errors.root?.message}
      isDirty={isDirty}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      {shifts.length === 0 && (
        <EmptyState
          icon={Clock}
          title={t('hours.empty.title')}
          message={t('hours.empty.message')}
          action={{ label: t('hours.empty.action'), icon: Plus, onPress: addShift }}
        />
      )}
      {shifts.map((shift, index) => (
        <ShiftCard
          key={index}
          shift={shift}
          errors={errors.shifts?.[index]}
          onChange={(changedShift) => replaceShift(index, changedShift)}
          onRemove={() => setShifts(shifts.filter((other) => other !== shift))}
        />
      ))}
      {shifts.length > 0 && closedWeekdays.length > 0 && (
        <Notice
          tone="neutral"
          icon={CalendarOff}
          message={t('hours.closedOn', { weekdays: describeWeekdays(closedWeekdays) })}
        />
      )}
      {shifts.length > 0 && shifts.length < WEEKDAYS.length && (
        <Button label={t('hours.addShift')} icon={Plus} variant="outline" onPress={addShift} />
      )}
    </FormScreen>
  );
}
