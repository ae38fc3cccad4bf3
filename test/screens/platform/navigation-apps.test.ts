import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../support/screens';
import { launchOnJourney } from '../trip/stage-fixtures';

test('the sheet lists the installed apps and the system map', async () => {
  const { phone } = await launchOnJourney();
  phone.linking.canOpenUrl.mockImplementation(async (url) => url.startsWith('waze:'));

  await pressButton('Navigate to destination');

  await screen.findByRole('button', { name: 'Waze' });
  expect(screen.queryByRole('button', { name: 'Google Maps' })).not.toBeOnTheScreen();
  await pressButton(Platform.OS === 'ios' ? 'Apple Maps' : 'Default map app');
  expect(phone.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining('=51.472300,-0.488700'));
});
