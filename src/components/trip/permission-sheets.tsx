import { useServices } from '@/context/services-context';
import { useTrackingActions } from '@/hooks/trip/use-tracking-actions';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import type { LocationScope } from '@/services/location-service';
import type { LocationProblem } from '@/services/trip/location-problem';

import { Button } from '../common/button';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { formatLocationSteps } from './location-warning';

interface PermissionRequestSheetProps {
  scope: LocationScope;
  onAnswered(): void;
  onClose(): void;
}

/** Explains why `scope` is needed before it shows the system prompt. */
export function PermissionRequestSheet({ scope, onAnswered, onClose }: PermissionRequestSheetProps) {
  const { requestPermission } = useTrackingActions();
  const request = useExclusiveMutation(() => requestPermission(scope).catch(console.error).then(onAnswered));

  return (
    <Sheet isOpen title={translate(`trip.permission.${scope}.title`)} onClose={onClose}>
      <Text color="secondaryText">{translate(`trip.permission.${scope}.help`)}</Text>
      <Button label={translate('trip.permission.continue')} isPending={request.isPending} onPress={request.mutate} />
      <Button label={translate('trip.notNow')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}

export function StartBlockedSheet({ problem, onClose }: { problem: LocationProblem; onClose(): void }) {
  const { linking } = useServices();

  function openSettings(): void {
    linking.openSystemSettings().then(onClose, console.error);
  }

  return (
    <Sheet
      isOpen
      title={translate('trip.permission.startBlocked')}
      description={translate(`trip.permission.problems.${problem}`)}
      onClose={onClose}
    >
      <Text>{formatLocationSteps(problem)}</Text>
      <Button label={translate('trip.permission.openSettings')} onPress={openSettings} />
      <Button label={translate('common.close')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
