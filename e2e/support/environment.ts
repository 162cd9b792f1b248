import {
  createServerEnvironment,
  DATABASE_URL,
  E2E_PREVIEW_PORT,
  E2E_SERVER_PORT,
} from '../../scripts/environment';

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const SERVER_ENVIRONMENT = createServerEnvironment(databaseUrl.href, E2E_SERVER_PORT);
export const SERVER_URL = `http://localhost:${E2E_SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${E2E_PREVIEW_PORT}`;

// The sign of an Etc/GMT zone is the inverse of its UTC offset.
const hoursPastUtcNoon = new Date().getUTCHours() - 12;

/**
 * A zone whose local time is between 12:00 and 13:00 when the tests start. Businesses and browsers
 * use it, so no test crosses midnight, and both earlier and later hours exist on the same day.
 */
export const TIME_ZONE = `Etc/GMT${hoursPastUtcNoon < 0 ? '' : '+'}${hoursPastUtcNoon}`;
