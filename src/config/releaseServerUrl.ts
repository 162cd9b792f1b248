declare const __CHAMAE_SERVER_URL__: string;

/** The server's HTTPS origin, which scripts/inlineServerUrl.js inlines at bundle time. */
export const releaseServerUrl = __CHAMAE_SERVER_URL__;
