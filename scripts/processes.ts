import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { ROOT_DIRECTORY } from './environment';

export const MANAGE_COMMAND = 'poetry -C server run python manage.py';
export const CELERY_COMMAND =
  'poetry -C server run celery -A config --quiet worker --beat --pool threads --concurrency 2';

export function getUvicornCommand(port: number): string {
  return `poetry -C server run uvicorn config.asgi:application --port ${port} --timeout-graceful-shutdown 5 --no-access-log`;
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a shell command and returns its stdout. If it fails, exits with its output and status. */
export function runCommand(command: string, env: NodeJS.ProcessEnv = process.env): string {
  const { status, stdout, stderr } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env,
    shell: true,
    encoding: 'utf8',
  });
  if (status !== 0) {
    exitWithError(`${stdout}${stderr}`.trim() || `"${command}" exited with status ${status}.`);
  }
  return stdout;
}

/** Starts each command, with its name as the log prefix. When one exits, all of them stop. */
export function startServices(commands: Record<string, string>, env: NodeJS.ProcessEnv): void {
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command, env })),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}
