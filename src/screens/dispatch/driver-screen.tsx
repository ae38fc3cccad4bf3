import type { Journey, Profile } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { profilesQuery } from '@/api-client/queries/dispatch';
import { createAssignedJourneysQuery } from '@/api-client/queries/journeys';
import { Card } from '@/components/common/card';
import { LoadingState } from '@/components/common/empty-state';
import { Hint } from '@/components/common/hint';
import { LabelledValue } from '@/components/common/labelled-value';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { SectionHeading } from '@/components/common/section-heading';
import { AccessRemovalSheet } from '@/components/dispatch/access-removal-sheet';
import { DriverNameForm } from '@/components/dispatch/driver-name-form';
import { SubmitFooter } from '@/components/dispatch/submit-footer';
import { getStatusLabel, JourneyCard } from '@/components/jobs/journey-card';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/context/runtime-context';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorText } from '@/utils/text/error';
import { sortJourneys } from '@/utils/job-sorting';
import { showToast } from '@/utils/toast';

function DriverHeader({ driver, journeyCount }: { driver: Profile; journeyCount: number | undefined }) {
  return (
    <View style={styles.header}>
      <DriverNameForm driver={driver} />
      <Card>
        <LabelledValue label={translate('dispatch.drivers.labels.email')} value={driver.email} />
        {!driver.authorised && (
          <Hint icon="lock-closed" color="error" text={translate('dispatch.drivers.access.none')} />
        )}
      </Card>
      {journeyCount !== undefined && (
        <SectionHeading
          title={translate('dispatch.drivers.schedule')}
          detail={translate('dispatch.list.journeyCount', { count: journeyCount })}
        />
      )}
    </View>
  );
}

function DriverDetail({ driver }: { driver: Profile }) {
  const navigation = useNavigation();
  const { callFunction, userId } = useRuntime();
  const { data, error } = useLiveQuery(createAssignedJourneysQuery(driver.id));
  const journeys = data && sortJourneys(data, 'pickup_time');
  const [isConfirming, setIsConfirming] = useState(false);

  const accessChange = useExclusiveMutation(async (authorised: boolean) => {
    setIsConfirming(false);
    await callFunction('updateDriver', { driver_id: driver.id, authorised });
    showToast({ title: translate(authorised ? 'dispatch.drivers.restored' : 'dispatch.drivers.removal.done') });
  });

  return (
    <>
      <LiveList<Journey>
        items={journeys}
        error={error}
        keyExtractor={(journey) => journey.id}
        ListHeaderComponent={<DriverHeader driver={driver} journeyCount={journeys?.length} />}
        renderItem={({ item: journey }) => (
          <JourneyCard
            summary={journey}
            status={getStatusLabel(journey.status)}
            onPress={() => navigation.navigate('DispatchJourney', { journeyId: journey.id })}
          />
        )}
      />
      <SubmitFooter
        label={translate(driver.authorised ? 'dispatch.drivers.removal.action' : 'dispatch.drivers.restore')}
        variant={driver.authorised ? 'destructive' : 'primary'}
        errorText={getErrorText(accessChange.error)}
        disabledReason={driver.id === userId ? translate('common.refusals.self_update_forbidden') : null}
        isPending={accessChange.isPending}
        onPress={() => (driver.authorised ? setIsConfirming(true) : accessChange.mutate(true))}
      />
      {isConfirming && (
        <AccessRemovalSheet
          driver={driver}
          schedule={{ data: journeys, error }}
          onConfirm={() => accessChange.mutate(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DriverScreen({ route }: RootScreenProps<'Driver'>) {
  const { data: profiles, error } = useLiveQuery(profilesQuery);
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

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
