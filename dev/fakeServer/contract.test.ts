import { EXPECTED_TRANSCRIPT, runContractScenario } from './contractScenario';
import { FakeServer } from './FakeServer';

test('the fake server follows the contract scenario', async () => {
  const server = new FakeServer();
  const owner = server.createAccount('Marcos');

  const transcript = await runContractScenario((request) => server.handleRequest(request), owner);

  expect(transcript).toEqual(EXPECTED_TRANSCRIPT);
});
