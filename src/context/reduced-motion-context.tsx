import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from './create-required-context';

// Reanimated's own `useReducedMotion` reads the setting once, at launch.
const [ReducedMotionContext, useIsMotionReduced] = createRequiredContext<boolean>('ReducedMotionContext');
export { useIsMotionReduced };

export function ReducedMotionProvider({ children }: PropsWithChildren) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, console.error);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}
