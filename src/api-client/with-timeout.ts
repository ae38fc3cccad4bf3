import { SECOND_MS } from '@landau/domain';

import { ConnectionError } from './errors';

export const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with a ConnectionError when `promise` is still pending after `timeoutMs`. The operation is not aborted. */
export function withTimeout<Result>(
  operationName: string,
  promise: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new ConnectionError(`${operationName}: no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
