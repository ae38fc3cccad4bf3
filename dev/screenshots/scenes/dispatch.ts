import type { Page } from 'playwright-core';

import { fillField, openTab, pressButton, waitForText } from '../../preview/page-actions';
import { TEST_LOGINS, type TestLogin } from '../../seed/logins';
import { openRow } from '../page-layout';
import type { SceneContext } from '../scene-capture';

async function selectDriver(page: Page, login: TestLogin): Promise<void> {
  await page.getByRole('radio', { name: login.displayName }).click();
}

async function openJourney(page: Page, passengerName: string): Promise<void> {
  await fillField(page, 'Find a journey', passengerName);
  await pressButton(page, new RegExp(`^${passengerName}, `));
}

export async function captureDispatch({ page, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Dispatch');
  await waitForText(page, 'Needs you');
  await captureScene('dispatch');

  await fillField(page, 'Find a journey', TEST_LOGINS.driver2.displayName);
  await captureScene('dispatch-search');

  await pressButton(page, /Driver asked to be taken off/);
  await waitForText(page, '+44');
  await captureScene('dispatch-journey');

  await pressButton(page, 'Cancel journey');
  await captureScene('dispatch-cancel-sheet');
  await pressButton(page, 'Go back');

  await pressButton(page, 'Edit');
  await waitForText(page, 'Save changes');
  await captureScene('dispatch-edit-form', { scrollPosition: 'end' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

export async function captureAssigning({ page, captureScene }: SceneContext): Promise<void> {
  await openJourney(page, 'Diego Alvarez');
  await waitForText(page, 'Declined: Too far away');
  await captureScene('dispatch-journey-declined', { scrollPosition: 'end' });

  await pressButton(page, 'Offer again');
  await pressButton(page, /^Select all/);
  await captureScene('dispatch-offer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openJourney(page, 'Jorge Pereira');
  await waitForText(page, 'Waiting. Expires');
  await captureScene('dispatch-journey-offered', { scrollPosition: 'end' });

  await pressButton(page, 'Assign');
  await selectDriver(page, TEST_LOGINS.driver);
  await captureScene('dispatch-assign');

  await pressButton(page, /^Assign to/);
  await waitForText(page, 'could be late');
  await captureScene('dispatch-assign-conflict-sheet');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

export async function captureReassigning({ page, captureScene }: SceneContext): Promise<void> {
  await pressButton(page, 'Live map');
  await waitForText(page, 'Updated');
  await captureScene('dispatch-map');

  await openRow(page, 'En route');
  await waitForText(page, '+44');
  await captureScene('dispatch-journey-running');

  await pressButton(page, 'Reassign');
  await selectDriver(page, TEST_LOGINS.driver4);
  await captureScene('dispatch-reassign');

  await pressButton(page, 'Continue');
  await captureScene('dispatch-reassign-sheet');
  for (const label of ['Go back', 'Back', 'Back', 'Back']) await pressButton(page, label);
}
