import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../common/api/types';
import { anonymousApi, createApiClient, type ApiClient } from './api';
import { TIME_ZONE } from './environment';

export interface Credentials {
  email: string;
  password: string;
}

export interface Account extends Credentials {
  api: ApiClient;
}

/** The owner of a business that has finished onboarding. */
export interface Owner extends Account {
  business: Schemas['Business'];
  queue: Schemas['Queue'];
  servicePoint: Schemas['ServicePoint'];
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'fila-de-teste-42' };
}

/** With no `inviteCode`, the account owns a new business that has not started onboarding. */
export async function signUp(fields: Partial<Schemas['SignUpRequest']> = {}): Promise<Account> {
  const body = { ...createCredentials(), displayName: 'Marcos', ...fields };
  const { token } = await anonymousApi.post<Schemas['Token']>('/auth/users', body);
  return { email: body.email, password: body.password, api: createApiClient(token) };
}

/** Creates "Barbearia do Zé" with the queue "Corte". `settings` override the business's fields. */
export async function createOwner(
  settings: Schemas['PatchedBusinessUpdateRequest'] = {},
  signUpFields: Partial<Schemas['SignUpRequest']> = {},
): Promise<Owner> {
  const account = await signUp(signUpFields);
  const { api } = account;
  const queue = await api.post<Schemas['Queue']>('/queues', { name: 'Corte' });
  const business = await api.patch<Schemas['Business']>('/business', {
    name: 'Barbearia do Zé',
    timezone: TIME_ZONE,
    ...settings,
  });
  const [servicePoint] = await api.get<[Schemas['ServicePoint']]>('/service-points');
  return { ...account, business, queue, servicePoint };
}

export async function createAttendant(owner: Owner, displayName = 'Bruna'): Promise<Account> {
  const { inviteCode } = await owner.api.post<Schemas['Invite']>('/invites');
  return signUp({ displayName, inviteCode });
}
