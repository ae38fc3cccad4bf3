import { MINUTE_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, createRefusal, pressButton } from '../../support/screens';
import { launchOnJourney } from './contact-fixtures';

const RELAY_RESPONSE = { relay_number: '+442079460999', pin: '12345678' };

test('before the trip starts, Call and Message are disabled with the reason', async () => {
  await launchOnJourney({ status: 'assigned' });

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  expect(screen.getByText('Contact opens when you start the trip')).toBeOnTheScreen();
});

test('Call dials the relay number and its PIN', async () => {
  const { phone, server } = await launchOnJourney();
  server.callables.getRelayNumber.mockResolvedValue(RELAY_RESPONSE);

  await pressButton('Call');

  await waitFor(() => expect(phone.linking.openUrl).toHaveBeenCalledWith('tel:+442079460999,,12345678'));
  expect(server.callables.getRelayNumber).toHaveBeenCalledWith({ journey_id: 'journey' });
});

test('on a device with no dialler, the number and the PIN stay on screen', async () => {
  const { phone, server } = await launchOnJourney();
  server.callables.getRelayNumber.mockResolvedValue(RELAY_RESPONSE);
  phone.linking.openUrl.mockRejectedValue(new Error('No handler for tel:'));

  await pressButton('Call');
  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/Dial \+442079460999 on a phone, then enter 12345678/)).toBeOnTheScreen();
});

test('with no relay configured, Call is replaced by "Call dispatch"', async () => {
  const { server } = await launchOnJourney();
  server.callables.getRelayNumber.mockRejectedValue(createRefusal('not_configured'));

  await pressButton('Call');

  await screen.findByText(/hasn’t set this up/);
  expect(screen.queryByRole('button', { name: 'Call' })).not.toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Call dispatch' })).toHaveLength(2);
});
