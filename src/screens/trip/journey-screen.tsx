import { isActiveStatus, isScheduledStatus, type Journey } from '@landau/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { NotesCard } from '@/components/jobs/notes-card';
import { JourneyActions } from '@/components/trip/journey-actions';
import { JourneyBanners } from '@/components/trip/journey-banners';
import { JourneyHeading } from '@/components/trip/journey-heading';
import { JourneyNotices } from '@/components/trip/journey-notices';
import { JourneyRoute } from '@/components/trip/journey-route';
import { MissingJourney } from '@/components/trip/missing-journey';
import { PassengerCard } from '@/components/trip/passenger-card';
import { PermissionRequestSheet } from '@/components/trip/permission-sheets';
import { ProgressCard } from '@/components/trip/progress-card';
import { StageAlerts } from '@/components/trip/stage-alerts';
import { StageFooter } from '@/components/trip/stage-footer';
import { UnsentMessagesLine } from '@/components/trip/unsent-messages-line';
import { useJourneyNotice } from '@/hooks/jobs/use-change-notices';
import { useJourney } from '@/hooks/trip/use-journey';
import { useStageAlerts } from '@/hooks/trip/use-stage-alerts';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

function JourneyDetail({ journey }: { journey: Journey }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { alertCount } = useStageAlerts();
  const noticeTimeMs = useJourneyNotice(journey.id)?.createdAtMs;
  const isFocused = useIsFocused();
  // At the pickup the driver needs the notes before the route.
  const isAtPickup = journey.status === 'arrived_pickup';

  // The stepper and the warnings are at the top, where a scrolled screen would hide their change.
  useEffect(() => {
    if (isFocused) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isFocused, journey.status, alertCount, noticeTimeMs]);

  return (
    <>
      <ScrollContent ref={scrollViewRef}>
        <JourneyHeading journey={journey} />
        <JourneyNotices journeyId={journey.id} />
        <StageAlerts />
        <JourneyBanners journey={journey} />
        {journey.status !== 'cancelled' && <ProgressCard journey={journey} />}
        {isScheduledStatus(journey.status) && <PassengerCard journey={journey} />}
        {!isAtPickup && <JourneyRoute journey={journey} />}
        <NotesCard notes={journey.notes} />
        {isAtPickup && <JourneyRoute journey={journey} />}
        <JourneyActions journey={journey} />
      </ScrollContent>
      <StageFooter journey={journey} />
    </>
  );
}

export function JourneyScreen({ navigation, route }: RootScreenProps<'Journey'>) {
  const { journeyId, shouldRequestBackground } = route.params;
  const result = useJourney(journeyId);
  const { journey } = result;
  const closePermissionSheet = () => navigation.setParams({ shouldRequestBackground: false });

  return (
    <Screen title={translate('trip.title')} headerControl={<UnsentMessagesLine />}>
      {journey ? <JourneyDetail journey={journey} /> : <MissingJourney journeyId={journeyId} result={result} />}
      {shouldRequestBackground && journey && isActiveStatus(journey.status) && (
        <PermissionRequestSheet scope="background" onAnswered={closePermissionSheet} onClose={closePermissionSheet} />
      )}
    </Screen>
  );
}
