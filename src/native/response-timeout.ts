import { withTimeout } from '@/api-client/with-timeout';

/**
 * Gives `json()` of every fetch response a timeout. Firebase Auth clears its own when the headers arrive, and Android's
 * HTTP client has no read timeout, so a body that stalls would block Auth, and every call with it, until a restart.
 */
export function installResponseTimeout(): void {
  const fetchResponse = globalThis.fetch;

  globalThis.fetch = async (input, init) => {
    const response = await fetchResponse(input, init);
    const readJson = response.json.bind(response);
    response.json = () => withTimeout('response.json', readJson());
    return response;
  };
}
