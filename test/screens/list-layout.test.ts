import { findRow, typeText } from '../support/screens';
import { buildDraft, launchDispatch } from './dispatch/dispatch-fixtures';

const getLayoutHandler = (element) => element.props.onLayout ?? getLayoutHandler(element.parent);

test('a layout event that arrives after its row has left the list is ignored', async () => {
  await launchDispatch({ journeys: [buildDraft()] });
  const handleLayout = getLayoutHandler(await findRow());

  await typeText('Find a journey', 'nobody');

  expect(() => handleLayout({ nativeEvent: { layout: { width: 400, height: 120 } } })).not.toThrow();
});
