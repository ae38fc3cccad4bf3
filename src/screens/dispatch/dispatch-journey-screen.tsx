import { isActionAllowed, type Journey } from '@landau/domain';

import { Button, ButtonRow } from '@/components/common/button';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { Text } from '@/components/common/text';
import { ConfirmedActionSheet } from '@/components/dispatch/confirmed-action-sheet';
import { JourneyFooter } from '@/components/dispatch/journey-footer';
import { JourneyStatusCard } from '@/components/dispatch/journey-status-card';
import { JourneyFallback } from '@/components/dispatch/journey-fallback';
import { OfferAnswersCard } from '@/components/dispatch/offer-answers-card';
import { PassengerContactCard } from '@/components/dispatch/passenger-contact-card';
import { PassengerThreadCard } from '@/components/dispatch/passenger-thread-card';
import { NotesCard } from '@/components/jobs/notes-card';
import { RouteCard } from '@/components/jobs/route-card';
import { JourneyHeading } from '@/components/trip/journey-heading';
import { useConfirmedActions } from '@/hooks/dispatch/use-confirmed-actions';
import { useDispatchJourney, useJourneyActivity } from '@/hooks/dispatch/use-dispatch-journey';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

const DESTRUCTIVE_ACTION_TYPES = ['cancel', 'delete'] as const;

function JourneyDetail({ journey, navigation, route }: RootScreenProps<'DispatchJourney'> & { journey: Journey }) {
  const { offers, entry } = useJourneyActivity(journey);
  const { selectedAction, pendingAction, selectAction, confirmAction } = useConfirmedActions(journey);
  const isDisabled = useIsOffline() || pendingAction !== null;

  function openForm(): void {
    navigation.setParams({ failureText: undefined, resultText: undefined });
    navigation.navigate('EditJourney', { journeyId: journey.id });
  }

  return (
    <Screen
      title={translate('dispatch.journey.title')}
      headerAction={
        isActionAllowed('update', journey.status) && (
          <Button
            label={translate('dispatch.journey.edit')}
            icon="create-outline"
            variant="subtle"
            size="compact"
            isDisabled={isDisabled}
            onPress={openForm}
          />
        )
      }
    >
      <ScrollContent>
        <JourneyHeading journey={journey} />
        <JourneyStatusCard journey={journey} entry={entry} />
        <RouteCard summary={journey} />
        <PassengerContactCard journey={journey} />
        <PassengerThreadCard journeyId={journey.id} />
        <OfferAnswersCard
          journey={journey}
          offers={offers}
          isDisabled={isDisabled}
          pendingOfferId={pendingAction?.type === 'withdraw' ? pendingAction.offer.id : null}
          onWithdraw={(offer) => selectAction({ type: 'withdraw', journey, offer })}
        />
        <NotesCard notes={journey.notes} />
        <ButtonRow>
          {DESTRUCTIVE_ACTION_TYPES.filter((type) => isActionAllowed(type, journey.status)).map((type) => (
            <Button
              key={type}
              label={translate(`dispatch.${type}.action`)}
              variant="destructive"
              size="compact"
              flexGrow={1}
              isDisabled={isDisabled}
              isPending={pendingAction?.type === type}
              onPress={() => selectAction({ type, journey })}
            />
          ))}
        </ButtonRow>
        <Text selectable variant="small" color="secondaryText" align="center">
          {translate('dispatch.journey.id', { id: journey.id })}
        </Text>
      </ScrollContent>
      <JourneyFooter
        status={journey.status}
        wasOffered={offers.length > 0}
        hasOpenOffer={entry.openOfferCount > 0}
        failureText={pendingAction === null ? route.params.failureText : undefined}
        resultText={route.params.resultText}
        isDisabled={isDisabled}
        isAdvancing={pendingAction?.type === 'advance'}
        onOffer={() => navigation.navigate('OfferJourney', { journey })}
        onAssign={() => navigation.navigate('AssignJourney', { journey })}
        onAdvance={(stage) => selectAction({ type: 'advance', journey, stage })}
      />
      {selectedAction && (
        <ConfirmedActionSheet action={selectedAction} onConfirm={confirmAction} onClose={() => selectAction(null)} />
      )}
    </Screen>
  );
}

export function DispatchJourneyScreen(props: RootScreenProps<'DispatchJourney'>) {
  const result = useDispatchJourney(props.route.params.journeyId);
  if (result.data) return <JourneyDetail {...props} journey={result.data} />;

  return (
    <Screen title={translate('dispatch.journey.title')}>
      <JourneyFallback result={result} />
    </Screen>
  );
}
