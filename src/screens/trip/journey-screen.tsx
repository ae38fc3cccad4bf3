import { createJourneyQuery } from '@/api-client/queries/journeys';
import { LoadingState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { NotesCard } from '@/components/jobs/notes-card';
import { RouteCard } from '@/components/jobs/route-card';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { RootScreenProps } from '@/navigation/routes';

export function JourneyScreen({ route }: RootScreenProps<'Journey'>) {
  const { data: journey, error } = useLiveQuery(createJourneyQuery(route.params.journeyId));

  return (
    <Screen title="Journey">
      <ScrollContent>
        {journey ? <RouteCard summary={journey} /> : <LoadingState hasFailed={error !== undefined} />}
        {journey && <NotesCard notes={journey.notes} />}
      </ScrollContent>
    </Screen>
  );
}
