import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildJourney,
  buildOffer,
  buildProfile,
  launchOnData,
  openTab,
  pressButton,
  pressControl,
} from '../../support/screens';

export const DRIVERS = {
  daniel: buildProfile({ id: 'daniel', display_name: 'Daniel Mensah' }),
  sofia: buildProfile({ id: 'sofia', display_name: 'Sofia Marchetti' }),
  former: buildProfile({ id: 'former', display_name: 'Martin Doyle', authorised: false }),
};

export const REASSIGNMENT_REQUEST = { reason: 'Flat tyre', requested_at: 0 };

export const buildDraft = (overrides) => buildJourney({ status: 'draft', driver_id: null, ...overrides });
export const buildOfferedJourney = (overrides) => buildDraft({ status: 'offered', ...overrides });
export const buildAssignedJourney = (overrides) => buildJourney({ driver_id: 'daniel', ...overrides });

export function buildJourneyOffer(journey, overrides) {
  return buildOffer({ journey_id: journey.id, driver_id: 'daniel', ...overrides });
}

/** `data` is as for `launchOnData`. Its `profiles` are added to `DRIVERS`. */
export function launchAsOwner({ profiles = [], ...data } = {}) {
  const profile = { role: 'owner', display_name: 'Eleanor Hart' };
  return launchOnData({ profile, profiles: [...Object.values(DRIVERS), ...profiles], ...data });
}

export async function launchDispatch(data) {
  const phone = await launchAsOwner(data);
  await openTab('Dispatch');
  await screen.findByRole('heading', { name: 'Dispatch' });
  await flushUpdates();
  return phone;
}

/** Opens the owner's screen of `journey` as a tap on its notification does. */
export async function launchOnJourney(journey, { journeys = [], ...data } = {}) {
  const phone = await launchAsOwner({ journeys: [journey, ...journeys], ...data });
  phone.push.emitNotificationPress({ type: 'dispatch', journey_id: journey.id });
  await flushUpdates();
  await screen.findByText(`Journey ID: ${journey.id}`);
  await flushUpdates();
  return phone;
}

/** Resolves once the app has rendered what the server has sent. */
export function flushUpdates() {
  return act(() => advanceTime());
}

export function selectDriver(role, driver) {
  return pressControl(role, new RegExp(`^${driver.display_name}`));
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Waits for the sheet, which hides the screen's own buttons, and presses one of its buttons. */
export async function confirmSheet(title, buttonName) {
  await findHeading(title);
  await pressButton(buttonName);
}

const getCellTop = (element) => element?.props.layout?.y ?? (element ? getCellTop(element.parent) : -1);

/** Returns the label of each mounted driver option, from top to bottom. */
export function getChoiceLabels(role) {
  return screen
    .queryAllByRole(role)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((choice) => choice.props.accessibilityLabel);
}
