import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import * as englishText from '../../src/i18n/en';
import * as portugueseText from '../../src/i18n/pt-BR';
import { PHONE_PHOTO_SIZE, TV_PHOTO_SIZE } from '../../src/screens/help/photos/sizes';
import { createOwner, PREVIEW_URL, test } from '../support';
import { composeImages, resizeImage } from './contactSheet';
import { fillBusiness } from './sampleBusiness';
import { createShortEmail, TIDY_NAMES } from './sampleData';
import { createOwnerSample, type Sample } from './samples';
import {
  captureStableFrame,
  disconnectNetwork,
  openDrawerItem,
  runSteps,
  waitForContent,
  waitForText,
  type Step,
} from './steps';

const PHOTO_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/screens/help/photos');
const README_IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const README_PHONE_SIZE = { width: 390, height: 780 };
const LANGUAGES = { 'pt-BR': portugueseText, en: englishText };

type AppText = typeof englishText;

let sample: Sample;

test.beforeAll(async () => {
  const owner = await createOwner({}, { email: createShortEmail('ze') });
  const { urls } = await fillBusiness(owner, TIDY_NAMES);
  sample = await createOwnerSample(owner, urls, TIDY_NAMES.display);
});

const scrollToBookings: Step = (page) =>
  page
    .getByRole('button', { name: TIDY_NAMES.bookedCustomers[1] })
    .evaluate((booking) => booking.scrollIntoView({ block: 'center' }));

/** The steps to each topic's screen. They run in this order, on one page. */
function getAppSteps(text: AppText) {
  const openArea = (label: string) => openDrawerItem(label, text.common.openMenu);
  const showBoard = waitForText(TIDY_NAMES.priorityCustomer);
  return {
    counter: [showBoard],
    sharing: openArea(text.share.title),
    agenda: [...openArea(text.agenda.title), scrollToBookings],
    register: openArea(text.register.title),
    expenses: openArea(text.navigation.expenses),
    team: [...openArea(text.settings.title), text.team.hint],
    offline: [
      text.common.back,
      ...openArea(text.navigation.board),
      disconnectNetwork,
      waitForText(text.outbox.offline),
    ],
  };
}

function getPageOptions(locale: string, viewport: { width: number; height: number }) {
  const { storageState } = sample;
  const deviceScaleFactor = viewport === TV_PHOTO_SIZE ? 1 : 2;
  return { locale, viewport, storageState, deviceScaleFactor, reducedMotion: 'reduce' as const };
}

async function captureAfterSteps(page: Page, steps: Step[]): Promise<Buffer> {
  await runSteps(page, [...steps, waitForContent]);
  return captureStableFrame(page);
}

/** Android needs an extra library for WebP, so the images are PNGs with a palette. */
async function writeImage(image: Sharp, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ palette: true, quality: 100, effort: 10, dither: 0.5 }).toFile(filePath);
}

/** The TV rotates through the queues, and only the first has people waiting. */
const showFirstQueue = waitForText('P001');
/** A key press lets the TV page play sound, which removes its prompt. */
const enableSound: Step = (page) => page.keyboard.press('Enter');

for (const [language, text] of Object.entries(LANGUAGES)) {
  test(`Help photos in ${language}`, async ({ openPage }) => {
    async function writePhoto(topicId: string, page: Page, steps: Step[]) {
      const photo = sharp(await captureAfterSteps(page, steps));
      await writeImage(photo, path.join(PHOTO_DIRECTORY, language, `${topicId}.png`));
    }

    const phoneOptions = getPageOptions(language, PHONE_PHOTO_SIZE);
    const app = await openPage(PREVIEW_URL, phoneOptions);
    for (const [topicId, steps] of Object.entries(getAppSteps(text))) {
      await writePhoto(topicId, app, steps);
    }
    await writePhoto('customer', await openPage(sample.urls.waitingTicket!, phoneOptions), []);
    const tv = await openPage('/tv', getPageOptions(language, TV_PHOTO_SIZE));
    await writePhoto('displays', tv, [showFirstQueue, enableSound]);
  });
}

test('README images', async ({ openPage }) => {
  async function writeStrip(fileName: string, images: Buffer[]) {
    const size = { height: TV_PHOTO_SIZE.height };
    const resizedImages = await Promise.all(images.map((image) => resizeImage(image, size)));
    const strip = await composeImages(resizedImages, images.length, '#cbd5e1');
    await writeImage(strip, path.join(README_IMAGE_DIRECTORY, fileName));
  }

  const phoneOptions = getPageOptions('en', README_PHONE_SIZE);
  const app = await openPage(PREVIEW_URL, phoneOptions);
  const { counter, agenda, register, expenses } = getAppSteps(englishText);
  const screens: Buffer[] = [];
  for (const steps of [counter, agenda, register, expenses]) {
    screens.push(await captureAfterSteps(app, steps));
  }
  await writeStrip('app.png', screens);

  const ticketPage = await openPage(sample.urls.waitingTicket!, phoneOptions);
  const tv = await openPage('/tv', getPageOptions('en', TV_PHOTO_SIZE));
  await writeStrip('customer-and-tv.png', [
    await captureAfterSteps(ticketPage, []),
    await captureAfterSteps(tv, [showFirstQueue, enableSound]),
  ]);
});
