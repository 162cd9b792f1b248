import { E2E_PREVIEW_PORT, E2E_SERVER_PORT } from '../scripts/environment';
import { checkPortsAreFree, checkServerPackages } from '../scripts/prerequisites';
import {
  CELERY_COMMAND,
  getUvicornCommand,
  MANAGE_COMMAND,
  runCommand,
  startServices,
} from '../scripts/processes';
import { SERVER_ENVIRONMENT } from './support/environment';

/** `uvicornArguments` go to uvicorn, for example `--reload`. */
async function startTestServers(uvicornArguments: string[]): Promise<void> {
  checkServerPackages();
  await checkPortsAreFree({ E2E_SERVER_PORT, E2E_PREVIEW_PORT });

  runCommand(`${MANAGE_COMMAND} create_database --recreate`, SERVER_ENVIRONMENT);
  runCommand(`${MANAGE_COMMAND} migrate`, SERVER_ENVIRONMENT);
  runCommand('npm run e2e:build', SERVER_ENVIRONMENT);

  startServices(
    {
      server: [getUvicornCommand(E2E_SERVER_PORT), ...uvicornArguments].join(' '),
      worker: CELERY_COMMAND,
      preview: `vite preview --config dev/preview/vite.config.ts --port ${E2E_PREVIEW_PORT} --strictPort --logLevel silent`,
    },
    SERVER_ENVIRONMENT,
  );
}

void startTestServers(process.argv.slice(2));
