import { fireEvent, screen } from '@testing-library/react-native';

import { launchSignedIn, openTab, pressButton, pressControl, typeText } from '../../support/app';
import { readJourney, waitUntil } from '../../support/backend';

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

export async function fillForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
}

/** Resolves to the stored journey once its version is above that of `journey`. */
export function readNextVersion(journey) {
  return waitUntil(async () => {
    const storedJourney = await readJourney(journey.id);
    return storedJourney.version > journey.version && storedJourney;
  });
}

function findAncestorProps(element, propName) {
  return propName in element.props ? element.props : findAncestorProps(element.parent, propName);
}

/** Scrolls past other tests' journeys, in the list whose rows match `rowLabel`, and resolves to the row of `journey`. */
export function scrollToJourney(journey, rowLabel = /, \d+ passengers?, /) {
  const isTarget = (item) => (item.journey?.id ?? item.notice?.journey_id) === journey.id;
  const getCellProps = (row) => findAncestorProps(row, 'layout');

  return waitUntil(() => {
    const rows = screen.queryAllByLabelText(rowLabel);
    const targetRow = rows.find((row) => isTarget(getCellProps(row).item));
    if (targetRow || rows.length === 0) return targetRow;

    const { layout, index } = getCellProps(rows[0]);
    const targetIndex = findAncestorProps(rows[0], 'data').data.findIndex(isTarget);
    const y = Math.max(0, layout.y + (targetIndex - index) * layout.height);
    fireEvent.scroll(rows[0], { nativeEvent: { contentOffset: { x: 0, y } } });
  });
}
