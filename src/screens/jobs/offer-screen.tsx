import type { Offer } from '@landau/domain';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { EmptyState, LoadingState } from '@/components/common/empty-state';
import { DisabledReason } from '@/components/common/hint';
import { WrappingRow } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { ScreenFooter, ScrollContent } from '@/components/common/screen-frame';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { DeclineForm } from '@/components/jobs/decline-form';
import { NotesCard } from '@/components/jobs/notes-card';
import { OfferCountdown } from '@/components/jobs/offer-countdown';
import { OfferStatusBanner } from '@/components/jobs/offer-status-banner';
import { OfferTimeline } from '@/components/jobs/offer-timeline';
import { RouteCard } from '@/components/jobs/route-card';
import { useFormatter } from '@/context/formatter-context';
import { useOffer } from '@/hooks/jobs/use-offer';
import { useAnswerOutcomeListener } from '@/hooks/jobs/use-offer-answers';
import { useOfferDecision } from '@/hooks/jobs/use-offer-decision';
import { translate } from '@/locales/translate';
import { getJobsListParams, type RootScreenProps } from '@/navigation/routes';

type Navigation = RootScreenProps<'Offer'>['navigation'];

function OfferDetail({ offer, navigation }: { offer: Offer; navigation: Navigation }) {
  const { formatMoney, formatDateTime } = useFormatter();
  const decision = useOfferDecision(offer);
  const { summary, status, isOpen, isOffline, conflicts, closeSheet } = decision;
  const isUndecided = status.type !== 'accepted' && status.type !== 'unavailable';
  const offlineReason = isOpen && isOffline ? translate('jobs.offer.offline') : null;

  return (
    <>
      <ScrollContent>
        <WrappingRow>
          <View accessible style={{ flexShrink: 1 }}>
            <Text variant="display">{formatMoney(summary.fare_minor, summary.currency)}</Text>
            <Text variant="heading" weight="medium">
              {formatDateTime(summary.pickup_time)}
            </Text>
          </View>
          {isUndecided && <OfferCountdown offer={offer} />}
        </WrappingRow>
        <RouteCard summary={summary} />
        <NotesCard notes={summary.notes} />
        {isUndecided && (
          <Card>
            <OfferTimeline summary={summary} schedule={decision.schedule} conflicts={conflicts} />
          </Card>
        )}
      </ScrollContent>

      <ScreenFooter>
        <OfferStatusBanner
          offer={offer}
          status={status}
          onOpenOffer={(offerId) => navigation.replace('Offer', { offerId })}
          onOpenJourney={(journeyId) => navigation.replace('Journey', { journeyId })}
        />
        <DisabledReason text={offlineReason} />
        <ButtonRow>
          <Button
            label={translate('jobs.offer.decline')}
            variant="outline"
            flexGrow={1}
            isDisabled={!isOpen || isOffline}
            isPending={decision.pendingAction === 'decline'}
            onPress={decision.requestDecline}
          />
          <Button
            label={translate('jobs.offer.accept')}
            flexGrow={3}
            isDisabled={!isOpen || isOffline}
            isPending={decision.pendingAction === 'accept'}
            onPress={decision.requestAccept}
          />
        </ButtonRow>
      </ScreenFooter>

      <Sheet
        isOpen={decision.activeSheet === 'decline'}
        title={translate('jobs.decline.title')}
        description={translate('jobs.decline.help')}
        onClose={closeSheet}
      >
        <DeclineForm onDecline={decision.confirmDecline} onCancel={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={decision.activeSheet === 'conflict'}
        title={translate(conflicts.length > 1 ? 'jobs.schedule.confirmTitleMany' : 'jobs.schedule.confirmTitle')}
        description={translate('jobs.schedule.confirmHelp')}
        onClose={closeSheet}
      >
        {/* The server can report a conflict before the listener has delivered that journey. */}
        {conflicts.length > 0 ? (
          <OfferTimeline summary={summary} schedule={conflicts} conflicts={conflicts} />
        ) : (
          <LoadingState hasFailed={false} />
        )}
        <DisabledReason text={offlineReason} />
        {/* "Go back" is last, so the second half of a double tap on Accept lands on it. */}
        <Button
          label={translate('jobs.schedule.acceptAnyway')}
          isDisabled={isOffline || conflicts.length === 0}
          onPress={decision.confirmAccept}
        />
        <Button label={translate('jobs.schedule.goBack')} variant="outline" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

export function OfferScreen({ navigation, route }: RootScreenProps<'Offer'>) {
  const { offerId } = route.params;
  const { data: offer, error } = useOffer(offerId);

  useAnswerOutcomeListener((answeredOfferId, outcome) => {
    if (answeredOfferId !== offerId || !navigation.isFocused()) return;
    if (outcome.type === 'accepted') navigation.popTo('Tabs', getJobsListParams('Assigned'));
    if (outcome.type === 'declined') navigation.goBack();
  });

  return (
    <Screen title={translate('jobs.offer.title')}>
      {offer ? (
        <OfferDetail offer={offer} navigation={navigation} />
      ) : (
        <ScrollContent>
          {offer === null ? (
            <EmptyState
              icon="file-tray-outline"
              title={translate('jobs.offer.unavailable')}
              body={translate('jobs.offer.unavailableReasons.withdrawn')}
            />
          ) : (
            <LoadingState hasFailed={error !== undefined} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
