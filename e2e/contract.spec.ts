import { EXPECTED_TRANSCRIPT, runContractScenario } from '../dev/fakeServer/contractScenario';
import { expect, SERVER_URL, test } from './support';

test("the real server follows the fake server's contract scenario", async ({ owner, request }) => {
  const transcript = await runContractScenario(
    async ({ method, path, token, idempotencyKey, body }) => {
      const response = await request.fetch(`${SERVER_URL}/api/v1${path}`, {
        method,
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

  expect(transcript).toEqual(EXPECTED_TRANSCRIPT);
});
