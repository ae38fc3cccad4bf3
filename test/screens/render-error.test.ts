import { screen } from '@testing-library/react-native';

import * as journeyText from '@/utils/text/journey';

import { advanceTime, buildJourney, getRuntime, launchOnData, openTab, pressButton } from '../support/screens';

let phone;

beforeEach(async () => {
  const journey = buildJourney({ status: 'on_board' });
  phone = await launchOnData({ journeys: [journey] });
  await getRuntime(phone).trip.trackJourney(journey.id);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(journeyText, 'formatRowLabel').mockImplementation(() => {
    throw new Error('Render failed');
  });

  await openTab('Assigned');
  await screen.findByText('Something went wrong');
});

afterEach(() => {
  console.error.mockRestore();
  journeyText.formatRowLabel.mockRestore();
});

test('"Try again" after a render error opens Jobs', async () => {
  await pressButton('Try again');

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});

test('a running trip keeps sending points after a render error', async () => {
  phone.server.callables.ingestPoints.mockResolvedValue({ ended_journey_ids: [] });
  await advanceTime(1000);

  await phone.location.emitFixes([
    { lat: 51.5, lng: -0.15, accuracyMeters: 5, speedMps: 12, deviceTimeMs: Date.now() },
  ]);
  await advanceTime(15_000);

  expect(phone.server.callables.ingestPoints).toHaveBeenCalledWith(
    expect.objectContaining({ points: [expect.objectContaining({ lat: 51.5 })] }),
  );
});
