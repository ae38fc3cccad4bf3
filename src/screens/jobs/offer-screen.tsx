import type { Offer } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { EmptyState, LoadingState } from '@/components/common/empty-state';
import { WrappingRow } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { ChangeList } from '@/components/jobs/change-list';
import { NotesCard } from '@/components/jobs/notes-card';
import { RouteCard } from '@/components/jobs/route-card';
import { ConflictSheet } from '@/components/offers/conflict-sheet';
import { DeclineForm } from '@/components/offers/decline-form';
import { OfferCountdown } from '@/components/offers/offer-countdown';
import { OfferFooter } from '@/components/offers/offer-footer';
import { ScheduleCard } from '@/components/offers/schedule-card';
import { useFormatter } from '@/context/formatter-context';
import { useRouteLink } from '@/hooks/jobs/use-route-link';
import { useOffer } from '@/hooks/offers/use-offer';
import { useOfferDecision } from '@/hooks/offers/use-offer-decision';
import { useOfferExit } from '@/hooks/offers/use-offer-exit';
import { useClockValue } from '@/hooks/use-clock-value';
import { useSubjectsInView } from '@/hooks/use-toast';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

function OfferDetail({ offer }: { offer: Offer }) {
  const { formatMoney, formatDateTime } = useFormatter();
  const decision = useOfferDecision(offer);
  const { summary, status, activeSheet, closeSheet } = decision;
  const isUndecided = status.type !== 'accepted' && status.type !== 'unavailable';
  const hasPickupPassed = useClockValue((nowMs) => summary.pickup_time < nowMs);
  useSubjectsInView((subject) => subject === `answer/${offer.journey_id}` || subject === `offer/${offer.journey_id}`);

  return (
    <>
      <ScrollContent>
        <WrappingRow>
          <View accessible style={styles.terms}>
            <Text variant="display">{formatMoney(summary.fare_minor, summary.currency)}</Text>
            <Text variant="heading" weight="medium">
              {formatDateTime(summary.pickup_time)}
            </Text>
          </View>
          {isUndecided && <OfferCountdown offer={offer} />}
        </WrappingRow>
        {isUndecided && hasPickupPassed && (
          <Banner tone="warning" icon="alarm" title={translate('offers.pickupPassed')} />
        )}
        {isUndecided && offer.changes.length > 0 && (
          <Banner tone="warning" icon="create" title={translate('offers.changed')}>
            <ChangeList changes={offer.changes} currency={summary.currency} />
          </Banner>
        )}
        <RouteCard summary={summary} />
        {isUndecided && <ScheduleCard decision={decision} />}
        <NotesCard notes={summary.notes} />
      </ScrollContent>
      <OfferFooter offer={offer} decision={decision} />

      <Sheet
        isOpen={activeSheet === 'decline'}
        title={translate('offers.declineForm.title')}
        description={translate('offers.declineForm.help')}
        onClose={closeSheet}
      >
        <DeclineForm
          initialReason={decision.answer?.decline_reason ?? null}
          onDecline={decision.confirmDecline}
          onCancel={closeSheet}
        />
      </Sheet>
      {activeSheet === 'conflict' && <ConflictSheet decision={decision} />}
    </>
  );
}

export function OfferScreen({ route }: RootScreenProps<'Offer'>) {
  const { offerId } = route.params;
  const { data: offer, error } = useOffer(offerId);
  const { openJourneyRoute } = useRouteLink();
  useOfferExit(offerId);

  const routeButton = offer && offer.journey_summary.dest_address !== '' && (
    <Button
      label={translate('offers.viewRoute')}
      icon="map-outline"
      variant="soft"
      size="compact"
      isCollapsible
      onPress={() => openJourneyRoute(offer.journey_summary)}
    />
  );
  return (
    <Screen title={translate('offers.title')} headerAction={routeButton}>
      {offer ? (
        <OfferDetail offer={offer} />
      ) : (
        <ScrollContent>
          {offer === null ? (
            <EmptyState
              icon="file-tray-outline"
              title={translate('offers.results.unavailable')}
              body={translate('offers.missingHelp')}
            />
          ) : (
            <LoadingState hasFailed={error !== undefined} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { flexShrink: 1 },
});
