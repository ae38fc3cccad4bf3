import { addCalendarDays } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { parsePickupTime, type PickupTimeInput } from '@/utils/dispatch/pickup-time-input';
import { formatApproximateDuration } from '@/utils/text/duration';

import { Banner } from '../common/banner';
import { Button, ButtonRow } from '../common/button';

interface PastPickupQuestionProps {
  value: PickupTimeInput;
  storedPickupTimeMs: number | undefined;
  onChange(value: PickupTimeInput): void;
}

/** Asks whether a pickup time that has passed was meant for the next day. It renders nothing for any other time. */
export function PastPickupQuestion({ value, storedPickupTimeMs, onChange }: PastPickupQuestionProps) {
  const { calendar, today, formatTimeAndDay } = useFormatter();
  const elapsedText = useClockValue((nowMs) => {
    const { timeMs, error } = parsePickupTime(value, { calendar, nowMs, storedPickupTimeMs });
    if (error !== 'pastUnconfirmed' || timeMs === undefined) return null;
    const duration = formatApproximateDuration(nowMs - timeMs);
    return translate('journeyForm.pastPickup.elapsed', { time: formatTimeAndDay(timeMs), duration });
  });
  useAnnouncement(elapsedText);

  if (elapsedText === null) return null;
  const day = value.date === today ? 'today' : 'yesterday';
  return (
    <Banner tone="warning" icon="time" title={translate(`journeyForm.pastPickup.${day}.title`)} body={elapsedText}>
      <ButtonRow>
        <Button
          label={translate(`journeyForm.pastPickup.${day}.keep`)}
          variant="outline"
          size="compact"
          flexGrow={1}
          onPress={() => onChange({ ...value, isPastConfirmed: true })}
        />
        <Button
          label={translate(`journeyForm.pastPickup.${day}.move`)}
          size="compact"
          flexGrow={1}
          onPress={() => onChange({ date: addCalendarDays(value.date, 1), time: value.time, instantMs: null })}
        />
      </ButtonRow>
    </Banner>
  );
}
