import { transformFileSync } from '@babel/core';

const originalEnvironment = process.env;

function compileWithServerUrl(serverUrl) {
  process.env = { ...originalEnvironment, CHAMAE_SERVER_URL: serverUrl };
  return transformFileSync(require.resolve('./releaseServerUrl.ts')).code;
}

afterEach(() => {
  process.env = originalEnvironment;
});

test.each([
  ['https://fila.example.com', '"https://fila.example.com"'],
  ['https://fila.example.com/', '"https://fila.example.com"'],
  [' https://Fila.Example.com:8443 ', '"https://fila.example.com:8443"'],
])('inlines %s as the literal %s', (serverUrl, expected) => {
  expect(compileWithServerUrl(serverUrl)).toContain(expected);
});

test.each([undefined, ''])('fails the build when CHAMAE_SERVER_URL is %p', (serverUrl) => {
  expect(() => compileWithServerUrl(serverUrl)).toThrow(/CHAMAE_SERVER_URL .* it is not set/);
});

test.each([
  'http://fila.example.com',
  'fila.example.com',
  'https://fila.example.com/api',
  'https://user:password@fila.example.com',
])('fails the build for %s, which is not an HTTPS origin', (serverUrl) => {
  expect(() => compileWithServerUrl(serverUrl)).toThrow('must be an HTTPS origin');
});
