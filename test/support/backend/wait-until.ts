// Unlike the global timers, this one keeps running under Jest's fake timers.
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil(getValue, { timeoutMs = 60_000 } = {}) {
  for (let waitedMs = 0; waitedMs <= timeoutMs; waitedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil: no truthy value within ${timeoutMs} ms from ${getValue}`);
}
