import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable, StyleSheet } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { MainTabs } from '@/navigation/main-tabs';

import { launchOnData, launchSignedOut, pressButton, typeText } from '../../support/screens';
import { buildVisitData, SCREEN_VISITS } from './screen-visits';

const DARK_COLORS = Object.values(THEME_COLORS.dark);
const LIGHT_ONLY_COLORS = Object.values(THEME_COLORS.light).filter((color) => !DARK_COLORS.includes(color));

function findHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

function isControl({ type, props }) {
  return type === 'TextInput' || type.endsWith('Switch') || Boolean(props.onClick ?? props.onPress);
}

function listControlFaults({ type, props }) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const label = props['aria-label'] ?? props.accessibilityLabel;
  const isTextInput = type === 'TextInput';
  // A text field spans its column. The code field's input covers its cells.
  const hasTargetSize = isTextInput
    ? style.minHeight >= 44 || style.position === 'absolute'
    : style.minHeight >= 44 && style.minWidth >= 44;

  return [
    !label && 'a control has no label',
    !isTextInput && !(props.role ?? props.accessibilityRole) && `${label} has no role`,
    !hasTargetSize && `${label} is smaller than 44 pt`,
  ].filter(Boolean);
}

function listScreenFaults() {
  const controls = findHostElements().filter((element) => isControl(element) && !isHiddenFromAccessibility(element));
  return controls.length === 0 ? ['the screen has no control'] : controls.flatMap(listControlFaults);
}

test('the audit reports each fault of a bare Pressable', () => {
  render(<Pressable onPress={() => {}} />);

  expect(listScreenFaults()).toHaveLength(3);
});

test('every route of the signed-in stack has a visit', async () => {
  await launchOnData(buildVisitData('assigned'));

  const { routeNames } = screen.UNSAFE_getByType(MainTabs).props.navigation.getState();

  expect(routeNames.filter((routeName) => !SCREEN_VISITS.some(([name]) => name === routeName))).toEqual(['Tabs']);
});

test('each control of both sign-in screens has a role, a label and a 44 pt target', async () => {
  launchSignedOut().server.callables.requestCode.mockResolvedValue({});
  await typeText('E-mail address', 'driver@example.com');
  const emailScreenFaults = listScreenFaults();
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');

  expect([...emailScreenFaults, ...listScreenFaults()]).toEqual([]);
});

describe.each(SCREEN_VISITS)('%s, with the dark appearance', (_name, status, openScreen) => {
  beforeEach(async () => {
    await openScreen(await launchOnData(buildVisitData(status, { appearance: 'dark' })));
  });

  test('gives each control a role, a label and a 44 pt target', () => {
    expect(listScreenFaults()).toEqual([]);
  });

  test('has no light-theme colour', () => {
    const styleValues = findHostElements().flatMap(({ props }) => Object.values(StyleSheet.flatten(props.style) ?? {}));

    expect(styleValues).toContain(THEME_COLORS.dark.background);
    expect(styleValues.filter((value) => LIGHT_ONLY_COLORS.includes(value))).toEqual([]);
  });
});
