import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable, StyleSheet } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { MainTabs } from '@/navigation/main-tabs';

import { createTestPhone, launchSignedIn, pressButton, typeText } from '../../support/app';
import { createVisitData, SCREEN_VISITS } from './screen-visits';

const DARK_COLORS = Object.values(THEME_COLORS.dark);
const LIGHT_ONLY_COLORS = Object.values(THEME_COLORS.light).filter((color) => !DARK_COLORS.includes(color));

let visitData;

beforeAll(async () => {
  visitData = await createVisitData({ appearance: 'dark' });
});

async function visitScreen(userKey, openScreen) {
  await openScreen({ ...visitData, phone: await launchSignedIn(visitData[userKey]) });
}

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
  await launchSignedIn(visitData.owner);

  const { routeNames } = screen.UNSAFE_getByType(MainTabs).props.navigation.getState();

  expect(routeNames.filter((routeName) => !SCREEN_VISITS.some(([name]) => name === routeName))).toEqual(['Tabs']);
});

describe('each control has a role, a label and a 44 pt target', () => {
  test('on both sign-in screens', async () => {
    (await createTestPhone()).launchApp();
    await typeText('E-mail address', visitData.driver.email);
    const emailScreenFaults = listScreenFaults();
    await pressButton('Send code');
    await screen.findByText('Enter your code');

    expect([...emailScreenFaults, ...listScreenFaults()]).toEqual([]);
  });

  test.each(SCREEN_VISITS)('on %s', async (_name, userKey, openScreen) => {
    await visitScreen(userKey, openScreen);

    expect(listScreenFaults()).toEqual([]);
  });
});

test.each(SCREEN_VISITS)(
  'with the dark appearance, %s has no light-theme colour',
  async (_name, userKey, openScreen) => {
    await visitScreen(userKey, openScreen);

    const styleValues = findHostElements().flatMap(({ props }) => Object.values(StyleSheet.flatten(props.style) ?? {}));

    expect(styleValues).toContain(THEME_COLORS.dark.background);
    expect(styleValues.filter((value) => LIGHT_ONLY_COLORS.includes(value))).toEqual([]);
  },
);
