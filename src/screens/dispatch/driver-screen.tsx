import type { Journey, Profile } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '@/components/common/card';
import { LoadingState } from '@/components/common/empty-state';
import { Hint } from '@/components/common/hint';
import { LabelledValue } from '@/components/common/labelled-value';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { SectionHeading } from '@/components/common/section-heading';
import { Text } from '@/components/common/text';
import { AccessRemovalSheet } from '@/components/dispatch/access-removal-sheet';
import { DriverNameForm } from '@/components/dispatch/driver-name-form';
import { ListHeader } from '@/components/common/list-header';
import { SignInReset } from '@/components/dispatch/sign-in-reset';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { getStatusLabel, JourneyCard } from '@/components/jobs/journey-card';
import { useDriverJourneys, useDrivers } from '@/hooks/dispatch/use-drivers';
import { useProfile } from '@/hooks/use-account';
import { useCallable } from '@/hooks/use-callable';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorText } from '@/utils/text/error';
import { showToast } from '@/utils/toast';

function EmailCard({ driver, isSelf }: { driver: Profile; isSelf: boolean }) {
  return (
    <Card>
      <LabelledValue label={translate('dispatch.drivers.labels.email')} value={driver.email} />
      {!driver.authorised && <Hint icon="lock-closed" color="error" text={translate('dispatch.drivers.access.none')} />}
      {!isSelf && (
        <Text variant="small" color="secondaryText">
          {translate(`dispatch.drivers.wrongEmail.${driver.authorised ? 'withAccess' : 'withoutAccess'}`)}
        </Text>
      )}
    </Card>
  );
}

function DriverDetail({ driver }: { driver: Profile }) {
  const navigation = useNavigation();
  const isSelf = useProfile().id === driver.id;
  const schedule = useDriverJourneys(driver.id);
  const accessChange = useCallable('updateDriver');
  const [isConfirming, setIsConfirming] = useState(false);

  function setAccess(authorised: boolean): void {
    const title = translate(authorised ? 'dispatch.drivers.restored' : 'dispatch.drivers.removal.done');
    setIsConfirming(false);
    accessChange.mutate(
      { driver_id: driver.id, authorised },
      { onSuccess: () => showToast({ title, tone: 'success' }) },
    );
  }

  return (
    <>
      <LiveList<Journey>
        items={schedule.data}
        error={schedule.error}
        keyExtractor={(journey) => journey.id}
        ListHeaderComponent={
          <ListHeader>
            <DriverNameForm driver={driver} />
            <EmailCard driver={driver} isSelf={isSelf} />
            {driver.authorised && <SignInReset driver={driver} />}
            {schedule.data && (
              <SectionHeading
                title={translate('dispatch.drivers.schedule')}
                detail={translate('dispatch.list.journeyCount', { count: schedule.data.length })}
              />
            )}
          </ListHeader>
        }
        renderItem={({ item: journey }) => (
          <JourneyCard
            summary={journey}
            title={journey.passenger_name}
            status={getStatusLabel(journey.status)}
            onPress={() => navigation.navigate('DispatchJourney', { journeyId: journey.id })}
          />
        )}
      />
      <SubmitFooter
        label={translate(driver.authorised ? 'dispatch.drivers.removal.action' : 'dispatch.drivers.restore')}
        variant={driver.authorised ? 'destructive' : 'primary'}
        errorText={getErrorText(accessChange.error)}
        disabledReason={isSelf ? translate('common.refusals.self_update_forbidden') : null}
        isPending={accessChange.isPending}
        onPress={() => (driver.authorised ? setIsConfirming(true) : setAccess(true))}
      />
      {isConfirming && (
        <AccessRemovalSheet
          driver={driver}
          schedule={schedule}
          onConfirm={() => setAccess(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DriverScreen({ route }: RootScreenProps<'Driver'>) {
  const { data: profiles, error } = useDrivers();
  const driver = profiles?.find((profile) => profile.id === route.params.driverId);

  return (
    <Screen title={translate('dispatch.journey.driver')}>
      {driver ? (
        <DriverDetail driver={driver} />
      ) : (
        <ScrollContent>
          <LoadingState hasFailed={error !== undefined} />
        </ScrollContent>
      )}
    </Screen>
  );
}
