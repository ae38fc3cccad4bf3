import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';

/** Reads the permission again on each return to the foreground, since it is granted in system settings. */
export function useCanScheduleExactAlarms(): boolean {
  const { push, lifecycle } = useServices();
  const [canSchedule, setCanSchedule] = useState(true);

  useEffect(() => {
    const readPermission = () => void push.canScheduleExactAlarms().then(setCanSchedule, console.error);
    readPermission();
    return lifecycle.onForegroundChange(readPermission);
  }, [push, lifecycle]);

  return canSchedule;
}
