import type { Page } from '@playwright/test';

import { test } from '../support';
import { readSample, type PageName, type SampleName } from './samples';
import { disconnectNetwork, runSteps, waitForContent, waitForText, type Step } from './steps';
import { captureVariants, VIEWPORTS, type Device } from './variants';

export interface Scene {
  /** A page of the sample, or a path of the server. The default is the app. */
  page?: PageName | `/${string}`;
  steps?: Step[];
  device?: Device;
  /** The scene is captured once for each. The default is `filled`. */
  samples?: SampleName[];
  /** Matches the URLs of the scene's data. Adds the `loading` and `failed` states. */
  dataUrl?: RegExp;
  /** Adds the `offline` state, after the first sample's. */
  hasOfflineState?: boolean;
}

/** The states of a main screen. */
export const MAIN_STATES = {
  samples: ['filled', 'empty', 'pale'],
  hasOfflineState: true,
} satisfies Scene;

const OFFLINE_TEXT = /offline|sem conexão|reconectando/i;
/** A stream that is already open may notice the outage only when its heartbeat times out. */
const OFFLINE_TIMEOUT_MS = 75_000;
const FAILURE_TEXT = /tentar de novo|não foi possível|sem conexão|deu errado/i;

/** Holds the requests that match `url`. `failRequests` fails them, and all later ones. */
async function holdRequests(page: Page, url: RegExp) {
  let reportRequest = () => {};
  const firstRequest = new Promise<void>((resolve) => (reportRequest = resolve));
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    ({ pathname }) => pathname.startsWith('/api/') && url.test(pathname),
    async (route) => {
      reportRequest();
      await failure;
      await route.fulfill({
        status: 500,
        json: { type: 'server_error', errors: [{ code: 'error', detail: '', attr: null }] },
      });
    },
  );
  return { firstRequest, failRequests };
}

function defineScene(area: string, name: string, scene: Scene): void {
  const { page: pageName = 'app', steps = [], device = 'phone', samples = ['filled'] } = scene;
  const getOptions = (sampleName: SampleName) => ({
    storageState: readSample(sampleName).storageState,
    viewport: VIEWPORTS[device][0],
    reducedMotion: 'reduce' as const,
  });
  const getUrl = (sampleName: SampleName) =>
    readSample(sampleName).urls[pageName as PageName] ?? pageName;
  const captureState = (page: Page, state: string) =>
    captureVariants(page, area, `${name}.${state}`, device);

  for (const sampleName of samples) {
    test(`${name}: ${sampleName}`, async ({ openPage }) => {
      const page = await openPage(getUrl(sampleName), getOptions(sampleName));
      await runSteps(page, [...steps, waitForContent]);
      await captureState(page, sampleName);
      if (scene.hasOfflineState && sampleName === samples[0]) {
        await runSteps(page, [disconnectNetwork, waitForText(OFFLINE_TEXT, OFFLINE_TIMEOUT_MS)]);
        await captureState(page, 'offline');
      }
    });
  }

  const { dataUrl } = scene;
  if (dataUrl) {
    test(`${name}: loading and failed`, async ({ openPage }) => {
      const page = await openPage('about:blank', getOptions(samples[0] ?? 'filled'));
      const { firstRequest, failRequests } = await holdRequests(page, dataUrl);
      await page.goto(getUrl(samples[0] ?? 'filled'));
      await runSteps(page, steps);
      await firstRequest;
      await captureState(page, 'loading');
      failRequests();
      await runSteps(page, [waitForText(FAILURE_TEXT)]);
      await captureState(page, 'failed');
    });
  }
}

/** Declares the captures of `screenshots/<area>/`, with one row for each screen, sheet or page. */
export function defineArea(area: string, scenes: Record<string, Scene>): void {
  test.describe(`@${area}`, () => {
    for (const [name, scene] of Object.entries(scenes)) {
      defineScene(area, name, scene);
    }
  });
}
