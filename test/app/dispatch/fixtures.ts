import { screen } from '@testing-library/react-native';

import { launchSignedIn, openTab, pressButton, pressControl, typeText } from '../../support/app';

export async function launchDispatch(owner, adapterOverrides) {
  const phone = await launchSignedIn(owner, adapterOverrides);
  await openTab('Dispatch');
  return phone;
}

/** Opens the owner's screen of `journey` as a tap on its notification does. */
export async function launchOnJourney(owner, journey) {
  const phone = await launchSignedIn(owner);
  phone.push.emitNotificationPress({ type: 'dispatch', journey_id: journey.id });
  await screen.findByText(journey.passenger_name);
  return phone;
}

export async function selectDriver(role, driver) {
  await typeText('Find a driver', driver.displayName);
  await pressControl(role, new RegExp(`^${driver.displayName}`));
}

/** Waits for the sheet, which hides the screen's own buttons, and presses one of its buttons. */
export async function confirmSheet(title, buttonName) {
  await screen.findByRole('heading', { name: title });
  await pressButton(buttonName);
}
