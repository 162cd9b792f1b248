module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last.
  plugins: ['./scripts/inlineServerUrl.js', 'react-native-worklets/plugin'],
};
