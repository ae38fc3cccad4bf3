import { DAY_MS, findScheduleConflicts, getOfferEntry, type Offer } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { LiveList } from '@/components/common/live-list';
import { SectionHeading } from '@/components/common/section-heading';
import { AnswerResultCard } from '@/components/offers/answer-result-card';
import { OfferRow } from '@/components/offers/offer-row';
import { RecentlyClosed } from '@/components/offers/recently-closed';
import { useFormatter } from '@/context/formatter-context';
import type { ToastSubject } from '@/context/toast-context';
import { useDriverSchedule } from '@/hooks/jobs/use-driver-schedule';
import { useJobSort } from '@/hooks/jobs/use-job-sort';
import { useUnseenResults } from '@/hooks/offers/use-offer-answers';
import { useOpenOffers } from '@/hooks/offers/use-open-offers';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import type { AnswerResult } from '@/services/offer-answers';
import { buildOfferRows, type OfferListRow } from '@/utils/offer-rows';
import { formatOtherPickup } from '@/utils/text/schedule';

/** Offers further apart than the longest journey and a day's drive are not compared. */
const OTHER_OFFER_RANGE_MS = 2 * DAY_MS;

type ListRow = OfferListRow | { type: 'result'; key: string; result: AnswerResult };

function listRowSubjects(row: ListRow): ToastSubject[] {
  if (row.type === 'result') return [`answer/${row.result.offer?.journey_id}`];
  // A replacement keeps its toast, which says what changed.
  return row.type === 'offer' && row.offer.changes.length === 0 ? [`offer/${row.offer.journey_id}`] : [];
}

export function OffersScreen() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const [sortField] = useJobSort();
  const schedule = useDriverSchedule();
  const results = useUnseenResults();
  const { data: offers, error } = useOpenOffers();
  const offerEntries = useMemo(() => (offers ?? []).map(getOfferEntry), [offers]);
  const openOffer = useCallback((offerId: string) => navigation.navigate('Offer', { offerId }), [navigation]);

  const rows = useMemo(() => {
    const resultRows = results.map((result): ListRow => ({ type: 'result', key: `result/${result.offer_id}`, result }));
    return offers && resultRows.concat(buildOfferRows(offers, sortField, formatter.calendar));
  }, [results, offers, sortField, formatter.calendar]);

  function formatOtherOffer(offer: Offer): string | undefined {
    const entry = getOfferEntry(offer);
    const nearEntries = offerEntries.filter(
      ({ pickup_time }) => Math.abs(pickup_time - entry.pickup_time) < OTHER_OFFER_RANGE_MS,
    );
    const [other] = findScheduleConflicts(entry, nearEntries, schedule.parameters);
    return other && translate('schedule.otherOffer', { time: formatOtherPickup(entry, other, formatter) });
  }

  function renderRow({ item: row, index }: { item: ListRow; index: number }) {
    switch (row.type) {
      case 'result':
        return <AnswerResultCard result={row.result} index={index} />;
      case 'day':
        return (
          <SectionHeading
            title={formatter.formatDay(row.timeMs)}
            detail={translate('offers.count', { count: row.offerCount })}
          />
        );
      case 'offer':
        return (
          <OfferRow
            offer={row.offer}
            schedule={schedule}
            otherOfferText={formatOtherOffer(row.offer)}
            hasDayHeading={sortField === 'pickup_time'}
            onPress={openOffer}
          />
        );
    }
  }

  return (
    <LiveList<ListRow>
      // A new order starts at the top.
      key={sortField}
      items={rows}
      error={error}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      listSubjects={listRowSubjects}
      renderItem={renderRow}
      footer={<RecentlyClosed />}
      emptyState={{
        icon: 'file-tray-outline',
        title: translate('jobs.empty.offers'),
        body: translate(isOffline ? 'jobs.empty.offersOffline' : 'jobs.empty.offersHelp'),
      }}
    />
  );
}
