import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/app';
import { launchOnJourney, readTripEvents, waitForTextRemoval } from './trip-actions';

test('while requests hang, a stage shows at once and later arrives once', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.proxy.setMode('hang');

  await pressButton('Arrived at pickup');
  await screen.findByLabelText('Stage 3 of 5: Arrived');
  await screen.findByText('1 stage not sent yet');
  phone.proxy.setMode('forward');

  await waitForTextRemoval('1 stage not sent yet');
  expect(await readTripEvents(journey.id)).toMatchObject([
    { to_status: 'en_route_pickup' },
    { to_status: 'arrived_pickup' },
  ]);
});

test('a stage whose response is lost is recorded once', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'on_board' });
  const droppedResponse = phone.proxy.dropNextResponse('changeStage');

  await pressButton('Complete');
  await droppedResponse;

  await screen.findByText(/The fare is under Earnings/);
  expect(screen.queryByText('Stages not recorded')).not.toBeOnTheScreen();
  expect(await readTripEvents(journey.id)).toHaveLength(4);
});
