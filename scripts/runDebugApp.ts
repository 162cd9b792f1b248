import { spawnSync } from 'node:child_process';

import { METRO_PORT, SERVER_PORT } from './environment';
import { isPortListening } from './prerequisites';
import { exitWithError, runCommand } from './processes';

const DEBUG_APP_SERVER_PORT = 8000;

/** `cliArguments` go to the React Native CLI, for example `--device`. */
async function runDebugApp(platform: string | undefined, cliArguments: string[]): Promise<void> {
  if (SERVER_PORT !== DEBUG_APP_SERVER_PORT) {
    exitWithError(`dev/index.js connects to port ${DEBUG_APP_SERVER_PORT}: unset SERVER_PORT.`);
  }
  if (!(await isPortListening(SERVER_PORT))) {
    exitWithError(`No server is on port ${SERVER_PORT}: run "npm run dev" in another terminal.`);
  }
  if (platform === 'android') {
    if (spawnSync('adb', ['get-state']).status !== 0) {
      exitWithError(
        'adb is not on PATH or finds no single device: start one, or set ANDROID_SERIAL.',
      );
    }
    runCommand(`adb reverse tcp:${SERVER_PORT} tcp:${SERVER_PORT}`);
  }
  const { status } = spawnSync(
    'react-native',
    [`run-${platform}`, '--no-packager', '--port', String(METRO_PORT), ...cliArguments],
    { stdio: 'inherit' },
  );
  process.exit(status ?? 1);
}

void runDebugApp(process.argv[2], process.argv.slice(3));
