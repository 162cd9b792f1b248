import { setTimeout } from 'node:timers/promises';

import {
  createServerEnvironment,
  DATABASE_URL,
  METRO_PORT,
  PREVIEW_PORT,
  SERVER_PORT,
} from './environment';
import { checkPortsAreFree, checkServerPackages, isPortListening } from './prerequisites';
import {
  CELERY_COMMAND,
  getUvicornCommand,
  MANAGE_COMMAND,
  runCommand,
  startServices,
} from './processes';

const POLL_INTERVAL_MS = 250;

async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function startDevelopment(): Promise<void> {
  const ports = { SERVER_PORT, PREVIEW_PORT, METRO_PORT };
  const env = createServerEnvironment(DATABASE_URL, SERVER_PORT);
  checkServerPackages();
  await checkPortsAreFree(ports);

  console.log('Preparing the database...');
  runCommand(`${MANAGE_COMMAND} create_database`, env);
  runCommand(`${MANAGE_COMMAND} migrate`, env);
  const demoSummary = runCommand(`${MANAGE_COMMAND} load_demo`, env);

  startServices(
    {
      server: `${getUvicornCommand(SERVER_PORT)} --reload`,
      worker: CELERY_COMMAND,
      web: 'npm run --silent build:web -- --watch --logLevel warn',
      metro: `react-native start --port ${METRO_PORT} --no-interactive`,
      preview: `vite --config dev/preview/vite.config.ts --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
    },
    env,
  );

  await Promise.all(Object.values(ports).map(waitForPort));
  console.log(`
Chamaê is running. Ctrl-C stops it.

App in the browser: http://localhost:${PREVIEW_PORT}
App on a phone:     npm run android, or npm run ios
Server:             http://localhost:${SERVER_PORT}

${demoSummary}`);
}

void startDevelopment();
