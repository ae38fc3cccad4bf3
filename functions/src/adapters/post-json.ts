import { SECOND_MS } from '@landau/domain';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_LOGGED_BODY_LENGTH = 200;

/** Resolves to the response body. Rejects unless `url` answers with a 2xx status within `REQUEST_TIMEOUT_MS`. */
export async function postJson(url: string, body: string, headers: Record<string, string>): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
    // Following a 301 or 302 would repeat the request as a GET, and report success with nothing delivered.
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseBody = await response.text();
  if (response.ok) return responseBody;
  const excerpt = responseBody.slice(0, MAX_LOGGED_BODY_LENGTH);
  throw new Error(`POST to ${new URL(url).host} returned status ${response.status}: ${excerpt}`);
}
