import type { LiveResult } from '@/api-client/listener-registry';
import { translate } from '@/locales/translate';

import { EmptyState, LoadingState } from '../common/empty-state';
import { ScrollContent } from '../common/screen-frame';

/** The body of a screen whose journey is deleted or has not loaded. */
export function JourneyFallback({ result }: { result: LiveResult<unknown> }) {
  return (
    <ScrollContent>
      {result.data === null ? (
        <EmptyState
          icon="trash-outline"
          title={translate('dispatch.journey.deleted')}
          body={translate('dispatch.journey.deletedHelp')}
        />
      ) : (
        <LoadingState hasFailed={result.error !== undefined} />
      )}
    </ScrollContent>
  );
}
