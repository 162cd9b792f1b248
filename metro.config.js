const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines CHAMAE_SERVER_URL, so a cached transform is valid for one value only.
  cacheVersion: `server-url:${process.env.CHAMAE_SERVER_URL ?? ''}`,
});
