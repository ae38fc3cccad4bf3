import { screen } from '@testing-library/react-native';

import { createFakeDevice, createTestPhone, pressButton, typeText } from '../../support/app';
import { createTestDriver, readMails, readSignInCode, waitUntil } from '../../support/backend';

const RETRY_MESSAGE = 'We couldn’t reach the server. Check your connection and try again.';

async function launchSignedOut(adapterOverrides) {
  const phone = await createTestPhone(adapterOverrides);
  phone.launchApp();
  return phone;
}

async function submitEmail(emailText) {
  await typeText('E-mail address', emailText);
  await pressButton('Send code');
}

async function requestCode(driver) {
  await submitEmail(driver.email);
  await screen.findByText('Enter your code');
  return readSignInCode(driver.email);
}

test('the mailed code signs a driver in', async () => {
  const driver = await createTestDriver();
  await launchSignedOut();

  await typeText('Six-digit code', await requestCode(driver));

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});

test('an unauthorised account is told so and returns to Sign in', async () => {
  const driver = await createTestDriver({ authorised: false });
  const phone = await launchSignedOut();

  await typeText('Six-digit code', await requestCode(driver));

  expect(await screen.findByText('Account not authorised')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(phone.services.firebase.auth.currentUser).toBeNull();
});

test('an e-mail address with capitals and surrounding spaces signs in', async () => {
  const driver = await createTestDriver();
  await launchSignedOut();

  await submitEmail(` ${driver.email.toUpperCase()} `);
  await typeText('Six-digit code', await readSignInCode(driver.email));

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test.each([' ', '-'])('a code pasted with the separator %j signs in', async (separator) => {
  const driver = await createTestDriver();
  await launchSignedOut();
  const code = await requestCode(driver);

  await typeText('Six-digit code', `${code.slice(0, 3)}${separator}${code.slice(3)}`);

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('the code field sets no native length limit, which would cut a pasted code', async () => {
  await launchSignedOut();

  await requestCode(await createTestDriver());

  expect(screen.getByLabelText('Six-digit code').props.maxLength).toBeUndefined();
});

test('the code field keeps leading zeros', async () => {
  await launchSignedOut();
  await requestCode(await createTestDriver());

  await typeText('Six-digit code', '004217');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('004217');
});

test('a malformed e-mail address gets an inline error and no request', async () => {
  const phone = await launchSignedOut();

  await submitEmail('driver@example');

  expect(await screen.findByText('Enter an e-mail address, like name@example.com.')).toBeOnTheScreen();
  expect(phone.proxy.getRequestCount('requestCode')).toBe(0);
});

test('a wrong code gets an inline error', async () => {
  await launchSignedOut();
  const code = await requestCode(await createTestDriver());

  await typeText('Six-digit code', code === '111111' ? '222222' : '111111');

  expect(await screen.findByText('That code isn’t right. Check it and try again.')).toBeOnTheScreen();
});

test('an unreachable server gets a retry message, and the address stays', async () => {
  const phone = await launchSignedOut();
  phone.setAirplaneMode(true);

  await submitEmail('someone@example.com');

  expect(await screen.findByText(RETRY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('someone@example.com');
});

test('a code that was entered while the server was unreachable works on retry', async () => {
  const phone = await launchSignedOut();
  const code = await requestCode(await createTestDriver());
  phone.setAirplaneMode(true);
  await typeText('Six-digit code', code);
  await screen.findByText(RETRY_MESSAGE);

  phone.setAirplaneMode(false);
  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('submitting the same address again within 30 s leads to the code that was already sent', async () => {
  const driver = await createTestDriver();
  await launchSignedOut();
  const code = await requestCode(driver);

  await pressButton('Back');
  await pressButton('Send code');
  await typeText('Six-digit code', code);

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('a new code can be requested when the countdown ends, even with a wrong phone clock', async () => {
  const driver = await createTestDriver();
  await launchSignedOut({ device: createFakeDevice({ clockErrorMs: -3_600_000 }) });
  await requestCode(driver);
  expect(screen.getByRole('button', { name: /^Send a new code in 0:\d\d$/ })).toBeDisabled();

  await waitUntil(() => screen.queryByText('Send a new code'));
  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(await readMails(driver.email)).toHaveLength(2);
});
