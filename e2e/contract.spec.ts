import { EXPECTED_TRANSCRIPT, runContractScenario } from '../dev/fakeServer/contractScenario';
import { EXPECTED_MODULE_TRANSCRIPT, runModuleScenario } from '../dev/fakeServer/moduleScenario';
import { expect, SERVER_URL, test } from './support';

for (const [name, runScenario, expected] of [
  ['queue', runContractScenario, EXPECTED_TRANSCRIPT],
  ['module', runModuleScenario, EXPECTED_MODULE_TRANSCRIPT],
] as const) {
  test(`the real server follows the fake server's ${name} scenario`, async ({ owner, request }) => {
    const transcript = await runScenario(
      async ({ method, path, query, token, idempotencyKey, body }) => {
        const response = await request.fetch(`${SERVER_URL}/api/v1${path}`, {
          method,
          params: query,
          data: body,
          headers: {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          },
        });
        return { status: response.status(), body: JSON.parse((await response.text()) || 'null') };
      },
      owner,
    );

    expect(transcript).toEqual(expected);
  });
}
