import type { Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import type { JourneySortField } from '@/api-client/queries/journeys';
import { LiveList } from '@/components/common/live-list';
import { getStatusLabel, SummaryCard } from '@/components/jobs/summary-card';
import { useClosedJourneys } from '@/hooks/jobs/use-closed-journeys';
import { translate } from '@/locales/translate';

export function CompletedScreen({ sortField }: { sortField: JourneySortField }) {
  const navigation = useNavigation();
  const { data: journeys, error, isLoadingMore, loadMore } = useClosedJourneys(sortField);

  return (
    <LiveList<Journey>
      key={sortField}
      items={journeys}
      hasFailed={error !== undefined}
      isLoadingMore={isLoadingMore}
      onEndReached={loadMore}
      keyExtractor={(journey) => journey.id}
      renderItem={({ item: journey }) => (
        <SummaryCard
          summary={journey}
          status={getStatusLabel(journey.status)}
          onPress={() => navigation.navigate('Journey', { journeyId: journey.id })}
        />
      )}
      emptyState={{
        icon: 'checkmark-done-outline',
        title: translate('jobs.empty.completed'),
        body: translate('jobs.empty.completedHelp'),
      }}
    />
  );
}
