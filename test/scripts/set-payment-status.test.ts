import { randomUUID } from 'node:crypto';

import { DEV_WEBHOOK_SECRET, FUNCTIONS_URL } from '../../dev/config';
import {
  advanceJourney,
  createAssignedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
} from '../support/backend';
import { runScript } from './run-script';

function runSetPaymentStatus(journeyId, status, secret = DEV_WEBHOOK_SECRET) {
  const flags = { url: `${FUNCTIONS_URL}/receiveOperatorEvent`, 'journey-id': journeyId, status };
  return runScript('set-payment-status', flags, { OPERATOR_WEBHOOK_SECRET: secret });
}

test('set-payment-status marks an earning as paid', async () => {
  const driver = await createTestDriver();
  const { id } = await createAssignedJourney(await createTestOwner(), driver);
  await advanceJourney(driver, id, 'completed');

  expect((await runSetPaymentStatus(id, 'Paid')).exitCode).toBe(0);

  expect((await readDocument(`earnings/${id}`)).payment_status).toBe('paid');
});

test.each([
  ['an unknown journey', 'paid', DEV_WEBHOOK_SECRET, 'does not exist or is not completed'],
  ['an unknown status', 'refunded', DEV_WEBHOOK_SECRET, '--status:'],
  ['a wrong secret', 'paid', btoa('another secret'), 'status 401'],
  ['a missing secret', 'paid', '', 'OPERATOR_WEBHOOK_SECRET is not set'],
])('%s fails with a message that names the cause', async (_description, status, secret, expectedText) => {
  expect(await runSetPaymentStatus(randomUUID(), status, secret)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedText),
  });
});
