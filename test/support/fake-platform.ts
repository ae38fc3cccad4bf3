import { DEV_OPERATOR } from '../../dev/config';

export function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

function createObservableFlag() {
  const listeners = new Set();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNetwork() {
  const isConnected = createObservableFlag();
  return { onConnectivityChange: isConnected.subscribe, setIsConnected: isConnected.setValue };
}

export function createFakeLifecycle() {
  const isInForeground = createObservableFlag();
  return {
    isInForeground: isInForeground.getValue,
    onForegroundChange: isInForeground.subscribe,
    setIsInForeground: isInForeground.setValue,
  };
}

/** `clockErrorMs` is how far the device clock is ahead of the real time. */
export function createFakeDevice({ clockErrorMs = 0, ...regionalSettings } = {}) {
  return {
    getTime: () => Date.now() + clockErrorMs,
    getRegionalSettings: () => ({
      locale: 'en-GB',
      timeZone: DEV_OPERATOR.time_zone,
      uses24HourClock: true,
      ...regionalSettings,
    }),
    /** The app takes this for elapsed time, until its next connection check measures the offset again. */
    advanceClock(durationMs) {
      clockErrorMs += durationMs;
    },
  };
}
