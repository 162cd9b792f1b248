import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { composeImages, resizeImage } from './contactSheet';
import { captureStableFrame } from './steps';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SHEET_IMAGE_WIDTH = 760;

const createViewports = (...sizes: [number, number][]) =>
  sizes.map(([width, height]) => ({ width, height }));

export const VIEWPORTS = {
  phone: createViewports([390, 844], [320, 640]),
  /** Shows the whole of a screen that scrolls. */
  tallPhone: createViewports([390, 1500], [320, 1500]),
  tablet: createViewports([1024, 768], [768, 1024]),
  tv: createViewports([1280, 720], [1920, 1080]),
};

export type Device = keyof typeof VIEWPORTS;

/** Captures the open page in each viewport and theme, and writes their contact sheet. */
export async function captureVariants(page: Page, area: string, name: string, device: Device) {
  const areaDirectory = path.join(OUTPUT_DIRECTORY, area);
  await mkdir(path.join(areaDirectory, 'variants'), { recursive: true });
  const images: Buffer[] = [];
  for (const viewport of VIEWPORTS[device]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const image = await captureStableFrame(page);
      const fileName = `${name}.${colorScheme}-${viewport.width}.png`;
      await writeFile(path.join(areaDirectory, 'variants', fileName), image);
      images.push(await resizeImage(image, { width: SHEET_IMAGE_WIDTH }));
    }
  }
  const columnCount = device === 'tv' || device === 'tablet' ? 2 : 4;
  const sheet = await composeImages(images, columnCount, 'gray');
  await sheet.toFile(path.join(areaDirectory, `${name}.png`));
}
