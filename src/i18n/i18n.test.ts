import { getDeviceLanguage, i18n, translateErrorCode } from '.';

test.each([
  ['en-US', 'en'],
  ['en', 'en'],
  ['pt-BR', 'pt-BR'],
  ['es-AR', 'pt-BR'],
])('device locale %s selects %s', (deviceLocale, expected) => {
  expect(getDeviceLanguage(deviceLocale)).toBe(expected);
});

describe('in Portuguese', () => {
  beforeEach(() => i18n.changeLanguage('pt-BR'));

  test('a known error code gets its own message', () => {
    expect(translateErrorCode('queue_empty')).toBe('Ninguém esperando');
  });

  test('an unknown error code gets the generic message', () => {
    expect(translateErrorCode('new_code')).toBe('Algo deu errado. Tente de novo.');
  });
});

test('plurals resolve without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  jest.isolateModules(() => {
    const { t } = require('.').i18n;
    expect([1, 2].map((count) => t('agenda.bookingCount', { count }))).toEqual([
      '1 horário',
      '2 horários',
    ]);
  });

  pluralRules.mockRestore();
});
