import { addTicketAtCounter } from './board';
import { advanceTime, renderSignedInApp, startFakeServer } from './renderApp';

export const ADD_ROUTE = 'POST /queues/:id/tickets';
export const MAX_BACKOFF_MS = 30_000;

/** Signs in to the board, and returns the steps that the outbox tests share. */
export async function openBoard() {
  const context = startFakeServer();
  const { server, business, owner } = context;
  return {
    ...context,
    adapters: await renderSignedInApp(owner),
    listTickets: () => business.listTickets().map(({ code, name }) => `${code} ${name}`),
    countRequests: (route: string) =>
      server.requests.filter((request) => request.route === route).length,
    async addTicketsOffline(...names: string[]) {
      server.setReachable(false);
      for (const name of names) {
        await addTicketAtCounter(name);
      }
    },
    async restoreConnection() {
      server.setReachable(true);
      await advanceTime(MAX_BACKOFF_MS);
    },
  };
}
