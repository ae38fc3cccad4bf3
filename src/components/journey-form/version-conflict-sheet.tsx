import { listFieldChanges } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useJourneyActivity } from '@/hooks/dispatch/use-dispatch-journey';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { JourneyWithContact } from '@/utils/dispatch/journey-form';
import { formatDispatchStatus } from '@/utils/text/dispatch';
import { describeChanges } from '@/utils/text/notice';

import { LabelledValue } from '../common/labelled-value';
import { RequestSheet } from '../dispatch/request-sheet';

interface VersionConflictSheetProps {
  original: JourneyWithContact;
  current: JourneyWithContact;
  onConfirm(version: number): void;
  onClose(): void;
}

/** Shows what has changed since the form opened, before the owner's edit is applied on top. */
export function VersionConflictSheet({ original, current, onConfirm, onClose }: VersionConflictSheetProps) {
  const getDriverName = useDriverNames();
  const statusText = formatDispatchStatus(current.status, useJourneyActivity(current).entry.openOfferCount);
  const changes = describeChanges(listFieldChanges(original, current), current.currency, useFormatter());

  return (
    <RequestSheet
      title={translate('journeyForm.changed.title')}
      description={translate('journeyForm.changed.help')}
      confirmLabel={translate('journeyForm.changed.confirm')}
      onConfirm={() => onConfirm(current.version)}
      onClose={onClose}
    >
      <LabelledValue label={translate('journeyForm.changed.status')} value={statusText} />
      {current.driver_id !== null && (
        <LabelledValue label={translate('journeyForm.changed.driver')} value={getDriverName(current.driver_id)} />
      )}
      {changes.map(({ label, values }) => (
        <LabelledValue
          key={label}
          label={label}
          value={values ? translate('journeyForm.changed.values', values) : translate('journeyForm.changed.noValues')}
        />
      ))}
      {current.passenger_phone !== original.passenger_phone && (
        <LabelledValue label={translate('journeyForm.labels.passenger_phone')} value={current.passenger_phone} />
      )}
    </RequestSheet>
  );
}
