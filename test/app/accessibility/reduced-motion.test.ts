import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions, LayoutAnimation } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { getAnimatedStyle } from 'react-native-reanimated';

import { findRow, launchSignedIn, openRow, pressButton } from '../../support/app';
import { createTestDriver } from '../../support/backend';
import { writeOffer } from '../jobs/fixtures';
import { launchOnJourney } from '../trip/trip-actions';

// The preset's text scale is 2, at which the countdown is always text.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

function setSystemReducedMotion(isEnabled) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isEnabled);
}

async function launchWithOffer() {
  const driver = await createTestDriver();
  await launchSignedIn(driver);
  await writeOffer(driver, {});
  await findRow();
}

function findPropsWith(propName) {
  return screen.UNSAFE_root.findAll(({ props }) => propName in props).map(({ props }) => props);
}

test.each([
  [true, { opacity: 1, transform: undefined }],
  [false, { opacity: undefined, transform: [{ scaleX: 1 }] }],
])('with reduced motion %s, the next stage fills in as %j', async (isEnabled, expectedStyle) => {
  setSystemReducedMotion(isEnabled);
  await launchOnJourney({ status: 'en_route_pickup' });

  await pressButton('Arrived at pickup');

  await waitFor(() => {
    const { opacity, transform } = getAnimatedStyle(screen.getAllByTestId('stage-fill')[2]);
    expect({ opacity, transform }).toEqual(expectedStyle);
  });
});

test.each([
  [true, 'fade'],
  [false, 'default'],
])('with reduced motion %s, a screen opens with the %s transition', async (isEnabled, expectedTransition) => {
  setSystemReducedMotion(isEnabled);
  await launchWithOffer();

  await openRow();

  expect(findPropsWith('stackAnimation').at(-1).stackAnimation).toBe(expectedTransition);
});

test.each([
  [true, 0],
  [false, undefined],
])('with reduced motion %s, the slide of a sheet has the duration %s', async (isEnabled, expectedDuration) => {
  setSystemReducedMotion(isEnabled);
  await launchWithOffer();

  await pressButton(/^Sort by/);

  expect(findPropsWith('backdropComponent')[0].animationConfigs?.duration).toBe(expectedDuration);
});

test.each([true, false])('with reduced motion %s, a toast slides only when it is off', async (isEnabled) => {
  setSystemReducedMotion(isEnabled);
  const spring = jest.spyOn(Animated, 'spring').mockClear();

  await launchWithOffer();
  await screen.findByText(/^New offer/);

  expect(spring.mock.calls.some(([, { toValue }]) => toValue === 1)).toBe(!isEnabled);
});

test('a row that joins a list starts no layout animation', async () => {
  setSystemReducedMotion(true);
  const configureNext = jest.spyOn(LayoutAnimation, 'configureNext');

  await launchWithOffer();

  expect(configureNext).not.toHaveBeenCalled();
});

test('turning reduced motion on in the open app replaces the countdown ring with text', async () => {
  setSystemReducedMotion(false);
  await launchWithOffer();
  await openRow();
  expect(screen.UNSAFE_queryAllByType(CountdownCircleTimer)).toHaveLength(1);

  const [, notifyApp] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([name]) => name === 'reduceMotionChanged',
  );
  notifyApp(true);

  expect(await screen.findByText(/^(59:\d\d|1 h) left$/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(CountdownCircleTimer)).toHaveLength(0);
});
