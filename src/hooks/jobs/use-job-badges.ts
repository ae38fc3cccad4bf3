import { translate } from '@/locales/translate';

import { useUnseenResults } from '../offers/use-offer-answers';
import { useOpenOffers } from '../offers/use-open-offers';
import { useStageAlerts } from '../trip/use-stage-alerts';
import { useChangeNotices } from './use-change-notices';

/** What awaits the driver's attention under Offers and under Assigned. A label is empty when its count is zero. */
export function useJobBadges() {
  const offerIds = (useOpenOffers().data ?? []).map(({ id }) => id);
  const resultIds = useUnseenResults().map(({ offer_id }) => offer_id);
  const noticeCount = (useChangeNotices().data?.length ?? 0) + useStageAlerts().alertCount;
  const offerLabels = [
    offerIds.length > 0 && translate('offers.count', { count: offerIds.length }),
    resultIds.length > 0 && translate('offers.resultCount', { count: resultIds.length }),
  ];

  return {
    offerCount: new Set([...offerIds, ...resultIds]).size,
    noticeCount,
    offerLabel: offerLabels.filter(Boolean).join(', '),
    noticeLabel: noticeCount > 0 ? translate('jobs.noticeCount', { count: noticeCount }) : '',
  };
}
