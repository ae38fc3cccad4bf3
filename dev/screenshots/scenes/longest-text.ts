import { LIMITS } from '@landau/domain';

import { getButton, openTab, pressButton, waitForText } from '../../preview/page-actions';
import { openRow } from '../page-layout';
import type { SceneContext } from '../scene-capture';

const ROW_LABEL_PART = `${LIMITS.maxPassengers} passengers`;

export async function captureLongestText({ page, captureScene }: SceneContext): Promise<void> {
  await waitForText(page, ROW_LABEL_PART);
  await captureScene('longest-offers');

  await openRow(page, ROW_LABEL_PART);
  await captureScene('longest-offer');
  await captureScene('longest-offer-end', { scrollPosition: 'end' });
  await pressButton(page, 'Back');

  await openTab(page, 'Assigned');
  await getButton(page, /^Got it/).waitFor();
  await captureScene('longest-assigned');

  await openRow(page, ROW_LABEL_PART);
  await captureScene('longest-journey');
  await captureScene('longest-journey-end', { scrollPosition: 'end' });
}
