import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
  storePreferences,
} from '../../../dev/jest/renderApp';

const FIRST_CALL = 'Ticket A, zero, zero, one. Ana. Cadeira 1.';
const SECOND_CALL = 'Ticket A, zero, zero, two. Bia. Cadeira 1.';

/** `getDurationMs` returns null for an utterance that never ends. */
async function openBoard(getDurationMs: (text: string) => number | null = () => 3_000) {
  const { server, owner, business } = startFakeServer();
  business.addTicket({ name: 'Ana' });
  business.addTicket({ name: 'Bia' });
  const speechLog = [];
  const speech = {
    async speak(text) {
      speechLog.push(text);
      const durationMs = getDurationMs(text);
      await new Promise((resolve) => durationMs !== null && setTimeout(resolve, durationMs));
      speechLog.push('end');
    },
    stop: async () => void speechLog.push('stop'),
  };
  const adapters = await renderSignedInApp(owner, { speech });
  const callNext = () => business.callNextTicket({ servicePointId: business.servicePoints[0].id });
  return { server, business, adapters, speechLog, callNext };
}

test('two calls 200 ms apart are spoken in full and in order', async () => {
  const { speechLog, callNext } = await openBoard();

  callNext();
  await advanceTime(200);
  callNext();
  await advanceTime(10_000);

  expect(speechLog).toEqual([FIRST_CALL, 'end', SECOND_CALL, 'end']);
});

test('an utterance that never finishes does not silence later calls', async () => {
  const { speechLog, callNext } = await openBoard((text) => (text === FIRST_CALL ? null : 3_000));

  callNext();
  callNext();
  await advanceTime(30_000);

  expect(speechLog).toEqual([FIRST_CALL, 'stop', SECOND_CALL, 'end']);
});

test('a reconnect repeats nothing, and announces the call that it missed', async () => {
  const { server, speechLog, callNext } = await openBoard();
  callNext();
  await advanceTime();

  server.setReachable(false);
  callNext();
  server.setReachable(true);
  await advanceTime(10_000);

  expect(speechLog).toEqual([FIRST_CALL, 'end', SECOND_CALL, 'end']);
});

test('a join plays its sound and speaks the name on another screen', async () => {
  const { business, adapters, speechLog } = await openBoard();
  await pressButton('Add ticket');

  business.addTicket({ name: 'Caio' });
  await advanceTime();

  expect(adapters.soundPlayer.play.mock.calls).toEqual([['join']]);
  expect(speechLog).toEqual(['Caio joined the queue.']);
});

test('the join sound can be switched off alone', async () => {
  await storePreferences({ isJoinSoundOn: false });
  const { business, adapters, speechLog } = await openBoard();

  business.addTicket({ name: 'Caio' });
  await advanceTime();

  expect(adapters.soundPlayer.play).not.toHaveBeenCalled();
  expect(speechLog).toEqual(['Caio joined the queue.']);
});

test("the joiner's name can be switched off alone", async () => {
  await storePreferences({ isJoinerNameSpoken: false });
  const { business, adapters, speechLog } = await openBoard();

  business.addTicket({ name: 'Caio' });
  await advanceTime();

  expect(adapters.soundPlayer.play.mock.calls).toEqual([['join']]);
  expect(speechLog).toEqual([]);
});

test("calls are silent when the business's voice is off", async () => {
  const { business, speechLog, callNext } = await openBoard();
  business.settings.voiceOn = false;

  callNext();
  await advanceTime();

  expect(speechLog).toEqual([]);
});
