import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { getUvicornCommand } from '../../scripts/processes';
import { SERVER_ENVIRONMENT } from './environment';

const START_TIMEOUT_MS = 100_000;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** A second uvicorn on the test database, which a test can kill without disturbing the others. */
export async function createRestartableServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  let serverProcess: ChildProcess | undefined;

  return {
    url,
    async start(): Promise<void> {
      serverProcess = spawn(`exec ${getUvicornCommand(port)} --log-level warning`, {
        cwd: ROOT_DIRECTORY,
        env: SERVER_ENVIRONMENT,
        shell: true,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      await expect(() => fetch(`${url}/healthz`)).toPass({ timeout: START_TIMEOUT_MS });
    },
    async kill(): Promise<void> {
      if (serverProcess?.kill('SIGKILL')) {
        await once(serverProcess, 'exit');
      }
      serverProcess = undefined;
    },
  };
}
