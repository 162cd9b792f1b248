import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../common/api/types';
import { getIsoDate } from '../../common/format';
import { FakeAgenda } from './FakeAgenda';
import { FakeFinances } from './FakeFinances';
import { FakeNotices } from './FakeNotices';
import { HttpError } from './http';

type Ticket = Schemas['Ticket'];
export type TicketAction = keyof typeof STATE_MOVES;

const STATE_MOVES = {
  call: { from: ['waiting'], to: 'called' },
  recall: { from: ['called'], to: 'called' },
  arrived: { from: ['called'], to: 'inService' },
  finish: { from: ['inService'], to: 'done' },
  noshow: { from: ['called'], to: 'noShow' },
  gaveup: { from: ['waiting', 'called'], to: 'gaveUp' },
  skip: { from: ['called'], to: 'waiting' },
} satisfies Record<string, { from: Ticket['state'][]; to: Ticket['state'] }>;

const getNow = () => new Date().toISOString();

/** One business with one queue, always open. */
export class FakeBusiness {
  readonly id: string = randomUUID();
  readonly queueId: string = randomUUID();
  readonly servicePoints = [1, 2].map((number) => ({
    id: randomUUID(),
    businessId: this.id,
    name: `Cadeira ${number}`,
  }));
  readonly notices = new FakeNotices((id) =>
    this.saveTicket({ ...this.getTicket(id, undefined), nearNotified: true }),
  );
  readonly agenda = new FakeAgenda(this.id);
  readonly finances = new FakeFinances(this.id);
  readonly tickets = new Map<string, Ticket>();
  isPaused = false;
  settings: Schemas['Business'] = {
    id: this.id,
    name: 'Barbearia Aurora',
    colorHex: '#c2410c',
    logoUrl: null,
    timezone: 'America/Sao_Paulo',
    nearTurnThreshold: 2,
    displayCodesOnly: false,
    modules: { agenda: false, register: false, expenses: false },
    voiceOn: true,
    openingHours: [],
    subscription: { status: 'trial', trialEndsAt: '2099-01-01T00:00:00Z', expiresAt: null },
  };

  private version = 1;
  private readonly enqueueTimes = new Map<string, number>();
  private readonly undoSteps = new Map<string, { ticket: Ticket; enqueueTime: number }>();
  private readonly events: Schemas['RecentEvent'][] = [];

  constructor(private readonly onChange: () => void) {}

  publishChange(): void {
    this.version += 1;
    this.onChange();
    this.notices.sendDueNotices(this.listTickets(), this.settings.nearTurnThreshold);
  }

  updateSettings(
    changes: Schemas['PatchedBusinessUpdateRequest'] | Partial<Schemas['Business']>,
  ): Schemas['Business'] {
    const modules = { ...this.settings.modules, ...changes.modules };
    this.settings = { ...this.settings, ...changes, modules };
    this.publishChange();
    return this.settings;
  }

  /** Called and in-service tickets, then waiting ones in call order. */
  listTickets(): Ticket[] {
    const tickets = [...this.tickets.values()];
    const getEnqueueTime = (ticket: Ticket) => this.enqueueTimes.get(ticket.id) ?? 0;
    const waitingTickets = tickets
      .filter(({ state }) => state === 'waiting')
      .sort(
        (first, second) =>
          Number(second.priority) - Number(first.priority) ||
          getEnqueueTime(first) - getEnqueueTime(second),
      )
      .map((ticket, position) => ({ ...ticket, position }));
    const activeTickets = tickets.filter(({ state }) => ['called', 'inService'].includes(state));
    return [...activeTickets, ...waitingTickets];
  }

  addTicket(body: Schemas['TicketCreateRequest']): Ticket {
    if (!body.name.trim()) {
      throw new HttpError(400, 'blank', 'name');
    }
    const { id = randomUUID(), priority = false, joinedAt = getNow() } = body;
    if (this.tickets.has(id)) {
      throw new HttpError(409, 'duplicate_id');
    }
    const letter = priority ? 'P' : 'A';
    const number = [...this.tickets.values()].filter(({ code }) => code[0] === letter).length + 1;
    this.enqueueTimes.set(id, Date.parse(joinedAt));
    const ticket: Ticket = {
      id,
      queueId: this.queueId,
      code: letter + String(number).padStart(3, '0'),
      name: body.name,
      phone: body.phone ?? null,
      priority,
      priorityReason: body.priorityReason ?? null,
      source: 'counter',
      state: 'waiting',
      position: null,
      estimate: null,
      joinedAt,
      scheduledAt: null,
      checkedInAt: null,
      calledAt: null,
      startedAt: null,
      finishedAt: null,
      servicePointId: null,
      servicePointName: null,
      attendantUid: null,
      nearNotified: false,
      version: 1,
    };
    return this.saveTicket(ticket, 'join');
  }

  callNextTicket(body: Schemas['CallNextRequest']): Ticket {
    const ticket = this.listTickets().find(({ state }) => state === 'waiting');
    if (!ticket) {
      throw new HttpError(409, 'queue_empty');
    }
    return this.moveTicket(ticket.id, 'call', body);
  }

  moveTicket(
    id: string,
    action: TicketAction,
    body: Partial<Schemas['TicketCallRequest']> = {},
  ): Ticket {
    const ticket = this.getTicket(id, body.expectedVersion);
    const { from, to } = STATE_MOVES[action];
    if (!from.some((state) => state === ticket.state)) {
      throw new HttpError(409, 'invalid_transition');
    }
    const changes: Partial<Ticket> = { state: to, version: ticket.version + 1 };
    if (action !== 'recall') {
      this.undoSteps.set(id, { ticket, enqueueTime: this.enqueueTimes.get(id) ?? 0 });
    }
    if (action === 'call' || action === 'skip') {
      const servicePoint = this.servicePoints.find((point) => point.id === body.servicePointId);
      changes.servicePointId = servicePoint?.id ?? null;
      changes.servicePointName = servicePoint?.name ?? null;
      changes.calledAt = servicePoint ? getNow() : null;
    }
    if (action === 'skip') {
      changes.nearNotified = false;
      this.enqueueTimes.set(id, Math.max(...this.enqueueTimes.values()) + 1);
    } else if (action === 'arrived') {
      changes.startedAt = getNow();
    }
    const eventType = action === 'call' || action === 'recall' ? action : undefined;
    return this.saveTicket({ ...ticket, ...changes }, eventType);
  }

  undoLastMove(id: string, body: Schemas['TicketActionRequest'] = {}): Ticket {
    const { state, version } = this.getTicket(id, body.expectedVersion);
    const undoStep = this.undoSteps.get(id);
    if (!undoStep || state === 'done') {
      throw new HttpError(409, 'invalid_transition');
    }
    this.undoSteps.delete(id);
    this.enqueueTimes.set(id, undoStep.enqueueTime);
    return this.saveTicket({ ...undoStep.ticket, version: version + 1 });
  }

  correctTicket(id: string, body: Schemas['PatchedTicketCorrectionRequest']): Ticket {
    const { expectedVersion, ...changes } = body;
    const ticket = this.getTicket(id, expectedVersion);
    return this.saveTicket({ ...ticket, ...changes, version: ticket.version + 1 });
  }

  buildSnapshot(): Schemas['StaffSnapshot'] {
    const tickets = this.listTickets();
    const availability = {
      status: 'open',
      nextOpeningAt: null,
      closesAt: null,
      resumesAt: null,
    } as const;
    return {
      version: this.version,
      serverTime: getNow(),
      dayKey: getIsoDate(Date.now(), this.settings.timezone),
      business: this.settings,
      availability,
      servicePoints: this.servicePoints,
      queues: [
        {
          id: this.queueId,
          name: 'Corte',
          letter: 'A',
          publicSlug: 'corte',
          publicUrl: 'https://chamae.test/q/corte',
          isPaused: this.isPaused,
          availability,
          waitingCount: tickets.filter(({ state }) => state === 'waiting').length,
          estimate: null,
          tickets,
        },
      ],
      recentEvents: this.events.slice(-20),
    };
  }

  private getTicket(id: string, expectedVersion: number | undefined): Ticket {
    const ticket = this.tickets.get(id);
    if (!ticket) {
      throw new HttpError(404, 'not_found');
    }
    if (expectedVersion !== undefined && expectedVersion !== ticket.version) {
      throw new HttpError(409, 'version_conflict');
    }
    return ticket;
  }

  private saveTicket(ticket: Ticket, eventType?: Schemas['RecentEvent']['type']): Ticket {
    this.tickets.set(ticket.id, Object.assign(ticket, { position: null }));
    ticket.position = this.listTickets().find(({ id }) => id === ticket.id)?.position ?? null;
    if (eventType) {
      const { id: ticketId, queueId, name, source, code, servicePointName } = ticket;
      this.events.push({
        sequence: this.version,
        type: eventType,
        occurredAt: getNow(),
        queueName: 'Corte',
        ticketId,
        queueId,
        name,
        source,
        code,
        servicePointName,
      });
    }
    this.publishChange();
    return ticket;
  }
}
