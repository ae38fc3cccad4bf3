import { countCharacters } from '@landau/domain';

import { RefusalError } from '@/api-client/errors';
import { translate } from '@/locales/translate';

/** Returns what to tell the user about a failed request, or null when `error` is null. */
export function getErrorText(error: unknown): string | null {
  if (error === null) return null;
  return translate(error instanceof RefusalError ? `common.refusals.${error.reason}` : 'common.connectionError');
}

/** Returns a field error when `text` is over `maxLength`. A `maxLength` prop would silently cut pasted text. */
export function getLengthError(text: string, maxLength: number): string | null {
  const length = countCharacters(text.trim());
  return length > maxLength ? translate('common.tooLong', { maxLength, length }) : null;
}
