import { useOfflineReason } from '@/hooks/dispatch/use-offline-reason';
import { translate } from '@/locales/translate';

import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { DisabledReason } from '../common/hint';
import { ARRIVAL_GUARD_MS, TapGuard } from '../common/tap-guard';

interface RunningTripBannerProps {
  hasChanges: boolean;
  isSaving: boolean;
  onReassign(): void;
}

/** An edit never changes the stage, so this leads to the action that undoes a start. */
export function RunningTripBanner({ hasChanges, isSaving, onReassign }: RunningTripBannerProps) {
  const offlineReason = useOfflineReason();

  return (
    <TapGuard durationMs={ARRIVAL_GUARD_MS}>
      <Banner
        tone="warning"
        title={translate('journeyForm.runningTrip.title')}
        body={translate('journeyForm.runningTrip.help')}
      >
        <DisabledReason text={offlineReason} />
        <Button
          label={translate(`journeyForm.runningTrip.${hasChanges ? 'saveAndReassign' : 'reassign'}`)}
          variant="outline"
          size="compact"
          isDisabled={isSaving || offlineReason !== null}
          onPress={onReassign}
        />
      </Banner>
    </TapGuard>
  );
}
