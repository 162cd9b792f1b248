import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderSignedInApp, startFakeServer } from '../../../dev/jest/renderApp';
import { openDrawerItem } from '../../../dev/jest/steps';
import { i18n } from '../../i18n';
import * as englishText from '../../i18n/en';
import * as portugueseText from '../../i18n/pt-BR';
import { matchesQuery } from './search';

async function openHelp({ isAttendant = false } = {}) {
  const { server, owner, business } = startFakeServer();
  await renderSignedInApp(isAttendant ? server.createAccount('Bruna', business) : owner);
  await openDrawerItem('Help');
  return server;
}

test('a topic shows its photo and steps with no network', async () => {
  const server = await openHelp();
  server.setReachable(false);

  await pressButton(/Share your queue/);

  expect(
    screen.getByRole('img', {
      name: 'The QR code of the Corte queue and the Print the poster button.',
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Tap "Print the poster" and put it up at the entrance.'),
  ).toBeOnTheScreen();
});

test("a topic whose module is off says so, and doesn't link to it", async () => {
  await openHelp();

  await pressButton(/Track expenses/);

  expect(
    screen.getByText('This module is off. The owner switches it on in Settings.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Expenses' })).toBeNull();
});

test('a topic whose module is off takes the owner to Settings', async () => {
  await openHelp();
  await pressButton(/Track expenses/);

  await pressButton('Open Settings');

  expect(screen.getByRole('switch', { name: 'Expenses' })).toBeOnTheScreen();
});

test("an attendant's guide omits the owner's topics", async () => {
  await openHelp({ isAttendant: true });

  expect(screen.getByText('Serve at the counter')).toBeOnTheScreen();
  expect(screen.queryByText('Run the register')).toBeNull();
});

test('a question expands to its answer', async () => {
  await openHelp();
  expect(screen.queryByText(/in order of arrival/)).toBeNull();

  await pressButton('Who is called first?');

  expect(screen.getByText(/in order of arrival/)).toBeOnTheScreen();
});

test('search keeps the topics whose steps match', async () => {
  await openHelp();

  fireEvent.changeText(screen.getByLabelText('Search Help'), 'instalments');

  expect(screen.getByText('Track expenses')).toBeOnTheScreen();
  expect(screen.queryByText('Serve at the counter')).toBeNull();
});

test('a search with no results can be cleared', async () => {
  await openHelp();
  fireEvent.changeText(screen.getByLabelText('Search Help'), 'xyz');

  await pressButton('Clear search');

  expect(screen.getByText('Serve at the counter')).toBeOnTheScreen();
});

test("the privacy row opens the server's notice", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openHelp();

  await pressButton(/Privacy notice/);

  expect(openUrl).toHaveBeenCalledWith('https://chamae.test/privacy');
});

test.each([
  ['HORARIO', true],
  [' marcar  horários ', true],
  ['marcar caixa', false],
])('the query "%s" against "Marcar horários" is %s', (query, expected) => {
  expect(matchesQuery(['Marcar horários'], query)).toBe(expected);
});

test.each([
  ['pt-BR', portugueseText],
  ['en', englishText],
])('every label that the %s guide quotes exists', (language, { help }) => {
  const keys = [...JSON.stringify(help).matchAll(/\$t\((.+?)\)/g)].map(([, key]) => key);

  expect(keys).toContain('board.callNext');
  expect(keys.filter((key) => !i18n.getResource(language, 'translation', key))).toEqual([]);
});
