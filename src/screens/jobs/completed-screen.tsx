import { HOUR_MS, type Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DisclosureRow } from '@/components/common/disclosure-row';
import { LiveList } from '@/components/common/live-list';
import { getStatusLabel, JourneyCard } from '@/components/jobs/journey-card';
import { StageAlerts } from '@/components/trip/stage-alerts';
import { useClosedJourneys } from '@/hooks/jobs/use-closed-journeys';
import { useJobSort } from '@/hooks/jobs/use-job-sort';
import { useUnsentStageHint } from '@/hooks/trip/use-unsent-stage-hint';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { getJourneySortField } from '@/utils/job-sorting';

function ClosedJourneyRow({ journey }: { journey: Journey }) {
  const navigation = useNavigation();
  const unsentHint = useUnsentStageHint(journey.id);

  return (
    <JourneyCard
      summary={journey}
      status={getStatusLabel(journey.status)}
      hints={unsentHint ? [unsentHint] : []}
      onPress={() => navigation.navigate('Journey', { journeyId: journey.id })}
    />
  );
}

export function CompletedScreen() {
  const sortField = getJourneySortField(useJobSort()[0]);
  const { data: journeys, error, isLoadingMore, loadMore } = useClosedJourneys(sortField);
  const hourStartMs = useClockValue((nowMs) => nowMs - (nowMs % HOUR_MS));
  // By pickup time these would come before all the work that was done, so they are folded.
  const upcomingJourneys = new Set(
    journeys?.filter(({ status, pickup_time }) => status === 'cancelled' && pickup_time > hourStartMs),
  );
  const [isUpcomingExpanded, setIsUpcomingExpanded] = useState(false);

  return (
    <LiveList<Journey>
      key={sortField}
      items={journeys?.filter((journey) => isUpcomingExpanded || !upcomingJourneys.has(journey))}
      error={error}
      isLoadingMore={isLoadingMore}
      onEndReached={loadMore}
      keyExtractor={(journey) => journey.id}
      ListHeaderComponent={
        <>
          <StageAlerts isListHeader />
          {upcomingJourneys.size > 0 && (
            <DisclosureRow
              label={translate('jobs.cancelledAhead', { count: upcomingJourneys.size })}
              isExpanded={isUpcomingExpanded}
              onChange={setIsUpcomingExpanded}
            />
          )}
        </>
      }
      renderItem={({ item: journey }) => <ClosedJourneyRow journey={journey} />}
      emptyState={{
        icon: 'checkmark-done-outline',
        title: translate('jobs.empty.completed'),
        body: translate('jobs.empty.completedHelp'),
      }}
    />
  );
}
