import type { NotificationTarget } from '@landau/domain';

import type { Unsubscribe } from '../platform';

type PressListener = (target: NotificationTarget) => void;

export interface PressEmitter {
  emitPress(target: NotificationTarget): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/** Buffers the last press until there is a listener, because the press that launches the app precedes navigation. */
export function createPressEmitter(): PressEmitter {
  const listeners = new Set<PressListener>();
  let bufferedTarget: NotificationTarget | null = null;

  function emitPress(target: NotificationTarget): void {
    bufferedTarget = listeners.size === 0 ? target : null;
    listeners.forEach((listener) => listener(target));
  }

  return {
    emitPress,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedTarget) emitPress(bufferedTarget);
      return () => listeners.delete(listener);
    },
  };
}
