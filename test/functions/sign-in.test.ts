import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';
import { signInWithCustomToken } from 'firebase/auth';

import { createCaller } from '@/api-client/callables';

import { getLoginCodeId } from '../../functions/src/sign-in/login-codes';
import {
  CALL_TIMEOUT_MS,
  createTestConnection,
  createTestDriver,
  createTestOwner,
  readDocument,
  readMails,
  readSignInCode,
  writeDocument,
} from '../support/backend';
import { collectOutcomes, expectRefusal } from './support/call-fixtures';

const connection = createTestConnection();
const callFunction = createCaller(connection, null);
const requestCode = (email) => callFunction('requestCode', { email }, { timeoutMs: CALL_TIMEOUT_MS });
const verifyCode = (email, code, requestId) =>
  callFunction('verifyCode', { email, code, request_id: requestId }, { timeoutMs: CALL_TIMEOUT_MS });
const getLoginCodePath = (email) => `loginCodes/${getLoginCodeId(email)}`;
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function issueCode(profileOverrides) {
  const { id, email } = await createTestDriver(profileOverrides);
  await requestCode(email);
  return { id, email, code: await readSignInCode(email) };
}

test('the mailed code signs in as the profile with that address', async () => {
  const { id, email, code } = await issueCode();

  const { token } = await verifyCode(email, code);

  expect((await signInWithCustomToken(connection.auth, token)).user.uid).toBe(id);
});

test.each([' ', '-'])('an address with capitals and spaces, and a code split by %j, sign in', async (separator) => {
  const { email } = await createTestDriver();
  const typedEmail = ` ${email.toUpperCase()} `;
  await requestCode(typedEmail);
  const code = await readSignInCode(email);

  const response = verifyCode(typedEmail, `${code.slice(0, 3)}${separator}${code.slice(3)}`);

  await expect(response).resolves.toHaveProperty('token');
});

test('a profile that is not authorised still gets a working code', async () => {
  const { email, code } = await issueCode({ authorised: false });

  await expect(verifyCode(email, code)).resolves.toHaveProperty('token');
});

test('only a hash of the code is stored, for ten minutes', async () => {
  const { email, code } = await issueCode();

  const loginCode = await readDocument(getLoginCodePath(email));

  expect(Object.values(loginCode)).not.toContain(code);
  expect(loginCode.code_hash).toMatch(/^[0-9a-f]{64}$/);
  expect(loginCode.expires_at).toBe(loginCode.requested_at[0] + 10 * MINUTE_MS);
});

test.each([
  [undefined, undefined],
  [undefined, 'second'],
  ['first', undefined],
  ['first', 'second'],
])('a code that request_id %s used is refused for request_id %s', async (firstRequestId, secondRequestId) => {
  const { email, code } = await issueCode();
  await verifyCode(email, code, firstRequestId);

  await expectRefusal(verifyCode(email, code, secondRequestId), 'code_invalid');
});

describe('a repeat with the same request_id', () => {
  let email, code;
  beforeEach(async () => {
    ({ email, code } = await issueCode());
    await verifyCode(email, code, 'request');
  });

  test('succeeds', async () => {
    await expect(verifyCode(email, code, 'request')).resolves.toHaveProperty('token');
  });

  test('still needs the right code', async () => {
    await expectRefusal(verifyCode(email, getWrongCode(code), 'request'), 'code_invalid');
  });

  test('is refused once the code has expired', async () => {
    await writeDocument(getLoginCodePath(email), { expires_at: new Date() });

    await expectRefusal(verifyCode(email, code, 'request'), 'code_expired');
  });
});

test('the code of an earlier mail is invalid', async () => {
  const { email, code } = await issueCode();
  await writeDocument(getLoginCodePath(email), { requested_at: [] });
  await requestCode(email);

  await expectRefusal(verifyCode(email, code), 'code_invalid');
});

test('only the fifth wrong code is reported as the last attempt', async () => {
  const { email, code } = await issueCode();
  await writeDocument(getLoginCodePath(email), { attempt_count: 3 });

  await expectRefusal(verifyCode(email, getWrongCode(code)), 'code_invalid', { was_last_attempt: false });
  await expectRefusal(verifyCode(email, getWrongCode(code)), 'code_invalid', { was_last_attempt: true });
});

test('a code that was never issued is invalid', async () => {
  await expectRefusal(verifyCode((await createTestDriver()).email, '004217'), 'code_invalid');
});

test('an expired code is refused', async () => {
  const { email, code } = await issueCode();
  await writeDocument(getLoginCodePath(email), { expires_at: new Date() });

  await expectRefusal(verifyCode(email, code), 'code_expired');
});

test('the right code works at the fifth attempt', async () => {
  const { email, code } = await issueCode();
  for (let index = 0; index < 4; index += 1) await expectRefusal(verifyCode(email, getWrongCode(code)), 'code_invalid');

  await expect(verifyCode(email, code)).resolves.toHaveProperty('token');
});

test('a code allows five attempts even when they arrive in parallel', async () => {
  const { email, code } = await issueCode();

  const outcomes = await collectOutcomes(Array.from({ length: 8 }, () => verifyCode(email, getWrongCode(code))));

  expect(outcomes.sort()).toEqual([...Array(3).fill('attempts_exceeded'), ...Array(5).fill('code_invalid')]);
  await expectRefusal(verifyCode(email, code), 'attempts_exceeded');
});

test('a second request within 30 seconds is refused with the time of the next one', async () => {
  const { email } = await issueCode();
  const { requested_at } = await readDocument(getLoginCodePath(email));

  await expectRefusal(requestCode(email), 'rate_limited', { retry_at: requested_at[0] + 30 * SECOND_MS });
  expect(await readMails(email)).toHaveLength(1);
});

test.each([
  { requestCount: 5, intervalMs: MINUTE_MS, windowMs: HOUR_MS },
  { requestCount: 20, intervalMs: HOUR_MS, windowMs: DAY_MS },
])('an address gets $requestCount codes in $windowMs ms', async ({ requestCount, intervalMs, windowMs }) => {
  const { email } = await issueCode();
  const firstRequestMs = Date.now() - requestCount * intervalMs;
  const requestTimes = Array.from(
    { length: requestCount },
    (_, index) => new Date(firstRequestMs + index * intervalMs),
  );
  await writeDocument(getLoginCodePath(email), { requested_at: requestTimes });

  await expectRefusal(requestCode(email), 'rate_limited', { retry_at: firstRequestMs + windowMs });
});

test('a new code has its own five attempts', async () => {
  const { email } = await issueCode();
  await writeDocument(getLoginCodePath(email), { attempt_count: 5, requested_at: [new Date(Date.now() - MINUTE_MS)] });

  await requestCode(email);

  await expect(verifyCode(email, await readSignInCode(email))).resolves.toHaveProperty('token');
});

test.each([undefined, 'first'])('signing in with request_id %s allows a new code at once', async (requestId) => {
  const { email, code } = await issueCode();
  await verifyCode(email, code, requestId);

  await requestCode(email);

  await expect(verifyCode(email, await readSignInCode(email), 'second')).resolves.toHaveProperty('token');
});

test('an address with no profile gets no mail, and the same responses as any other', async () => {
  const email = `${randomUUID()}@example.com`;

  await expect(requestCode(email)).resolves.toBeNull();
  await expectRefusal(requestCode(email), 'rate_limited');
  for (let index = 0; index < 5; index += 1) await expectRefusal(verifyCode(email, '123456'), 'code_invalid');
  await expectRefusal(verifyCode(email, '123456'), 'attempts_exceeded');
  expect(await readMails(email)).toEqual([]);
});

describe('resetSignInLimits', () => {
  let owner;
  beforeAll(async () => {
    owner = await createTestOwner();
  });

  test('lets a driver whose address has had 20 codes sign in', async () => {
    const { id, email } = await issueCode();
    await writeDocument(getLoginCodePath(email), { attempt_count: 5, requested_at: Array(20).fill(new Date()) });

    await owner.call('resetSignInLimits', { driver_id: id });

    await requestCode(email);
    await expect(verifyCode(email, await readSignInCode(email))).resolves.toHaveProperty('token');
  });

  test('keeps a mailed code valid', async () => {
    const { id, email, code } = await issueCode();

    await owner.call('resetSignInLimits', { driver_id: id });

    await expect(verifyCode(email, code)).resolves.toHaveProperty('token');
  });

  test('succeeds for a driver who has requested no code', async () => {
    await expect(owner.call('resetSignInLimits', { driver_id: (await createTestDriver()).id })).resolves.toBeNull();
  });

  test('refuses an unknown driver', async () => {
    await expectRefusal(owner.call('resetSignInLimits', { driver_id: randomUUID() }), 'not_found');
  });
});
