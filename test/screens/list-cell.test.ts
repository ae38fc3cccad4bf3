import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildOffer, findRow, getOperatorTime, launchOnData, typeText } from '../support/screens';
import { buildDraft, launchDispatch } from './dispatch/dispatch-fixtures';

const getLayoutHandler = (element) => element.props.onLayout ?? getLayoutHandler(element.parent);

test('a layout event that arrives after its row has left the list is ignored', async () => {
  await launchDispatch({ journeys: [buildDraft()] });
  const handleLayout = getLayoutHandler(await findRow());

  await typeText('Find a journey', 'nobody');

  expect(() => handleLayout({ nativeEvent: { layout: { width: 400, height: 120 } } })).not.toThrow();
});

test('a row that has just moved ignores a tap', async () => {
  const phone = await launchOnData({ offers: [buildOffer({ pickup_time: getOperatorTime(1, '18:00') })] });
  await advanceTime(2000);

  phone.server.setDocuments({ offers: [buildOffer({ pickup_time: getOperatorTime(1, '06:00') })] });
  await screen.findByRole('button', { name: /^Tomorrow, 06:00/ });
  fireEvent.press(screen.getByRole('button', { name: /^Tomorrow, 18:00/ }));
  await advanceTime(2000);

  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});
