import { getWeekRange } from './calendarDates';
import {
  assignColumns,
  findUpcomingStart,
  getMinuteHeight,
  listHourStarts,
} from './timelineLayout';

function createBooking(time: string, durationMin: number) {
  const start = `2027-01-09T${time}:00Z`;
  const end = new Date(Date.parse(start) + durationMin * 60_000).toISOString();
  return { start, end, durationMin };
}

test('simultaneous bookings share the width, and a later one has all of it', () => {
  const bookings = [
    createBooking('14:00', 60),
    createBooking('14:15', 15),
    createBooking('14:30', 30),
    createBooking('15:00', 30),
  ];

  const columns = assignColumns(bookings).map((item) => [item.columnIndex, item.columnCount]);

  expect(columns).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('a short booking enlarges the scale until its block is a touch target', () => {
  expect(getMinuteHeight([createBooking('14:00', 60), createBooking('15:00', 20)])).toBe(2.6);
});

test('the timeline opens on the first booking that has not ended', () => {
  const bookings = [createBooking('09:00', 30), createBooking('14:00', 30)];

  const start = findUpcomingStart(bookings, Date.parse('2027-01-09T10:00:00Z'));

  expect(start).toBe(Date.parse('2027-01-09T14:00:00Z'));
});

test('a Sunday belongs to the week that started on the Monday before', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

test("the timeline starts on a whole hour of the business's zone", () => {
  const day = { hours: null, appointments: [createBooking('14:45', 30)] };

  expect(listHourStarts(day, 'Asia/Kolkata')).toEqual([Date.parse('2027-01-09T14:30:00Z')]);
});
