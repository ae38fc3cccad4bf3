import { translate } from '@/locales/translate';

import { useStageAlerts } from '../trip/use-stage-alerts';
import { useChangeNotices } from './use-change-notices';
import { useOpenOffers } from './use-open-offers';

/** What awaits the driver's attention. A label is null when its count is zero. */
export function useJobBadges() {
  const offerCount = useOpenOffers().data?.length ?? 0;
  const noticeCount = useChangeNotices().length + useStageAlerts().alertCount;

  return {
    offerCount,
    noticeCount,
    offerLabel: offerCount > 0 ? translate('jobs.offerCount', { count: offerCount }) : null,
    noticeLabel: noticeCount > 0 ? translate('jobs.noticeCount', { count: noticeCount }) : null,
  };
}
