import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions } from '@playwright/test';

import type { Schemas } from '../../common/api/types';
import { ROOT_DIRECTORY } from '../../scripts/environment';
import {
  anonymousApi,
  createApiClient,
  PREVIEW_URL,
  SERVER_URL,
  type Account,
  type Owner,
} from '../support';
import { createDisplayToken } from './sampleBusiness';

export const SAMPLES_PATH = path.join(ROOT_DIRECTORY, 'test-results/screenshots/samples.json');

export type SampleName =
  | 'filled'
  | 'pale'
  | 'empty'
  | 'idle'
  | 'expired'
  | 'blocked'
  | 'ended'
  | 'attendant'
  | 'onboarding'
  | 'removed'
  | 'anonymous';

export type PageName =
  | 'app'
  | 'join'
  | 'book'
  | 'appointment'
  | 'calledTicket'
  | 'nearTicket'
  | 'waitingTicket'
  | 'doneTicket'
  | 'noShowTicket'
  | 'gaveUpTicket'
  | 'cancelledTicket'
  | 'notices';

/** A device's stored credentials and the URLs of one business. */
export interface Sample {
  storageState?: BrowserContextOptions['storageState'];
  urls: Partial<Record<PageName, string>>;
}

/** The app's storage after a sign-in, with no cached query. */
async function createAppStorage({ email, password }: Account) {
  const { token } = await anonymousApi.post<Schemas['Token']>('/auth/session', { email, password });
  const { user } = await createApiClient(token).get<Schemas['Session']>('/auth/session');
  // redux-persist encodes each value, and then the whole object.
  const value = JSON.stringify({ token: JSON.stringify(token), userId: JSON.stringify(user.id) });
  return { origin: PREVIEW_URL, localStorage: [{ name: 'secure:persist:auth', value }] };
}

export async function createAccountSample(account: Account): Promise<Sample> {
  return {
    storageState: { cookies: [], origins: [await createAppStorage(account)] },
    urls: { app: PREVIEW_URL },
  };
}

/** With a `displayName`, the sample's browser is also a paired TV and station. */
export async function createOwnerSample(
  owner: Owner,
  urls: Sample['urls'] = {},
  displayName?: string,
): Promise<Sample> {
  const displayStorage = [];
  for (const kind of displayName ? ['tv', 'station'] : []) {
    const value = await createDisplayToken(owner, kind, kind === 'tv' ? displayName! : 'Tablet');
    displayStorage.push({ name: `chamae.display.${kind}`, value });
  }
  const origins = [
    await createAppStorage(owner),
    { origin: SERVER_URL, localStorage: displayStorage },
  ];
  const joinPath = `/q/${owner.queue.publicSlug}`;
  return {
    storageState: { cookies: [], origins },
    urls: { app: PREVIEW_URL, join: joinPath, book: `${joinPath}/book`, ...urls },
  };
}

/** Reads a sample that `samples.setup.ts` has created. */
export function readSample(name: SampleName): Sample {
  return JSON.parse(readFileSync(SAMPLES_PATH, 'utf8'))[name];
}
