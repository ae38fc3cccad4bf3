import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { MINUTE_MS } from '@landau/domain';
import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';

import { DEV_HOST } from '../../dev/config';
import { createSmtpMailer } from '../../functions/src/adapters/smtp';
import { getLoginCodeId } from '../../functions/src/sign-in/login-codes';
import { createTestDriver, readSignInCode, writeDocument } from '../support/backend';
import { expectRefusal } from './support/call-fixtures';
import { buildLocalHandlers } from './support/local-handlers';

jest.mock('firebase-functions/logger');

const { call } = buildLocalHandlers();
const verifyCode = (email, code) => call(null, 'verifyCode', { email, code });

let smtpServer;
beforeEach(() => logger.error.mockClear());
afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

/** Starts an SMTP server with `handlers`, and resolves to a `requestCode` that mails through it. */
async function startSmtpServer(handlers, timeoutMs) {
  const options = { disabledCommands: ['STARTTLS', 'AUTH'], disableReverseLookup: true, closeTimeout: 1 };
  smtpServer = new SMTPServer({ ...options, ...handlers });
  await once(smtpServer.listen(0, DEV_HOST), 'listening');
  const url = `smtp://${DEV_HOST}:${smtpServer.server.address().port}`;
  const mailer = createSmtpMailer({ url, from: 'landau@example.com', timeoutMs });
  return (email) => buildLocalHandlers({ mailer }).call(null, 'requestCode', { email });
}

/** Resolves to the address of a driver who was mailed a code a minute ago. */
async function issueEarlierCode(loginCodeOverrides) {
  const { email } = await createTestDriver();
  await call(null, 'requestCode', { email });
  const requested_at = [new Date(Date.now() - MINUTE_MS)];
  await writeDocument(`loginCodes/${getLoginCodeId(email)}`, { requested_at, ...loginCodeOverrides });
  return email;
}

describe('with an SMTP server that refuses connections', () => {
  let requestCode;
  beforeEach(async () => {
    requestCode = await startSmtpServer({ onConnect: (_session, callback) => callback(new Error('Unavailable')) });
  });

  test('requestCode is refused, and does not count towards the rate limit', async () => {
    const { email } = await createTestDriver();

    await expectRefusal(requestCode(email), 'mail_unavailable');

    await expect(call(null, 'requestCode', { email })).resolves.toBeUndefined();
  });

  test('an address with no profile gets the same refusal', async () => {
    await expectRefusal(requestCode(`${randomUUID()}@example.com`), 'mail_unavailable');
  });

  test('the earlier code stays valid', async () => {
    const email = await issueEarlierCode();

    await expectRefusal(requestCode(email), 'mail_unavailable');

    await expect(verifyCode(email, await readSignInCode(email))).resolves.toHaveProperty('token');
  });

  test('a failed request grants no extra attempts', async () => {
    const email = await issueEarlierCode({ attempt_count: 5 });

    await expectRefusal(requestCode(email), 'mail_unavailable');

    await expectRefusal(verifyCode(email, '482913'), 'attempts_exceeded');
  });
});

describe.each([
  ['recipients', { onRcptTo: (_address, _session, callback) => callback(new Error('Rejected')) }],
  ['messages', { onData: (stream, _session, callback) => text(stream).then(() => callback(new Error('Rejected'))) }],
])('with an SMTP server that accepts connections and rejects %s', (_description, handlers) => {
  let requestCode;
  beforeEach(async () => {
    requestCode = await startSmtpServer(handlers);
  });

  test('an address gets the same response with and without a profile', async () => {
    await expect(requestCode((await createTestDriver()).email)).resolves.toBeUndefined();
    await expect(requestCode(`${randomUUID()}@example.com`)).resolves.toBeUndefined();
  });

  test('the request counts towards the rate limit, so it grants no extra attempts', async () => {
    const { email } = await createTestDriver();
    await requestCode(email);

    await expectRefusal(requestCode(email), 'rate_limited');
  });

  test("the server's reply is logged", async () => {
    await requestCode((await createTestDriver()).email);

    expect(logger.error.mock.lastCall[1].response).toContain('Rejected');
  });
});

test('the code of a mail that is not acknowledged within the timeout works', async () => {
  let message;
  const requestCode = await startSmtpServer({ onData: async (stream) => (message = await text(stream)) }, 2_000);
  const { email } = await createTestDriver();

  await requestCode(email);

  expect(logger.error.mock.lastCall[1].code).toBe('ETIMEDOUT');
  await expect(verifyCode(email, message.match(/code is (\d{6})/)[1])).resolves.toHaveProperty('token');
});
