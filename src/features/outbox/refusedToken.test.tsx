import { screen } from '@testing-library/react-native';

import { getVisibleCodes } from '../../../dev/jest/board';
import { MAX_BACKOFF_MS, openBoard } from '../../../dev/jest/outbox';
import { advanceTime, signIn } from '../../../dev/jest/renderApp';

describe('after a 401', () => {
  async function expireSessionWithPendingWrite() {
    const board = await openBoard();
    board.business.addTicket({ name: 'Ana' });
    await board.addTicketsOffline('Bia');
    board.server.revokeTokens(board.owner);
    await board.restoreConnection();
    return board;
  }

  test('the same user finds the cache and the outbox', async () => {
    const { server, owner } = await expireSessionWithPendingWrite();
    server.setFault('GET /business/events', { type: 'dropRequest' });
    server.setFault('GET /business/board', { type: 'dropRequest' });

    await signIn(owner);

    expect(getVisibleCodes()).toEqual(['A001']);
    expect(screen.getByText('Offline · 1 entry waiting to be sent')).toBeVisible();
  });

  test("a second user sees nothing of the first's", async () => {
    const { server } = await expireSessionWithPendingWrite();
    server.setFault('GET /business/events', { type: 'dropRequest' });
    server.setFault('GET /business/board', { type: 'dropRequest' });

    await signIn(server.createAccount('Rita'));

    expect(screen.getByText('Offline')).toBeVisible();
    expect(screen.queryByText(/Ana|Bia/)).toBeNull();
  });

  test("a second user sends nothing of the first's, which waits for its owner", async () => {
    const { server, owner, business, listTickets } = await expireSessionWithPendingWrite();
    const attendant = server.createAccount('Rita', business);

    await signIn(attendant);
    await advanceTime(MAX_BACKOFF_MS);
    expect(listTickets()).toEqual(['A001 Ana']);

    server.revokeTokens(attendant);
    await advanceTime(2_000);
    await signIn(owner);
    expect(listTickets()).toEqual(['A001 Ana', 'A002 Bia']);
  });
});
