/** Friday 8 January 2027, 09:00 in London. */
export const NOW_MS = Date.parse('2027-01-08T09:00Z');

/** Gives each test of the file fake timers that start at `NOW_MS`. */
export function installFakeTimers() {
  beforeEach(() => void jest.useFakeTimers({ now: NOW_MS, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
