import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { exitWithError, runCommand } from './processes';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', path.sep);

function getHermescCommand(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';
  if (process.platform === 'darwin') {
    return `${directory}/osx-bin/hermesc`;
  }
  // The only Linux binary is for x86-64.
  const emulator = process.arch === 'x64' ? '' : 'qemu-x86_64 ';
  return `${emulator}${directory}/linux64-bin/hermesc`;
}

function checkReleaseBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // Like the Gradle and Xcode builds, this leaves minification to hermesc.
  runCommand(
    `react-native bundle --platform ${platform} --entry-file index.js --dev false --minify false ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`,
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.filter((source) => source.startsWith(DEV_DIRECTORY));
  if (devModules.length > 0) {
    exitWithError(`The ${platform} release bundle contains:\n${devModules.join('\n')}`);
  }

  runCommand(`${getHermescCommand()} -emit-binary -O -w -out ${bytecodePath} ${bundlePath}`);
  const sizeInMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeInMegabytes} MB of bytecode`);
}

// The bundles are never run, so a reserved example domain serves as the server.
process.env.CHAMAE_SERVER_URL ??= 'https://fila.example.com';
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('android');
checkReleaseBundle('ios');
