import { openTab, pressButton, waitForText } from '../../preview/page-actions';
import { openRow } from '../page-layout';
import type { SceneContext } from '../scene-capture';

export async function captureEarnings({ page, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Earnings');
  await waitForText(page, '5 journeys');
  await waitForText(page, 'Disputed');
  await captureScene('earnings');

  await pressButton(page, /^Filter by/);
  await captureScene('earnings-filter-sheet');
  await pressButton(page, 'Close');

  await openRow(page, 'Royal Albert Hall to Richmond Green');
  await captureScene('earnings-breakdown');
  await pressButton(page, 'Back');
}
