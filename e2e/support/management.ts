import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { SERVER_ENVIRONMENT } from './environment';

/** Runs `manage.py` with `args` against the test database, and resolves to its stdout. */
export async function runManagementCommand(...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'python', 'manage.py', ...args],
    { cwd: ROOT_DIRECTORY, env: SERVER_ENVIRONMENT },
  );
  return stdout;
}
