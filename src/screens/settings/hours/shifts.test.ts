import { i18n } from '../../../i18n';
import { describeOpeningHours, describeWeekdays } from './describeHours';
import { createNextShift, expandShifts, groupIntoShifts, hoursFormSchema } from './shifts';

const buildShift = (fields) => ({ ...createNextShift([]), ...fields });
const buildHours = (weekday, open, close, lunchStart = null, lunchEnd = null) => ({
  weekday,
  open,
  close,
  lunchStart,
  lunchEnd,
});

function listErrors(...shifts) {
  const issues = hoursFormSchema.safeParse({ shifts: shifts.map(buildShift) }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

beforeAll(() => i18n.changeLanguage('en'));

test('days with the same times form one shift, and expand to the same hours', () => {
  const openingHours = [
    buildHours(1, '09:00', '18:00', '12:30', '13:30'),
    buildHours(2, '09:00', '18:00', '12:30', '13:30'),
    buildHours(0, '09:00', '18:00'),
  ];

  const shifts = groupIntoShifts(openingHours);

  expect(shifts.map(({ weekdays }) => weekdays)).toEqual([[1, 2], [0]]);
  expect(expandShifts(shifts)).toEqual(openingHours);
});

test('the first shift covers Monday to Friday, and the second Saturday', () => {
  const firstShift = createNextShift([]);

  expect(firstShift.weekdays).toEqual([1, 2, 3, 4, 5]);
  expect(createNextShift([firstShift]).weekdays).toEqual([6]);
});

test.each([
  ['09:00', '18:00', '12:00', '13:00'],
  ['18:00', '02:00', '23:30', '00:30'],
  ['18:00', '02:00', '00:30', '01:00'],
  ['08:00', '08:00', '12:00', '13:00'],
])('%s to %s accepts lunch from %s to %s', (open, close, lunchStart, lunchEnd) => {
  expect(listErrors({ open, close, hasLunch: true, lunchStart, lunchEnd })).toEqual([]);
});

test.each([
  ['08:00', '10:00', 'shifts.0.lunchStart: Start after 09:00 and before 18:00.'],
  ['09:00', '10:00', 'shifts.0.lunchStart: Start after 09:00 and before 18:00.'],
  ['13:00', '12:00', 'shifts.0.lunchEnd: End after 13:00 and before 18:00.'],
  ['17:00', '18:00', 'shifts.0.lunchEnd: End after 17:00 and before 18:00.'],
])('lunch from %s to %s is refused with its limits', (lunchStart, lunchEnd, expected) => {
  expect(listErrors({ hasLunch: true, lunchStart, lunchEnd })).toEqual([expected]);
});

test('the times of a lunch that is switched off are not checked', () => {
  expect(listErrors({ open: '14:00', close: '20:00', hasLunch: false })).toEqual([]);
});

test('a shift with no day is refused', () => {
  expect(listErrors({ weekdays: [] })).toEqual([
    'shifts.0.weekdays: Choose a day, or remove these hours.',
  ]);
});

test("an overnight shift that passes the next day's opening is refused", () => {
  expect(listErrors({ weekdays: [6], open: '20:00', close: '10:00' }, { weekdays: [0] })).toEqual([
    'shifts.0.close: Close by 09:00, when the next day opens.',
  ]);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[5, 6, 0], 'Fri–Sun'],
  [[6, 0], 'Sat, Sun'],
  [[1, 3, 4], 'Mon, Wed, Thu'],
])('weekdays %j read as %s', (weekdays, expected) => {
  expect(describeWeekdays(weekdays)).toBe(expected);
});

test('the summary joins days that differ only in lunch', () => {
  const openingHours = [
    buildHours(1, '09:00', '18:00', '12:30', '13:30'),
    buildHours(2, '09:00', '18:00'),
    buildHours(6, '18:00', '02:00'),
  ];

  expect(describeOpeningHours(openingHours)).toBe('Mon, Tue · 09:00–18:00\nSat · 18:00–02:00');
});
