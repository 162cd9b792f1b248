import type { Schemas } from '../../common/api/types';
import { buildDayStatistics } from './dayStatistics';
import type { FakeBusiness, TicketAction } from './FakeBusiness';
import type { HttpResponse } from './http';

export interface RouteContext<Body> {
  session: Schemas['Session'];
  business: FakeBusiness;
  /** The path's `:id` segment. */
  id: string;
  query: Record<string, string>;
  body: Body;
}

/** A handler declares the type of the body that it reads. It throws `HttpError` to refuse. */
export type RouteHandler = (context: RouteContext<never>) => HttpResponse;

const buildOkResponse = (body: unknown): HttpResponse => ({ status: 200, body });

function publishCreation(business: FakeBusiness, body: unknown): HttpResponse {
  business.publishChange();
  return { status: 201, body };
}

function createActionHandler(action: TicketAction): RouteHandler {
  return ({ business, id, body }) => buildOkResponse(business.moveTicket(id, action, body));
}

/** The routes that need a token. */
export const STAFF_ROUTES: Record<string, RouteHandler> = {
  'GET /auth/session': ({ session }) => buildOkResponse(session),
  'GET /business': ({ business }) => buildOkResponse(business.settings),
  'PATCH /business': ({ business, body }) => buildOkResponse(business.updateSettings(body)),
  'GET /business/board': ({ business }) => buildOkResponse(business.buildSnapshot()),
  'GET /business/events': () => ({ status: 200 }),
  'GET /queues/:id/tickets': ({ business }) => buildOkResponse(business.listTickets()),
  'POST /queues/:id/tickets': ({ business, body }) => ({
    status: 201,
    body: business.addTicket(body),
  }),
  'POST /queues/:id/call-next': ({ business, body }) =>
    buildOkResponse(business.callNextTicket(body)),
  'POST /queues/:id/pause': ({ business, body }: RouteContext<Schemas['QueuePauseRequest']>) => {
    business.isPaused = body.isPaused;
    business.publishChange();
    return buildOkResponse(business.buildSnapshot().queues[0]);
  },
  'PATCH /tickets/:id': ({ business, id, body }) =>
    buildOkResponse(business.correctTicket(id, body)),
  'POST /tickets/:id/call': createActionHandler('call'),
  'POST /tickets/:id/recall': createActionHandler('recall'),
  'POST /tickets/:id/arrived': createActionHandler('arrived'),
  'POST /tickets/:id/finish': createActionHandler('finish'),
  'POST /tickets/:id/noshow': createActionHandler('noshow'),
  'POST /tickets/:id/gaveup': createActionHandler('gaveup'),
  'POST /tickets/:id/skip': createActionHandler('skip'),
  'POST /tickets/:id/undo': ({ business, id, body }) =>
    buildOkResponse(business.undoLastMove(id, body)),
  'GET /services': ({ business }) => buildOkResponse(business.agenda.services),
  'POST /services': ({ business, body }) =>
    publishCreation(business, business.agenda.addService(body)),
  'GET /appointments': ({ business, query: { startDate = '', endDate = '' } }) =>
    buildOkResponse(business.agenda.listAppointments(startDate, endDate)),
  'POST /appointments': ({ business, body }) =>
    publishCreation(business, business.agenda.addAppointment(body, business.settings.timezone)),
  'GET /register': ({ business }) => buildOkResponse(business.finances.getRegister()),
  'POST /register': ({ business, session, body }) => {
    const { finances } = business;
    const opening = {
      dayKey: business.buildSnapshot().dayKey,
      openedByName: session.user.displayName,
    };
    return finances.register
      ? buildOkResponse(finances.register)
      : publishCreation(business, finances.openRegister(body, opening));
  },
  'POST /register/:id/cash-moves': ({ business, body }) =>
    publishCreation(business, business.finances.addCashMove(body)),
  'GET /expenses': ({ business, query: { month = '' } }) =>
    buildOkResponse(business.finances.listExpenses(month)),
  'POST /expenses': ({ business, body }) =>
    publishCreation(business, business.finances.addExpense(body)),
  'GET /stats': ({ business: { tickets, settings }, query: { date = '' } }) =>
    buildOkResponse(buildDayStatistics([...tickets.values()], date, settings.timezone)),
};
