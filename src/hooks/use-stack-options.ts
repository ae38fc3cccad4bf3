import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useIsMotionReduced } from '@/context/reduced-motion-context';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useIsMotionReduced() ? 'fade' : 'default' };
}
