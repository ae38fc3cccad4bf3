import { groupByKey, isOfferOpen, type Journey, type Offer } from '@landau/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/context/formatter-context';
import { useDispatchTime } from '@/hooks/dispatch/use-dispatch-time';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import { isAcceptanceUndone } from '@/utils/dispatch/driver-documents';
import { nameCollator } from '@/utils/dispatch/driver-rows';
import { formatOfferAnswer } from '@/utils/text/dispatch';

import { Button } from '../common/button';
import { Card } from '../common/card';
import { DisclosureRow } from '../common/disclosure-row';
import { Icon } from '../common/icon';
import { Row, RowContent, WrappingRow } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { Text } from '../common/text';

const INITIAL_ROW_COUNT = 5;

const OUTCOME_ORDER = ['accepted', 'open', 'declined', 'closed'] as const;
type Outcome = (typeof OUTCOME_ORDER)[number];

const OUTCOME_ICONS = {
  accepted: { name: 'checkmark-circle', color: 'success' },
  open: { name: 'hourglass-outline', color: 'primary' },
  declined: { name: 'close-circle', color: 'error' },
  closed: { name: 'remove-circle-outline', color: 'secondaryText' },
} as const;

function getOutcome(offer: Offer, journey: Journey, nowMs: number): Outcome {
  if (isOfferOpen(offer, nowMs)) return 'open';
  if (offer.state === 'accepted' && !isAcceptanceUndone(offer, journey)) return 'accepted';
  return offer.state === 'declined' ? 'declined' : 'closed';
}

interface OfferAnswersCardProps {
  journey: Journey;
  offers: Offer[];
  isDisabled: boolean;
  /** The offer that is being withdrawn. */
  pendingOfferId: string | null;
  onWithdraw(offer: Offer): void;
}

export function OfferAnswersCard({ journey, offers, isDisabled, pendingOfferId, onWithdraw }: OfferAnswersCardProps) {
  const formatter = useFormatter();
  const nowMs = useDispatchTime();
  const getDriverName = useDriverNames();
  const [isExpanded, setIsExpanded] = useState(false);
  if (offers.length === 0) return null;

  const offersByName = [...offers].sort((first, second) =>
    nameCollator.compare(getDriverName(first.driver_id), getDriverName(second.driver_id)),
  );
  const offersByOutcome = groupByKey(offersByName, (offer) => getOutcome(offer, journey, nowMs));
  const sortedOffers = OUTCOME_ORDER.flatMap((outcome) => offersByOutcome.get(outcome) ?? []);
  const remainingOffers = sortedOffers.slice(INITIAL_ROW_COUNT);
  const countTexts = (['open', 'declined'] as const).flatMap((outcome) => {
    const offerCount = offersByOutcome.get(outcome)?.length;
    return offerCount ? translate(`dispatch.answers.counts.${outcome}`, { offerCount }) : [];
  });

  function renderOffer(offer: Offer) {
    const name = getDriverName(offer.driver_id);
    const answer = formatOfferAnswer(offer, journey, nowMs, formatter);
    const outcome = getOutcome(offer, journey, nowMs);
    return (
      <WrappingRow key={offer.id} style={styles.row}>
        <Row accessible aria-label={`${name}, ${answer}`} style={styles.answer}>
          <Icon {...OUTCOME_ICONS[outcome]} />
          <RowContent>
            <Text weight="medium">{name}</Text>
            <Text variant="small" color="secondaryText">
              {answer}
            </Text>
          </RowContent>
        </Row>
        {outcome === 'open' && (
          <Button
            label={translate('dispatch.withdraw.action')}
            accessibilityLabel={translate('dispatch.withdraw.actionLabel', { name })}
            variant="subtle"
            size="compact"
            isDisabled={isDisabled}
            isPending={offer.id === pendingOfferId}
            onPress={() => onWithdraw(offer)}
          />
        )}
      </WrappingRow>
    );
  }

  return (
    <Card>
      <SectionHeading title={translate('dispatch.journey.offers')} detail={countTexts.join(' · ')} />
      {sortedOffers.slice(0, INITIAL_ROW_COUNT).map(renderOffer)}
      {remainingOffers.length > 0 && (
        <DisclosureRow
          label={translate('dispatch.answers.remaining', { count: remainingOffers.length })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded && remainingOffers.map(renderOffer)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
