import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_BACKOFF_MS } from '../../dev/jest/outbox';
import { advanceTime, renderSignedInApp, startFakeServer } from '../../dev/jest/renderApp';
import { listRequestBodies } from '../../dev/jest/steps';

const OUTBOX_KEY = 'persist:outbox';
const MOVE_ID = '00000000-0000-4000-8000-000000000001';
const MOVE_FIELDS = { type: 'withdrawal', amountCents: 3500, note: 'Troco', memberId: null };
const RECORD_FIELDS = { serviceId: 'service', priceCents: 4000, method: 'pix' };

function buildEntry(id: string, userId: string, kind: string, args: object, request: object) {
  const metadata = { invalidatedTags: [], title: id, createdAt: 0, serverFailureCount: 0 };
  return { id, userId, kind, args, request, ...metadata };
}

function buildMoveEdit(userId: string) {
  const entry = { id: MOVE_ID, registerId: 'register', ...MOVE_FIELDS };
  const args = { action: 'editCashMove', registerId: 'register', entry };
  const request = { method: 'PATCH', url: `/cash-moves/${MOVE_ID}`, body: MOVE_FIELDS };
  return buildEntry('move-edit', userId, 'register.change', args, request);
}

function buildRecordEdit(userId: string) {
  const entry = { id: 'record', registerId: 'register', ...RECORD_FIELDS };
  const args = { action: 'editServiceRecord', registerId: 'register', entry };
  const request = { method: 'PATCH', url: '/service-records/record', body: RECORD_FIELDS };
  return buildEntry('record-edit', userId, 'register.change', args, request);
}

async function storeVersion1Outbox(pendingEntries: object[], failedEntries: object[] = []) {
  const outbox = {
    pendingEntries: JSON.stringify(pendingEntries),
    failedEntries: JSON.stringify(failedEntries),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  await AsyncStorage.setItem(OUTBOX_KEY, JSON.stringify(outbox));
}

async function readStoredField(name: string) {
  const outbox = JSON.parse((await AsyncStorage.getItem(OUTBOX_KEY))!);
  return JSON.parse(outbox[name]);
}

test('a version 1 register edit replays with its stored body', async () => {
  const { server, owner } = startFakeServer();
  server.setRoute('PATCH /cash-moves/:id', () => ({ status: 200, body: {} }));
  await storeVersion1Outbox([buildMoveEdit(owner.session.user.id)]);

  await renderSignedInApp(owner);
  await advanceTime(MAX_BACKOFF_MS);

  expect(listRequestBodies(server, 'PATCH /cash-moves/:id')).toEqual([MOVE_FIELDS]);
  expect(await readStoredField('pendingEntries')).toEqual([]);
});

test('pending and failed version 1 register edits get their body as changes', async () => {
  const { owner } = startFakeServer();
  await storeVersion1Outbox([buildMoveEdit('other-user')], [buildRecordEdit('other-user')]);

  await renderSignedInApp(owner);

  expect(await readStoredField('pendingEntries')).toMatchObject([
    { args: { changes: MOVE_FIELDS } },
  ]);
  expect(await readStoredField('failedEntries')).toMatchObject([
    { args: { changes: RECORD_FIELDS } },
  ]);
});

test('a version 1 entry of another kind is unchanged', async () => {
  const { owner } = startFakeServer();
  const request = { method: 'PATCH', url: '/tickets/ticket', body: { name: 'Ana' } };
  const args = { ticketId: 'ticket', name: 'Ana' };
  const ticketEdit = buildEntry('ticket-edit', 'other-user', 'ticket.edit', args, request);
  await storeVersion1Outbox([ticketEdit]);

  await renderSignedInApp(owner);

  expect(await readStoredField('pendingEntries')).toEqual([ticketEdit]);
});
