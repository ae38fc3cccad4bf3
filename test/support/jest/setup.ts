import { configure } from '@testing-library/react-native';
import 'react-native-reanimated';

const FRAME_INTERVAL_MS = 16;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup replaces the component with an export that the package does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The test renderer has no native handles, so this hook can only warn.
jest.mock('@gorhom/bottom-sheet/src/hooks/useScrollableSetter', () => ({ useScrollableSetter() {} }));

global.fetch = global.nodeFetch;

// Reanimated installs a requestAnimationFrame with no delay, with which a running countdown starves other timers.
global.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

configure({ asyncUtilTimeout: 3_000 });
