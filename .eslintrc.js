const TEST_FILES = ['**/*.test.*', '**/__tests__/**', '**/testing/**'];

const DEV_CODE = {
  group: ['**/dev', '**/dev/**'],
  message: 'Only tests and dev entry points import from dev/.',
};
const APP_CODE = {
  group: ['../**/src/**'],
  message: 'Move code that src/ and web/ share to common/.',
};
const WEB_CODE = {
  group: ['../**/web/**'],
  message: 'Move code that src/ and web/ share to common/.',
};
const NATIVE_CODE = {
  group: [
    '**/adapters/native',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-share',
    'react-native-sound',
    'react-native-tts',
  ],
  message: 'Only src/adapters/native/ imports this module. Use the Adapters interface.',
};
const LUCIDE_ROOT = {
  name: 'lucide-react-native',
  message: 'Import each icon by its path. The root import adds 2 MB to the bundle.',
  allowTypeImports: true,
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [LUCIDE_ROOT], patterns }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/android/', '/ios/', '/server/', '/vendor/', '/common/api/schema.d.ts'],
  reportUnusedDisableDirectives: true,
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-void': 'off',
  },
  overrides: [
    restrictImports(['src/**'], [DEV_CODE, WEB_CODE, NATIVE_CODE]),
    restrictImports(['src/adapters/native/**'], [DEV_CODE, WEB_CODE]),
    restrictImports(['web/**'], [DEV_CODE, APP_CODE]),
    restrictImports(['common/**'], [DEV_CODE, APP_CODE, WEB_CODE]),
    { files: ['jest.*.js'], env: { jest: true, node: true } },
    {
      files: ['web/**'],
      env: { browser: true, serviceworker: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    {
      // Playwright's `expect` takes a message as its second argument.
      files: ['e2e/**'],
      rules: { 'jest/valid-expect': 'off' },
    },
  ],
};
