import { useFormatter } from '@/context/formatter-context';
import { useConnectionState } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';

import { Banner } from './banner';

export function OfflineBanner() {
  const { formatTimePhrase } = useFormatter();
  const { status, lastSyncTimeMs } = useConnectionState();
  if (status !== 'offline') return null;

  const title =
    lastSyncTimeMs === null
      ? translate('common.offlineNeverSynced')
      : translate('common.offlineSince', { timePhrase: formatTimePhrase(lastSyncTimeMs) });
  return <Banner tone="warning" icon="cloud-offline" title={title} />;
}
