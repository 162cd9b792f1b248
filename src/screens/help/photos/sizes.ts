/** The viewports, in dp, in which `npm run screenshots:help` takes the photos. */
export const PHONE_PHOTO_SIZE = { width: 360, height: 640 };
export const TV_PHOTO_SIZE = { width: 1280, height: 720 };
