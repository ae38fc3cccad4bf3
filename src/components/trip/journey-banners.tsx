import { findScheduleConflicts, isActiveStatus, type Journey } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useChangeNotices } from '@/hooks/jobs/use-change-notices';
import { useUnsentStageCount } from '@/hooks/trip/use-unsent-work';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/conflict-text';

import { Banner } from '../common/banner';
import { LocationWarning } from './location-warning';

function CompletedBanner({ journeyId }: { journeyId: string }) {
  const body = translate(useUnsentStageCount(journeyId) > 0 ? 'trip.completedUnsentHelp' : 'trip.completedHelp');
  return <Banner tone="success" title={translate('trip.completed')} body={body} />;
}

/** Takes over from the cancellation's notice, which says the same, once that is acknowledged. */
function CancelledBanner({ journeyId }: { journeyId: string }) {
  const notices = useChangeNotices();
  if (notices.some((notice) => notice.journey_id === journeyId && notice.notice_type === 'cancelled')) return null;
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
  const conflicts = findScheduleConflicts(journey, useSchedule());

  if (journey.status === 'completed') return <CompletedBanner journeyId={journey.id} />;
  if (journey.status === 'cancelled') return <CancelledBanner journeyId={journey.id} />;
  return (
    <>
      {isActiveStatus(journey.status) && <LocationWarning journeyId={journey.id} />}
      {journey.reassignment_request && <ReassignmentBanner reason={journey.reassignment_request.reason} />}
      {conflicts.map((conflict) => (
        <Banner key={conflict.id} tone="warning" title={formatConflict(journey, conflict, formatter)} />
      ))}
    </>
  );
}
