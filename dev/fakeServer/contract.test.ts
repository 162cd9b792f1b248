import { EXPECTED_TRANSCRIPT, runContractScenario } from './contractScenario';
import { FakeServer } from './FakeServer';
import { EXPECTED_MODULE_TRANSCRIPT, runModuleScenario } from './moduleScenario';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-07T10:00:00-03:00') }));

test.each([
  ['queue', runContractScenario, EXPECTED_TRANSCRIPT],
  ['module', runModuleScenario, EXPECTED_MODULE_TRANSCRIPT],
])('the fake server follows the %s scenario', async (_name, runScenario, expected) => {
  const server = new FakeServer();
  const owner = server.createAccount('Marcos');

  const transcript = await runScenario((request) => server.handleRequest(request), owner);

  expect(transcript).toEqual(expected);
});
