import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime, createFakeDevice, createRefusal, pressButton, typeText } from '../../support/screens';
import { CONNECTION_ERROR, EMAIL, launchSignIn, openCodeScreen, submitEmail } from './sign-in-fixtures';

const INVALID_EMAIL_ERROR = 'Enter an e-mail address, like name@example.com.';

async function reachRateLimit(waitMs) {
  const { server } = launchSignIn();
  server.callables.requestCode.mockRejectedValueOnce(createRefusal('rate_limited', { retry_after_ms: waitMs }));
  await submitEmail();
  await screen.findByText('Too many codes');
}

test('Sign in shows the Landau mark, and an example in its field', async () => {
  launchSignIn();

  expect(await screen.findByRole('img', { name: 'Landau' })).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('name@example.com')).toHaveAccessibleName('E-mail address');
});

test('Send code does not scroll away with the form', async () => {
  launchSignIn();
  await screen.findByRole('button', { name: 'Send code' });

  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByRole('button', { name: 'Send code' })).toBeNull();
});

test('the form scrolls into view when the keyboard shrinks the screen', async () => {
  launchSignIn();
  const field = await screen.findByLabelText('E-mail address');

  fireEvent(field, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({ animated: false });
});

test('an address is sent without its capitals and surrounding spaces', async () => {
  const { server } = launchSignIn();

  await submitEmail(' Driver@Example.com ');

  await waitFor(() => expect(server.callables.requestCode).toHaveBeenCalledWith({ email: EMAIL }));
});

test('a malformed address gets an inline error and no request', async () => {
  const { server } = launchSignIn();

  await submitEmail('driver@example');

  expect(await screen.findByText(INVALID_EMAIL_ERROR)).toBeOnTheScreen();
  expect(server.callables.requestCode).not.toHaveBeenCalled();
});

test('editing a malformed address removes its error', async () => {
  launchSignIn();
  await submitEmail('driver@example');
  await screen.findByText(INVALID_EMAIL_ERROR);

  await typeText('E-mail address', EMAIL);

  expect(screen.queryByText(INVALID_EMAIL_ERROR)).toBeNull();
});

test('an unreachable server gets a retry message, and the address stays', async () => {
  launchSignIn().setAirplaneMode(true);

  await submitEmail();

  expect(await screen.findByText(CONNECTION_ERROR)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
});

test('the code screen names the address, and does not claim that a mail was sent', async () => {
  await openCodeScreen();

  expect(screen.getByText(new RegExp(`^Check ${EMAIL} for a six-digit code`))).toBeOnTheScreen();
  expect(screen.queryByText(/\bsent\b/)).toBeNull();
});

test('a new code can be requested when the countdown ends, even with a wrong phone clock', async () => {
  const { server } = await openCodeScreen({ adapters: { device: createFakeDevice({ clockErrorMs: -HOUR_MS }) } });
  expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();

  await advanceTime(30 * SECOND_MS);
  await pressButton('Send a new code');

  expect(await screen.findByText('New code requested')).toBeOnTheScreen();
  expect(server.callables.requestCode).toHaveBeenCalledTimes(2);
});

test.each([
  [42 * MINUTE_MS, '42:00'],
  [21 * HOUR_MS, '21 h'],
])('a rate limit of %d ms reads "Too many codes", with the wait', async (waitMs, expectedWait) => {
  await reachRateLimit(waitMs);

  expect(screen.getByText(new RegExp(`^No new code was sent. Try again in ${expectedWait},`))).toBeOnTheScreen();
});

test('a rate limit on "Send a new code" reads "Too many codes"', async () => {
  const { server } = await openCodeScreen();
  server.callables.requestCode.mockRejectedValue(createRefusal('rate_limited', { retry_after_ms: HOUR_MS }));
  await advanceTime(30 * SECOND_MS);

  await pressButton('Send a new code');

  expect(await screen.findByText('Too many codes')).toBeOnTheScreen();
  expect(screen.queryByText('New code requested')).toBeNull();
});

test('during a rate limit, the code that was already sent signs in', async () => {
  await reachRateLimit(20 * SECOND_MS);

  await typeText('Six-digit code', '482913');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('the end of a rate limit is shown', async () => {
  await reachRateLimit(MINUTE_MS);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(/You can ask for one now/)).toBeOnTheScreen();
});

test('after an owner resets the limits, a new code can be requested from the same screen', async () => {
  await reachRateLimit(21 * HOUR_MS);

  await pressButton('Send a new code');

  expect(await screen.findByText('New code requested')).toBeOnTheScreen();
  expect(screen.queryByText('Too many codes')).toBeNull();
});
