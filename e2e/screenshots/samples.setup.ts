import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DateTime } from 'luxon';
import sharp from 'sharp';

import type { Schemas } from '../../common/api/types';
import {
  createAttendant,
  createOwner,
  PREVIEW_URL,
  runManagementCommand,
  signUp,
  test,
  TIME_ZONE,
} from '../support';
import { expireTrial } from '../support/subscription';
import { addEndedTickets, ALL_MODULES, fillBusiness } from './sampleBusiness';
import { LONG_NAMES } from './sampleData';
import {
  createAccountSample,
  createOwnerSample,
  SAMPLES_PATH,
  type Sample,
  type SampleName,
} from './samples';

const PALE_COLOR = '#fde68a';

/** Dark, transparent and not square, which is the hardest logo to show on every background. */
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200" viewBox="-6 0 36 24"
  fill="none" stroke="#111827" stroke-width="2" stroke-linecap="round">
  <circle cx="6" cy="6" r="3"/><circle cx="6" cy="18" r="3"/><path d="M8 8l12 12M8 16 20 4"/>
</svg>`;

const createModuleOwner = () => createOwner({ modules: ALL_MODULES });

const SAMPLE_FACTORIES: Record<SampleName, () => Promise<Sample>> = {
  async filled() {
    const owner = await createOwner();
    const { urls, calledTicketId } = await fillBusiness(owner, LONG_NAMES);
    await owner.api.post('/invites');
    await runManagementCommand('add_history', owner.email, '--day-count', '8');
    await owner.api.post(`/tickets/${calledTicketId}/arrived`, {});
    return createOwnerSample(owner, urls, LONG_NAMES.display);
  },
  async pale() {
    const owner = await createOwner({ colorHex: PALE_COLOR });
    const logo = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
    await owner.api.put('/business/logo', { imageBase64: logo.toString('base64') });
    const { urls } = await fillBusiness(owner, LONG_NAMES);
    return createOwnerSample(owner, urls, LONG_NAMES.display);
  },
  empty: async () => createOwnerSample(await createModuleOwner()),
  idle: async () => createOwnerSample(await createOwner(), {}, LONG_NAMES.display),
  async expired() {
    const owner = await createModuleOwner();
    const sample = await createOwnerSample(owner, {}, LONG_NAMES.display);
    await expireTrial(owner);
    return sample;
  },
  async blocked() {
    const owner = await createModuleOwner();
    const date = DateTime.now().setZone(TIME_ZONE).toISODate();
    await owner.api.post('/blocked-days', { date, reason: 'Feriado' });
    return createOwnerSample(owner, {}, LONG_NAMES.display);
  },
  async ended() {
    const owner = await createOwner();
    return createOwnerSample(owner, await addEndedTickets(owner, LONG_NAMES));
  },
  attendant: async () =>
    createAccountSample(await createAttendant(await createModuleOwner(), LONG_NAMES.attendant)),
  onboarding: async () => createAccountSample(await signUp()),
  async removed() {
    const owner = await createOwner();
    const attendant = await createAttendant(owner);
    const { member } = await attendant.api.get<Schemas['Session']>('/auth/session');
    await owner.api.delete(`/members/${member?.uid}`);
    return createAccountSample(attendant);
  },
  anonymous: async () => ({ urls: { app: PREVIEW_URL } }),
};

test('create the sample businesses', async () => {
  const entries = await Promise.all(
    Object.entries(SAMPLE_FACTORIES).map(async ([name, create]) => [name, await create()]),
  );
  await mkdir(path.dirname(SAMPLES_PATH), { recursive: true });
  await writeFile(SAMPLES_PATH, JSON.stringify(Object.fromEntries(entries)));
});
