import { memo } from 'react';

import { useFormatter } from '@/context/formatter-context';
import { translate } from '@/locales/translate';
import type { DispatchEntry } from '@/utils/dispatch/dispatch-entries';
import type { DispatchRow } from '@/utils/dispatch/dispatch-rows';
import { formatDispatchStatus } from '@/utils/text/dispatch';

import type { HintProps } from '../common/hint';
import { SectionHeading } from '../common/section-heading';
import { getStatusLabel, JourneyCard, type StatusLabel } from '../jobs/journey-card';
import { listAlertHints } from './alert-hints';

export function DispatchHeading({ row }: { row: Extract<DispatchRow, { type: 'heading' }> }) {
  const { formatDay } = useFormatter();

  return (
    <SectionHeading
      title={translate(`dispatch.list.sections.${row.section}`, { day: formatDay(row.pickupTimeMs) })}
      // History is paged, so its last day can be incomplete.
      detail={row.section === 'history' ? undefined : translate('dispatch.list.journeyCount', { count: row.rowCount })}
    />
  );
}

interface DispatchJourneyRowProps {
  entry: DispatchEntry;
  hasDayHeading: boolean;
  getDriverName(driverId: string): string;
  onOpenJourney(journeyId: string): void;
}

function getEntryStatus({ journey, openOfferCount }: DispatchEntry): StatusLabel {
  if (!journey) return { text: translate('dispatch.list.notAcknowledged'), color: 'warning' };
  return { ...getStatusLabel(journey.status), text: formatDispatchStatus(journey.status, openOfferCount) };
}

function getDriverHint({ entry, getDriverName }: DispatchJourneyRowProps): HintProps | undefined {
  const { journey, openOfferCount } = entry;
  if (journey?.driver_id) return { icon: 'car-sport-outline', text: getDriverName(journey.driver_id) };
  if (openOfferCount === 0) return undefined;
  return { icon: 'hourglass-outline', text: translate('dispatch.list.pendingOffers', { count: openOfferCount }) };
}

export const DispatchJourneyRow = memo(function DispatchJourneyRow(props: DispatchJourneyRowProps) {
  const { entry, hasDayHeading, getDriverName, onOpenJourney } = props;

  return (
    <JourneyCard
      summary={entry.summary}
      title={entry.journey?.passenger_name}
      titleHint={getDriverHint(props)}
      status={getEntryStatus(entry)}
      hints={listAlertHints(entry, getDriverName)}
      hasDayHeading={hasDayHeading}
      onPress={() => onOpenJourney(entry.journeyId)}
    />
  );
});
