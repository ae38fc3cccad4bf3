import { openTab, pressButton } from '../../preview/page-actions';
import type { SceneContext } from '../scene-capture';

export async function captureSettings({ page, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Settings');
  await captureScene('settings');
  await captureScene('settings-end', { scrollPosition: 'end' });
}

/** Requires queued trip updates, without which the button signs out at once. */
export async function captureUnsentWork({ page, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScene('settings-unsent-work-sheet');
  await pressButton(page, 'Stay signed in');
}
