import { getDefaultOfferLifetime, LIMITS, type Profile } from '@landau/domain';
import { useState } from 'react';

import { Button } from '@/components/common/button';
import { Screen } from '@/components/common/screen';
import { DriverChoice } from '@/components/dispatch/driver-choice';
import { DriverChoiceList } from '@/components/dispatch/driver-choice-list';
import { OfferLifetimeField } from '@/components/dispatch/offer-lifetime-field';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { useFormatter } from '@/context/formatter-context';
import { useJourneyOffers } from '@/hooks/dispatch/use-dispatch-journey';
import { useDispatchTime } from '@/hooks/dispatch/use-dispatch-time';
import { useDriverSelection } from '@/hooks/dispatch/use-driver-selection';
import { useOfferSubmission } from '@/hooks/dispatch/use-offer-submission';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { formatOfferAnswer } from '@/utils/text/dispatch';
import { getErrorText } from '@/utils/text/error';

function getDisabledReason(selectedCount: number): string | null {
  if (selectedCount === 0) return translate('dispatch.offer.chooseDrivers');
  const maxCount = LIMITS.maxOfferedDrivers;
  return selectedCount > maxCount ? translate('dispatch.offer.tooManyDrivers', { maxCount }) : null;
}

export function OfferJourneyScreen({ route }: RootScreenProps<'OfferJourney'>) {
  const { journey } = route.params;
  const formatter = useFormatter();
  const nowMs = useDispatchTime();
  const offers = useJourneyOffers(journey.id) ?? [];
  const { selectedIds, isSelected, setSelected } = useDriverSelection();
  const [lifetimeMs, setLifetimeMs] = useState(() => getDefaultOfferLifetime(journey.pickup_time, nowMs));
  const submission = useOfferSubmission(journey, selectedIds, lifetimeMs);
  const selectedCount = selectedIds.length;

  function renderSelectAll(freeDrivers: Profile[]) {
    const driverIds = freeDrivers.map(({ id }) => id);
    const areAllSelected = driverIds.every(isSelected);
    const labelKey = areAllSelected ? 'dispatch.offer.deselectAll' : 'dispatch.offer.selectAll';
    return (
      <Button
        label={translate(labelKey, { driverCount: driverIds.length })}
        variant="link"
        size="compact"
        onPress={() => setSelected(driverIds, !areAllSelected)}
      />
    );
  }

  function listAnswerDetails(driverId: string) {
    const offer = offers.find(({ driver_id }) => driver_id === driverId);
    return offer ? [{ text: formatOfferAnswer(offer, journey, nowMs, formatter), color: 'text' as const }] : [];
  }

  return (
    <Screen title={translate('dispatch.offer.title')}>
      <DriverChoiceList
        journey={journey}
        renderFreeAction={renderSelectAll}
        renderDriver={({ id }, content) => (
          <DriverChoice
            {...content}
            type="checkbox"
            details={[...content.details, ...listAnswerDetails(id)]}
            isChecked={isSelected(id)}
            onPress={() => setSelected([id], !isSelected(id))}
          />
        )}
      />
      <SubmitFooter
        label={translate(selectedCount > 0 ? 'dispatch.offer.send' : 'dispatch.offer.action', { count: selectedCount })}
        errorText={getErrorText(submission.error)}
        disabledReason={getDisabledReason(selectedCount)}
        isPending={submission.isPending}
        onPress={submission.mutate}
      >
        <OfferLifetimeField pickupTimeMs={journey.pickup_time} lifetimeMs={lifetimeMs} onChange={setLifetimeMs} />
      </SubmitFooter>
    </Screen>
  );
}
