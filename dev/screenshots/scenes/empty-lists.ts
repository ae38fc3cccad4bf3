import { openTab, setOffline, waitForText } from '../../preview/page-actions';
import type { SceneContext } from '../scene-capture';

export async function captureEmptyLists({ page, captureScene }: SceneContext): Promise<void> {
  await waitForText(page, 'No offers right now');
  await captureScene('offers-empty');

  await openTab(page, 'Assigned');
  await waitForText(page, 'No assigned journeys');
  await captureScene('assigned-empty');

  await openTab(page, 'Earnings');
  await waitForText(page, '0 journeys');
  await waitForText(page, 'No completed journeys yet');
  await captureScene('earnings-empty');

  await openTab(page, 'Jobs');
  await openTab(page, 'Offers');
  await setOffline(page, true);
  await captureScene('offers-empty-offline');
  await setOffline(page, false);
}
