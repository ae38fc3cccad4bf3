import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions, ScrollView } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import {
  advanceTime,
  buildJourney,
  buildOffer,
  getOperatorTime,
  launchOnData,
  openTab,
  pressButton,
} from '../../support/screens';
import { launchOnOffer } from '../offers/offer-fixtures';

// The preset's text scale is 2, at which the countdown is always text.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

function setSystemReducedMotion(isEnabled) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isEnabled);
}

function findPropsWith(propName) {
  return screen.UNSAFE_root.findAll(({ props }) => propName in props).map(({ props }) => props);
}

test.each([
  [true, 'fade'],
  [false, 'default'],
])('with reduced motion %s, a screen opens with the %s transition', async (isEnabled, expectedTransition) => {
  setSystemReducedMotion(isEnabled);

  await launchOnOffer();

  expect(findPropsWith('stackAnimation').at(-1).stackAnimation).toBe(expectedTransition);
});

test.each([
  [true, 0],
  [false, undefined],
])('with reduced motion %s, the slide of a sheet has the duration %s', async (isEnabled, expectedDuration) => {
  setSystemReducedMotion(isEnabled);
  await launchOnData();

  await pressButton(/^Sort by/);

  expect(findPropsWith('backdropComponent')[0].animationConfigs?.duration).toBe(expectedDuration);
});

test.each([true, false])('with reduced motion %s, a toast slides only when it is off', async (isEnabled) => {
  setSystemReducedMotion(isEnabled);
  const { server } = await launchOnOffer();
  const spring = jest.spyOn(Animated, 'spring').mockClear();

  server.setDocuments({ offers: [buildOffer()] });
  await screen.findByText(/^New offer/);

  expect(spring.mock.calls.some(([, { toValue }]) => toValue === 1)).toBe(!isEnabled);
});

test.each([true, false])('with reduced motion %s, the jump to a day scrolls only when it is off', async (isEnabled) => {
  setSystemReducedMotion(isEnabled);
  await launchOnData({
    journeys: [0, 5].map((dayOffset) => buildJourney({ pickup_time: getOperatorTime(dayOffset, '12:00') })),
  });
  await openTab('Assigned');
  const scrollTo = ScrollView.prototype.scrollTo.mockClear();

  await pressButton('Wednesday 13 January, 1 journey');
  await advanceTime(1000);

  expect(scrollTo).toHaveBeenCalled();
  expect(scrollTo.mock.calls.some(([{ animated }]) => animated)).toBe(!isEnabled);
});

test('turning reduced motion on in the open app replaces the countdown ring with text', async () => {
  setSystemReducedMotion(false);
  await launchOnOffer();
  expect(screen.UNSAFE_queryAllByType(CountdownCircleTimer)).toHaveLength(1);

  const [, notifyApp] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([name]) => name === 'reduceMotionChanged',
  );
  notifyApp(true);

  expect(await screen.findByText(/^(29:5\d|30:00) left$/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(CountdownCircleTimer)).toHaveLength(0);
});
