import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { ROOT_DIRECTORY } from '../../scripts/environment';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: `${ROOT_DIRECTORY}/test-results/screenshots`,
  // The scenes of one area share a session, which can hold only one display mode at a time.
  fullyParallel: false,
  timeout: 180_000,
  use: { ...baseConfig.use, locale: 'pt-BR' },
  projects: [
    { name: 'samples', testMatch: 'samples.setup.ts' },
    { name: 'states', testMatch: 'areas/*.capture.ts', dependencies: ['samples'] },
    { name: 'help', testMatch: 'helpPhotos.capture.ts' },
  ],
});
