export const API_BASE_PATH = '/api/v1';
export const HEALTH_CHECK_PATH = '/healthz';
export const REQUEST_TIMEOUT_MS = 10_000;
