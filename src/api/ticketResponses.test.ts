import { mergeTicket } from './ticketResponses';

const TICKETS = [
  { id: 'A001', state: 'called', position: null, version: 2 },
  { id: 'A002', state: 'waiting', position: 0, version: 1 },
  { id: 'A003', state: 'waiting', position: 1, version: 1 },
];

function listMergedIds(ticket) {
  return mergeTicket(TICKETS, ticket).map(({ id }) => id);
}

test('a new ticket is inserted at its position', () => {
  const ids = listMergedIds({ id: 'P001', state: 'waiting', position: 0, version: 1 });

  expect(ids).toEqual(['A001', 'P001', 'A002', 'A003']);
});

test('a skipped ticket moves to its position', () => {
  const ids = listMergedIds({ id: 'A001', state: 'waiting', position: 2, version: 3 });

  expect(ids).toEqual(['A002', 'A003', 'A001']);
});

test('a closed ticket is removed', () => {
  const ids = listMergedIds({ id: 'A001', state: 'noShow', position: null, version: 3 });

  expect(ids).toEqual(['A002', 'A003']);
});

test('a response older than the cached ticket changes nothing', () => {
  const ticket = { id: 'A001', state: 'waiting', position: 0, version: 1 };

  expect(mergeTicket(TICKETS, ticket)).toBe(TICKETS);
});
