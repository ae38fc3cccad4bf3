import { SECOND_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { ConnectionError } from '@/api-client/errors';

import { advanceTime, createRefusal, pressButton, typeText } from '../../support/screens';
import { CONNECTION_ERROR, EMAIL, openCodeScreen } from './sign-in-fixtures';

test.each(['004217', '004 217', '004-217'])('the code %j signs in, with its leading zeros', async (codeText) => {
  const { server } = await openCodeScreen();

  await typeText('Six-digit code', codeText);

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
  expect(server.callables.verifyCode.mock.calls).toMatchObject([[{ email: EMAIL, code: '004217' }]]);
});

test('the code field sets no native length limit, which would cut a pasted code', async () => {
  await openCodeScreen();

  expect(screen.getByLabelText('Six-digit code').props.maxLength).toBeUndefined();
});

test('an incomplete code gets an inline error and no request', async () => {
  const { server } = await openCodeScreen();
  await typeText('Six-digit code', '482');

  await pressButton('Sign in');

  expect(await screen.findByText('Enter all six digits.')).toBeOnTheScreen();
  expect(server.callables.verifyCode).not.toHaveBeenCalled();
});

test.each([
  ['code_invalid', { was_last_attempt: false }, 'That code isn’t right. Use the newest e-mail.'],
  ['code_invalid', { was_last_attempt: true }, 'Too many wrong attempts. Send a new code.'],
  ['attempts_exceeded', {}, 'Too many wrong attempts. Send a new code.'],
  ['code_expired', {}, 'That code has expired. Send a new code.'],
])('the refusal %s with %j says what to do next', async (reason, details, expectedText) => {
  const { server } = await openCodeScreen();
  server.callables.verifyCode.mockRejectedValue(createRefusal(reason, details));

  await typeText('Six-digit code', '482913');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the digits cannot change while they are being verified', async () => {
  const { server } = await openCodeScreen();
  server.callables.verifyCode.mockReturnValue(new Promise(() => {}));
  await typeText('Six-digit code', '482913');
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await typeText('Six-digit code', '48291');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('482913');
});

test('a retry after a connection error repeats the request_id', async () => {
  const { verifyCode } = (await openCodeScreen()).server.callables;
  verifyCode.mockRejectedValueOnce(new ConnectionError('verifyCode: no response'));
  await typeText('Six-digit code', '482913');
  await screen.findByText(CONNECTION_ERROR);

  await pressButton('Sign in');

  await waitFor(() => expect(verifyCode).toHaveBeenCalledTimes(2));
  const [[firstRequest], [secondRequest]] = verifyCode.mock.calls;
  expect(firstRequest.request_id).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});

test('a profile that does not load gets a retry message, and the retry signs in', async () => {
  const { server } = await openCodeScreen();
  const startListener = jest.spyOn(server.api, 'startListener').mockReturnValue(() => {});
  await typeText('Six-digit code', '482913');
  await advanceTime(15 * SECOND_MS);
  await screen.findByText(CONNECTION_ERROR);
  startListener.mockRestore();

  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});
