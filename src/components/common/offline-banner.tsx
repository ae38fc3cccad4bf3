import { useStore } from 'zustand';

import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';
import { translate } from '@/locales/translate';

import { Banner } from './banner';

export function OfflineBanner() {
  const { formatTimePhrase } = useFormatter();
  const { status, lastSyncTimeMs } = useStore(useRuntime().connection.store);
  if (status !== 'offline') return null;

  const title =
    lastSyncTimeMs === null
      ? translate('common.offlineNeverSynced')
      : translate('common.offlineSince', { timePhrase: formatTimePhrase(lastSyncTimeMs) });
  return <Banner tone="warning" icon="cloud-offline" title={title} />;
}
