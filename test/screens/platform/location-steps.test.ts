import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../support/screens';
import { launchOnJourney } from '../trip/stage-fixtures';

test('a blocked start gives the steps for the settings of this platform', async () => {
  await launchOnJourney({ permission: { foreground: 'blocked' } });

  await pressButton('Start trip');

  const expectedStep = Platform.OS === 'ios' ? /Choose Always/ : /Choose Allow all the time/;
  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
});
