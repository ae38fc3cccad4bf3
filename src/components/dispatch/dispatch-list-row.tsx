import { memo } from 'react';

import { translate } from '@/locales/translate';
import type { DispatchRow, JourneyRow } from '@/utils/dispatch/dispatch-rows';

import type { HintProps } from '../common/hint';
import { SectionHeading } from '../common/section-heading';
import { getStatusLabel, JourneyCard } from '../jobs/journey-card';
import { getNoticeHint, listAlertHints } from './alert-hints';

interface DispatchListRowProps {
  row: DispatchRow;
  getDriverName(driverId: string): string;
  onOpenJourney(journeyId: string): void;
}

function listJourneyHints(row: JourneyRow, getDriverName: DispatchListRowProps['getDriverName']): HintProps[] {
  const hints = listAlertHints(row.alerts, row.notices, getDriverName);
  if (row.journey.driver_id !== null) {
    hints.unshift({ icon: 'person', color: 'text', text: getDriverName(row.journey.driver_id) });
  } else if (row.openOfferCount > 0) {
    hints.unshift({
      icon: 'hourglass-outline',
      text: translate('dispatch.list.pendingOffers', { count: row.openOfferCount }),
    });
  }
  return hints;
}

export const DispatchListRow = memo(function DispatchListRow({
  row,
  getDriverName,
  onOpenJourney,
}: DispatchListRowProps) {
  switch (row.type) {
    case 'heading':
      return (
        <SectionHeading
          title={translate(`dispatch.list.sections.${row.section}`)}
          // History is paged, so its total is unknown.
          detail={
            row.section === 'history' ? undefined : translate('dispatch.list.journeyCount', { count: row.rowCount })
          }
        />
      );
    case 'notice':
      return (
        <JourneyCard
          summary={row.notice.journey_summary}
          status={{ text: translate('dispatch.list.notAcknowledged'), color: 'warning' }}
          hints={[getNoticeHint(row.notice, getDriverName)]}
          onPress={() => onOpenJourney(row.notice.journey_id)}
        />
      );
    case 'journey':
      return (
        <JourneyCard
          summary={row.journey}
          status={getStatusLabel(row.journey.status)}
          hints={listJourneyHints(row, getDriverName)}
          onPress={() => onOpenJourney(row.journey.id)}
        />
      );
  }
});
