import type { Schemas } from '../../common/api/types';
import { getIsoDate } from '../../common/format';

/** The totals of the tickets that joined on `date`. The breakdowns are empty. */
export function buildDayStatistics(
  allTickets: Schemas['Ticket'][],
  date: string,
  timeZone: string,
): Schemas['DayStatistics'] {
  const tickets = allTickets.filter(({ joinedAt }) => getIsoDate(joinedAt, timeZone) === date);
  const filterByState = (state: Schemas['Ticket']['state']) =>
    tickets.filter((ticket) => ticket.state === state);
  const servedTickets = filterByState('done');
  const totalWaitMs = servedTickets.reduce(
    (total, { joinedAt, calledAt }) =>
      total + Date.parse(calledAt ?? joinedAt) - Date.parse(joinedAt),
    0,
  );
  return {
    date,
    joinCount: tickets.length,
    servedCount: servedTickets.length,
    noShowCount: filterByState('noShow').length,
    gaveUpCount: filterByState('gaveUp').length,
    averageWaitSeconds:
      servedTickets.length > 0 ? Math.round(totalWaitMs / servedTickets.length / 1000) : null,
    previousWeek: null,
    joinCountByHour: [],
    servedCountByService: [],
    servedCountByAttendant: [],
  };
}
