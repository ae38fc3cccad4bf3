import { screen } from '@testing-library/react-native';

import { openTab, pressButton, typeText } from '../../support/app-actions';

export async function fillForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
}

export async function openNewForm() {
  await openTab('Dispatch');
  await pressButton('New journey');
}

/** Goes through the owner's screen of `journey`, as a tap on its notification does. */
export async function openEditForm(phone, journey) {
  phone.push.emitNotificationPress({ type: 'dispatch', journey_id: journey.id });
  await pressButton('Edit');
  await screen.findByText('Save changes');
}

/** `endpointName` is `pickup` or `destination`. */
export async function pastePosition(endpointName, text) {
  await pressButton(`Add map position, ${endpointName}`);
  await typeText('Coordinates or map link', text);
  await pressButton('Set position');
}
