import { existsSync } from 'node:fs';
import path from 'node:path';

export function findChromium(): string {
  const pathDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    pathDirectories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.');
  }
  return executablePath;
}
