import { isOfferOpen, type Offer } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useDispatchTime } from '@/hooks/dispatch/use-dispatch-time';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import { formatOfferAnswer } from '@/utils/text/dispatch';

import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { Row, RowContent } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { Text } from '../common/text';

function AnswerIcon({ offer, nowMs }: { offer: Offer; nowMs: number }) {
  if (isOfferOpen(offer, nowMs)) return <Icon name="hourglass-outline" color="primary" />;
  if (offer.state === 'accepted') return <Icon name="checkmark-circle" color="success" />;
  if (offer.state === 'declined') return <Icon name="close-circle" color="error" />;
  return <Icon name="remove-circle-outline" color="secondaryText" />;
}

export function OfferAnswersCard({ offers }: { offers: Offer[] }) {
  const formatter = useFormatter();
  const nowMs = useDispatchTime();
  const getDriverName = useDriverNames();
  if (offers.length === 0) return null;

  return (
    <Card>
      <SectionHeading title={translate('dispatch.journey.offers')} />
      {offers.map((offer) => {
        const driverName = getDriverName(offer.driver_id);
        const answer = formatOfferAnswer(offer, nowMs, formatter);
        return (
          <Row key={offer.id} accessible aria-label={`${driverName}, ${answer}`}>
            <AnswerIcon offer={offer} nowMs={nowMs} />
            <RowContent>
              <Text weight="medium">{driverName}</Text>
              <Text variant="small" color="secondaryText">
                {answer}
              </Text>
            </RowContent>
          </Row>
        );
      })}
    </Card>
  );
}
