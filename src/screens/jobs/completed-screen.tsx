import type { Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import type { JourneySortField } from '@/api-client/queries/journeys';
import { LiveList } from '@/components/common/live-list';
import { getStatusLabel, SummaryCard } from '@/components/jobs/summary-card';
import { StageAlerts } from '@/components/trip/stage-alerts';
import { useUnsentStageHint } from '@/components/trip/use-unsent-stage-hint';
import { useClosedJourneys } from '@/hooks/jobs/use-closed-journeys';
import { translate } from '@/locales/translate';

function ClosedJourneyRow({ journey }: { journey: Journey }) {
  const navigation = useNavigation();
  const unsentHint = useUnsentStageHint(journey.id);

  return (
    <SummaryCard
      summary={journey}
      status={getStatusLabel(journey.status)}
      hints={unsentHint ? [unsentHint] : []}
      onPress={() => navigation.navigate('Journey', { journeyId: journey.id })}
    />
  );
}

export function CompletedScreen({ sortField }: { sortField: JourneySortField }) {
  const { data: journeys, error, isLoadingMore, loadMore } = useClosedJourneys(sortField);

  return (
    <LiveList<Journey>
      key={sortField}
      items={journeys}
      hasFailed={error !== undefined}
      isLoadingMore={isLoadingMore}
      onEndReached={loadMore}
      keyExtractor={(journey) => journey.id}
      ListHeaderComponent={<StageAlerts isListHeader />}
      renderItem={({ item: journey }) => <ClosedJourneyRow journey={journey} />}
      emptyState={{
        icon: 'checkmark-done-outline',
        title: translate('jobs.empty.completed'),
        body: translate('jobs.empty.completedHelp'),
      }}
    />
  );
}
