import { findScheduleConflicts, isActiveStatus, type Journey } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useJourneyNotice } from '@/hooks/jobs/use-change-notices';
import { useScheduleParameters } from '@/hooks/jobs/use-driver-schedule';
import { useUnsentStageCount } from '@/hooks/trip/use-unsent-work';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/text/schedule';

import { Banner } from '../common/banner';
import { LocationWarning } from './location-warning';

function CompletedBanner({ journeyId }: { journeyId: string }) {
  const body = translate(useUnsentStageCount(journeyId) > 0 ? 'trip.completedUnsentHelp' : 'trip.completedHelp');
  return <Banner tone="success" title={translate('trip.completed')} body={body} />;
}

/** Takes over from the cancellation's notice, which says the same, once that is acknowledged. */
function CancelledBanner({ journeyId }: { journeyId: string }) {
  if (useJourneyNotice(journeyId)) return null;
  return (
    <Banner
      tone="warning"
      icon="close-circle"
      title={translate('trip.cancelled')}
      body={translate('trip.cancelledHelp')}
    />
  );
}

function ReassignmentBanner({ reason }: { reason: string }) {
  const title = translate('jobs.assigned.reassignmentRequested');
  useAnnouncement(title);
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={title}
      body={translate('trip.reassignment.requestedHelp', { reason })}
    />
  );
}

export function JourneyBanners({ journey }: { journey: Journey }) {
  const formatter = useFormatter();
  const schedule = useSchedule();
  const parameters = useScheduleParameters(schedule);
  const conflicts = findScheduleConflicts(journey, schedule, parameters);

  if (journey.status === 'completed') return <CompletedBanner journeyId={journey.id} />;
  if (journey.status === 'cancelled') return <CancelledBanner journeyId={journey.id} />;
  return (
    <>
      {isActiveStatus(journey.status) && <LocationWarning journeyId={journey.id} />}
      {journey.reassignment_request && <ReassignmentBanner reason={journey.reassignment_request.reason} />}
      {conflicts.map((conflict) => (
        <Banner key={conflict.id} tone="warning" title={formatConflict(journey, conflict, parameters, formatter)} />
      ))}
    </>
  );
}
