import {
  formatDate,
  formatIsoDate,
  formatPhone,
  formatTime,
  formatWaitRange,
  getDayOffset,
  getIsoDate,
} from './format';

const SAO_PAULO = 'America/Sao_Paulo';

test.each([
  ['2027-01-11T17:05:00Z', SAO_PAULO, '14:05'],
  ['2027-01-11T17:05:00Z', 'America/Manaus', '13:05'],
  ['2027-01-11T03:00:00Z', SAO_PAULO, '00:00'],
])('formatTime shows %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatTime(instant, timeZone)).toBe(expected);
});

test.each([
  ['pt-BR', 'segunda-feira, 11 de janeiro'],
  ['en', 'Monday, January 11'],
])('formatDate uses the date of the time zone in %s', (locale, expected) => {
  expect(formatDate('2027-01-12T01:00:00Z', SAO_PAULO, locale)).toBe(expected);
});

test('formatIsoDate keeps the calendar date', () => {
  expect(formatIsoDate('2027-01-01', 'pt-BR', 'numeric')).toBe('01/01/2027');
});

test('getIsoDate returns the local date after midnight UTC', () => {
  expect(getIsoDate('2027-01-01T01:00:00Z', SAO_PAULO)).toBe('2026-12-31');
});

test.each([
  ['2027-01-11T23:30:00-03:00', 0],
  ['2027-01-12T00:00:00-03:00', 1],
  ['2027-02-01T09:00:00-03:00', 21],
])('getDayOffset counts calendar days to %s', (instant, expected) => {
  expect(getDayOffset(instant, '2027-01-11T20:00:00-03:00', SAO_PAULO)).toBe(expected);
});

test.each([
  ['11912345678', '(11) 91234-5678'],
  ['1131234567', '(11) 3123-4567'],
  ['+55 11', '+55 11'],
])('formatPhone shows %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  [25, 35, '25–35 min'],
  [5, 5, '5 min'],
  [85, 130, '85–130 min'],
  [90, 125, '1h30–2h05'],
  [240, 360, '4h–6h'],
])('formatWaitRange shows %i to %i as %s', (minMinutes, maxMinutes, expected) => {
  expect(formatWaitRange({ minMinutes, maxMinutes })).toBe(expected);
});
