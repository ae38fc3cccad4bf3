import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { useLocationPermission } from '@/hooks/trip/use-location-permission';
import { useTrackingActions } from '@/hooks/trip/use-tracking-actions';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { translate } from '@/locales/translate';
import { getLocationProblem, type LocationProblem } from '@/services/trip/location-problem';

import { Banner } from '../common/banner';
import { Button } from '../common/button';

export function formatLocationSteps(problem: LocationProblem): string {
  return translate(`trip.permission.steps.${Platform.OS === 'ios' ? 'ios' : 'android'}.${problem}`);
}

function WarningAction({ label, action }: { label: string; action(): Promise<void> }) {
  return <Button label={label} variant="outline" size="compact" onPress={() => action().catch(console.error)} />;
}

/** Shown for as long as something limits the tracking of a running trip. */
export function LocationWarning({ journeyId }: { journeyId: string }) {
  const { trackJourney, refreshTracking, requestPermission } = useTrackingActions();
  const { linking } = useServices();
  const permission = useLocationPermission();
  const hasTrackingFailed = useTripState((state) => state.trackingStatus === 'failed');
  const isUntracked = useTripState(({ stages }) => stages.activeTrip?.journeyId !== journeyId);
  const problem = permission && getLocationProblem(permission);

  if (isUntracked) {
    return (
      <Banner
        tone="warning"
        title={translate('trip.sharing.otherPhone')}
        body={translate('trip.sharing.otherPhoneHelp')}
      >
        <WarningAction label={translate('trip.sharing.useThisPhone')} action={() => trackJourney(journeyId)} />
      </Banner>
    );
  }
  if (hasTrackingFailed && (problem === null || problem === 'foreground_only')) {
    return (
      <Banner tone="warning" title={translate('trip.permission.problems.failed')}>
        <WarningAction label={translate('common.tryAgain')} action={refreshTracking} />
      </Banner>
    );
  }
  if (!permission || !problem) return null;

  const missingScope = problem === 'denied' ? 'foreground' : problem === 'foreground_only' && 'background';
  return (
    <Banner tone="warning" title={translate(`trip.permission.problems.${problem}`)} body={formatLocationSteps(problem)}>
      {missingScope && permission[missingScope] === 'requestable' ? (
        <WarningAction label={translate('trip.permission.allow')} action={() => requestPermission(missingScope)} />
      ) : (
        <WarningAction label={translate('trip.permission.openSettings')} action={linking.openSystemSettings} />
      )}
    </Banner>
  );
}
