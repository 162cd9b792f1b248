import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../common/api/types';
import type { HttpRequest, SendRequest } from './http';

/** What both the fake server and the real one must answer, step by step. */
export const EXPECTED_TRANSCRIPT = [
  'sign in with a wrong password: 400 invalid_credentials password',
  'read with no token: 401 not_authenticated',
  'call with nobody waiting: 409 queue_empty',
  'add a blank name: 400 blank name',
  'add Ana: 201 A001 waiting v1',
  'add Ana with the same key: 201 A001 waiting v1',
  'add Bia: 201 A002 waiting v1',
  'add Lúcia with priority: 201 P001 waiting v1',
  'list: 200 P001@0 A001@1 A002@2',
  'call next: 200 P001 called v2',
  'finish before arrival: 409 invalid_transition',
  'arrive with an old version: 409 version_conflict',
  'arrive: 200 P001 inService v3',
  'finish: 200 P001 done v4',
  'undo a finish: 409 invalid_transition',
  'call next: 200 A001 called v2',
  'call again: 200 A001 called v3',
  'skip: 200 A001 waiting v4',
  'list: 200 A002@0 A001@1',
  'undo the skip: 200 A001 called v5',
  'no-show: 200 A001 noShow v6',
  'correct: 200 A002 waiting v2',
  'give up: 200 A002 gaveUp v3',
  'events: join A001, join A002, join P001, call P001, call A001, recall A001',
  'read after sign-out: 401 authentication_failed',
];

function summarizeBody(body: unknown): string {
  if (Array.isArray(body)) {
    return body.map(({ code, position }: Schemas['Ticket']) => `${code}@${position}`).join(' ');
  }
  const resource = body as Schemas['Ticket'] | Schemas['ErrorResponse'];
  return 'errors' in resource
    ? resource.errors.flatMap(({ code, attr }) => (attr ? [code, attr] : [code])).join(' ')
    : `${resource.code} ${resource.state} v${resource.version}`;
}

/** `credentials` belong to the owner of a business with one empty queue. */
export async function runContractScenario(
  sendRequest: SendRequest,
  { email, password }: Schemas['SignInRequest'],
): Promise<string[]> {
  const transcript: string[] = [];
  const signIn = { method: 'POST', path: '/auth/session' };
  const grant = await sendRequest({ ...signIn, body: { email, password } });
  const { token } = grant?.body as Schemas['Token'];

  async function recordStep(name: string, request: HttpRequest): Promise<Schemas['Ticket']> {
    const response = await sendRequest({ token, ...request });
    transcript.push(`${name}: ${response?.status} ${summarizeBody(response?.body)}`);
    return response?.body as Schemas['Ticket'];
  }
  async function getBoard(): Promise<Schemas['StaffSnapshot']> {
    const response = await sendRequest({ method: 'GET', path: '/business/board', token });
    return response?.body as Schemas['StaffSnapshot'];
  }
  const recordPost = (name: string, path: string, body = {}, idempotencyKey?: string) =>
    recordStep(name, { method: 'POST', path, body, idempotencyKey });

  const { queues, servicePoints } = await getBoard();
  const ticketsPath = `/queues/${queues[0]?.id}/tickets`;
  const recordList = () => recordStep('list', { method: 'GET', path: ticketsPath });
  const recordCall = (name = 'call next') =>
    recordPost(name, `/queues/${queues[0]?.id}/call-next`, {
      servicePointId: servicePoints[0]?.id,
    });

  await recordStep('sign in with a wrong password', {
    ...signIn,
    token: undefined,
    body: { email, password: 'wrong' },
  });
  await recordStep('read with no token', { method: 'GET', path: '/business', token: undefined });
  await recordCall('call with nobody waiting');
  await recordPost('add a blank name', ticketsPath, { name: ' ' });
  const idempotencyKey = randomUUID();
  const ana = await recordPost('add Ana', ticketsPath, { name: 'Ana' }, idempotencyKey);
  await recordPost('add Ana with the same key', ticketsPath, { name: 'Ana' }, idempotencyKey);
  const bia = await recordPost('add Bia', ticketsPath, { name: 'Bia' });
  await recordPost('add Lúcia with priority', ticketsPath, {
    name: 'Lúcia',
    priority: true,
    priorityReason: 'elderly',
  });
  await recordList();

  const lucia = await recordCall();
  await recordPost('finish before arrival', `/tickets/${lucia.id}/finish`);
  await recordPost('arrive with an old version', `/tickets/${lucia.id}/arrived`, {
    expectedVersion: 1,
  });
  await recordPost('arrive', `/tickets/${lucia.id}/arrived`, { expectedVersion: 2 });
  await recordPost('finish', `/tickets/${lucia.id}/finish`);
  await recordPost('undo a finish', `/tickets/${lucia.id}/undo`);

  await recordCall();
  await recordPost('call again', `/tickets/${ana.id}/recall`);
  await recordPost('skip', `/tickets/${ana.id}/skip`);
  await recordList();
  await recordPost('undo the skip', `/tickets/${ana.id}/undo`);
  await recordPost('no-show', `/tickets/${ana.id}/noshow`);
  await recordStep('correct', {
    method: 'PATCH',
    path: `/tickets/${bia.id}`,
    body: { name: 'Beatriz' },
  });
  await recordPost('give up', `/tickets/${bia.id}/gaveup`);

  const events = (await getBoard()).recentEvents.sort(
    (first, second) => first.sequence - second.sequence,
  );
  transcript.push(`events: ${events.map(({ type, code }) => `${type} ${code}`).join(', ')}`);

  await sendRequest({ method: 'DELETE', path: '/auth/session', token });
  await recordStep('read after sign-out', { method: 'GET', path: '/business' });
  return transcript;
}
