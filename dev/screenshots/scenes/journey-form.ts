import type { Page } from 'playwright-core';

import { fillField, pressButton, waitForText } from '../../preview/page-actions';
import type { SceneContext } from '../scene-capture';

async function submitPosition(page: Page, text: string): Promise<void> {
  await fillField(page, 'Coordinates or map link', text);
  await pressButton(page, 'Set position');
}

export async function captureJourneyForm({ page, captureScene }: SceneContext): Promise<void> {
  await pressButton(page, 'New journey');
  await captureScene('journey-form');

  await fillField(page, 'Pickup address', 'airport');
  await waitForText(page, 'Hartmann Road');
  await captureScene('journey-form-suggestions');

  await pressButton(page, /^Use City Airport/);
  await fillField(page, 'Destination address', 'Heathrow, Terminal 2');
  await pressButton(page, 'Add map position, destination');
  await submitPosition(page, 'https://maps.app.goo.gl/AbC123');
  await captureScene('journey-form-position-sheet');

  await submitPosition(page, '51.47, -0.4543');
  await fillField(page, 'Pickup time', '00:15');
  await pressButton(page, 'Create journey');
  await waitForText(page, 'Not saved yet');
  await captureScene('journey-form-errors');

  await pressButton(page, 'Back');
  await captureScene('journey-form-discard-sheet');
  await pressButton(page, 'Discard');
}
