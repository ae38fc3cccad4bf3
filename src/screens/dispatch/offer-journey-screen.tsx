import { getDefaultOfferLifetime, getOfferExpiry, LIMITS, type Profile } from '@landau/domain';
import { useState } from 'react';

import { Button } from '@/components/common/button';
import { WrappingRow } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { DriverChoice, DriverList } from '@/components/dispatch/driver-list';
import { OfferLifetimeField } from '@/components/dispatch/offer-lifetime-field';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { useJourneyActivity } from '@/hooks/dispatch/use-dispatch-journey';
import { useDispatchTime } from '@/hooks/dispatch/use-dispatch-time';
import { useDriverSelection } from '@/hooks/dispatch/use-driver-selection';
import { useDriverSearch } from '@/hooks/dispatch/use-drivers';
import { useJourneyAction } from '@/hooks/dispatch/use-journey-action';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { formatOfferAnswer } from '@/utils/text/dispatch';
import { getErrorText } from '@/utils/text/error';
import { formatRouteAndTime } from '@/utils/text/journey';

function getDisabledReason(selectedCount: number): string | null {
  if (selectedCount === 0) return translate('dispatch.offer.chooseDrivers');
  const maxCount = LIMITS.maxOfferedDrivers;
  return selectedCount > maxCount ? translate('dispatch.offer.tooManyDrivers', { maxCount }) : null;
}

export function OfferJourneyScreen({ route }: RootScreenProps<'OfferJourney'>) {
  const { journey } = route.params;
  const { callFunction } = useRuntime();
  const { clock } = useServices();
  const formatter = useFormatter();
  const nowMs = useDispatchTime();
  const { offers } = useJourneyActivity(journey);
  const search = useDriverSearch({ isAccessRequired: true });
  const { selectedIds, areAllSelected, toggleDriver, toggleAll } = useDriverSelection(search);
  const [lifetimeMs, setLifetimeMs] = useState(() => getDefaultOfferLifetime(journey.pickup_time, nowMs));

  const submission = useJourneyAction(journey.id, async () => {
    const expiresAtMs = getOfferExpiry(journey.pickup_time, clock.getTime(), lifetimeMs);
    await callFunction('offerJourney', {
      journey_id: journey.id,
      version: journey.version,
      driver_ids: selectedIds,
      expires_at: expiresAtMs,
    });
    return translate('dispatch.offer.done', { count: selectedIds.length });
  });

  function renderDriver(driver: Profile) {
    const offer = offers.find(({ driver_id }) => driver_id === driver.id);
    return (
      <DriverChoice
        type="checkbox"
        label={driver.display_name}
        description={offer ? formatOfferAnswer(offer, nowMs, formatter) : driver.email}
        isChecked={selectedIds.includes(driver.id)}
        onPress={() => toggleDriver(driver.id)}
      />
    );
  }

  return (
    <Screen title={translate('dispatch.offer.title')}>
      <DriverList
        search={search}
        renderDriver={renderDriver}
        aboveFilter={
          <>
            <Text weight="medium">{formatRouteAndTime(journey, formatter)}</Text>
            <OfferLifetimeField pickupTimeMs={journey.pickup_time} lifetimeMs={lifetimeMs} onChange={setLifetimeMs} />
          </>
        }
        belowFilter={
          <WrappingRow>
            <Text variant="small" color="secondaryText">
              {translate('dispatch.offer.selectedCount', { selectedCount: selectedIds.length })}
            </Text>
            <Button
              label={translate(areAllSelected ? 'dispatch.offer.selectNone' : 'dispatch.offer.selectAll')}
              variant="link"
              size="compact"
              onPress={toggleAll}
            />
          </WrappingRow>
        }
      />
      <SubmitFooter
        label={translate('dispatch.offer.send')}
        errorText={getErrorText(submission.error)}
        disabledReason={getDisabledReason(selectedIds.length)}
        isPending={submission.isPending}
        onPress={submission.mutate}
      />
    </Screen>
  );
}
