import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** True inside a `TapGuard` that is absorbing touches. */
function isTapGuarded(element) {
  return (
    element !== null &&
    (StyleSheet.flatten(element.props.style)?.pointerEvents === 'box-only' || isTapGuarded(element.parent))
  );
}

function waitForTapGuard(element) {
  return waitFor(() => expect(isTapGuarded(element)).toBe(false));
}

async function pressElement(element) {
  await waitForTapGuard(element);
  fireEvent.press(element);
}

/** Waits until the control is on screen and enabled, then presses it. `name` is its label, or a pattern for it. */
export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Opens a main tab or a list of Jobs, whatever its badge adds to its label. */
export async function openTab(title) {
  await pressElement(await screen.findByLabelText(new RegExp(`^${title}(, \\d.*)?$`)));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The label of an offer or journey row has its passenger count between commas. */
const ROW_LABEL = /, \d+ passengers?, /;

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellLayout(element) {
  return element.props.layout ?? getCellLayout(element.parent);
}

/** Returns the accessibility label of each mounted offer or journey row, from top to bottom. */
export function getRowLabels() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .sort((first, second) => getCellLayout(first).y - getCellLayout(second).y)
    .map((row) => row.props.accessibilityLabel);
}

/** Scrolls the visible list of offers or journeys until the row at `rowIndex` is at the top. */
export async function scrollList(rowIndex) {
  const [row] = screen.getAllByLabelText(ROW_LABEL);
  await waitForTapGuard(row);
  const contentOffset = { x: 0, y: rowIndex * getCellLayout(row).height };
  fireEvent.scroll(row, { nativeEvent: { contentOffset } });
}

/** Waits for the one offer or journey row whose label matches `pattern`. */
export function findRow(pattern = /./) {
  return screen.findByLabelText(new RegExp(`^(?=.*${ROW_LABEL.source}).*(?:${pattern.source})`));
}

export async function openRow(pattern) {
  await pressElement(await findRow(pattern));
}

export async function selectSort(label) {
  await pressButton(/^Sort by/);
  await pressControl('radio', label);
}
