import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { ROOT_DIRECTORY } from './environment';
import { exitWithError } from './processes';

function runPoetry(...args: string[]) {
  return spawnSync('poetry', args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

export function checkServerPackages(): void {
  const version = runPoetry('--version');
  if (version.status !== 0 || version.stdout.includes('version 1.')) {
    exitWithError('Poetry 2 is not on PATH: install it with "pipx install poetry".');
  }
  if (runPoetry('-C', 'server', 'run', 'python', '-c', 'import django').status !== 0) {
    exitWithError('The Python packages are missing: run "poetry -C server install".');
  }
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect({ host: 'localhost', port });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** `ports` maps the name of each environment variable to its port. */
export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
      exitWithError(`${variableName} must be an integer from 1 to 65535.`);
    }
    if (await isPortListening(port)) {
      exitWithError(`Port ${port} is in use: stop its process, or set ${variableName} in .env.`);
    }
  }
}
