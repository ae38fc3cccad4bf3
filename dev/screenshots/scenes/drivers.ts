import { pressButton, waitForText } from '../../preview/page-actions';
import { TEST_LOGINS } from '../../seed/logins';
import type { SceneContext } from '../scene-capture';

export async function captureDrivers({ page, captureScene }: SceneContext): Promise<void> {
  await pressButton(page, 'Drivers');
  await captureScene('drivers');

  await pressButton(page, 'Add driver');
  await captureScene('drivers-form');
  await pressButton(page, 'Back');

  await pressButton(page, new RegExp(`^${TEST_LOGINS.driver2.displayName}`));
  await waitForText(page, 'Assigned work');
  await captureScene('drivers-detail');

  await pressButton(page, 'Remove access');
  await captureScene('drivers-removal-sheet');
}
