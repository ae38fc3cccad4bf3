import { getOfferExpiry, MINUTE_MS } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatDuration } from '@/utils/text/duration';

import { Hint } from '../common/hint';
import { SegmentedControl } from '../common/segmented-control';
import { LabelledControl } from '../common/labelled-control';

/** Includes both results of `getDefaultOfferLifetime`. */
const PRESET_MINUTES = [10, 30, 120, 720];

interface OfferLifetimeFieldProps {
  pickupTimeMs: number;
  lifetimeMs: number;
  onChange(lifetimeMs: number): void;
}

export function OfferLifetimeField({ pickupTimeMs, lifetimeMs, onChange }: OfferLifetimeFieldProps) {
  const { formatTimePhrase } = useFormatter();
  const timePhrase = useClockValue((nowMs) => formatTimePhrase(getOfferExpiry(pickupTimeMs, nowMs, lifetimeMs)));
  const label = translate('dispatch.offer.lifetime');

  return (
    <LabelledControl label={label}>
      <SegmentedControl
        label={label}
        segmentRole="radio"
        segments={PRESET_MINUTES.map((minutes) => ({ value: minutes * MINUTE_MS, label: formatDuration(minutes) }))}
        selectedValue={lifetimeMs}
        onSelect={onChange}
      />
      <Hint icon="time-outline" text={translate('dispatch.offer.expiry', { timePhrase })} />
    </LabelledControl>
  );
}
