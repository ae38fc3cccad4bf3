import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from '../../support/screens';
import { emitFixes, getSentLatitudes, launchOnJourney } from '../trip/stage-fixtures';

async function pressSignOut() {
  await pressButton('Back');
  await openTab('Settings');
  await pressButton('Sign out');
}

describe('with a passenger on board', () => {
  test('Sign out warns, and tracking continues', async () => {
    const { phone } = await launchOnJourney({ status: 'on_board' });

    await pressSignOut();

    expect(await screen.findByText('Your trip is still running')).toBeOnTheScreen();
    expect(phone.location.getUpdateScope()).toBe('background');
  });

  test('the warning stays after a queued point is sent', async () => {
    const { phone } = await launchOnJourney({ status: 'on_board' });
    phone.setAirplaneMode(true);
    const latitudes = await emitFixes(phone, 1);
    await pressSignOut();
    await screen.findByText('1 location update not sent yet');

    phone.setAirplaneMode(false);
    await advanceTime(5000);

    expect(getSentLatitudes(phone)).toEqual(latitudes);
    expect(await screen.findByText('Your trip is still running')).toBeOnTheScreen();
  });
});

describe('with an unsent completion', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await launchOnJourney({ status: 'on_board' }));
    phone.setAirplaneMode(true);
    await pressButton('Complete');
    await pressSignOut();
    await screen.findByText('Some trip updates haven’t been sent');
  });

  test('the warning counts it, and the driver can stay', async () => {
    expect(screen.getByText('1 stage not sent yet')).toBeOnTheScreen();

    await pressButton('Stay signed in');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('the driver can sign out despite the warning', async () => {
    await pressButton('Sign out anyway');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('once it is sent, the sheet says so and waits for an answer', async () => {
    phone.setAirplaneMode(false);

    await screen.findByText('Nothing is waiting to be sent');
    await pressButton('Sign out now');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});
