import { useEffect } from 'react';

import { useServices } from '@/context/services-context';

import { useOpenTarget } from './use-open-target';

export function useNotificationPresses(): void {
  const { push } = useServices();
  const openTarget = useOpenTarget();
  useEffect(() => push.onNotificationPress(openTarget), [push, openTarget]);
}
