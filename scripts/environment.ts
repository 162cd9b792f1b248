import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres:///chamae';
export const SERVER_PORT = Number(process.env.SERVER_PORT || 8000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 5173);
export const METRO_PORT = Number(process.env.METRO_PORT || 8081);
export const E2E_SERVER_PORT = Number(process.env.E2E_SERVER_PORT || 8100);
export const E2E_PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT || 5273);

/** Returns the variables that point Django and the preview at `databaseUrl` and `serverPort`. */
export function createServerEnvironment(databaseUrl: string, serverPort: number) {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: databaseUrl,
    SERVER_PORT: String(serverPort),
    PYTHONUNBUFFERED: '1',
  };
}
