import { getOfferExpiry, MINUTE_MS } from '@landau/domain';

import { useFormatter } from '@/context/formatter-context';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatDuration } from '@/utils/text/duration';

import { OptionPicker } from '../common/option-picker';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';

/** Includes both results of `getDefaultOfferLifetime`. */
const PRESET_MINUTES = ['10', '30', '120', '720'];

interface OfferLifetimeFieldProps {
  pickupTimeMs: number;
  lifetimeMs: number;
  onChange(lifetimeMs: number): void;
}

export function OfferLifetimeField({ pickupTimeMs, lifetimeMs, onChange }: OfferLifetimeFieldProps) {
  const { formatTimePhrase } = useFormatter();
  const timePhrase = useClockValue((nowMs) => formatTimePhrase(getOfferExpiry(pickupTimeMs, nowMs, lifetimeMs)));
  const label = translate('dispatch.offer.lifetime');
  const lifetimeMinutes = lifetimeMs / MINUTE_MS;

  return (
    <Row>
      <RowContent accessible>
        <Text variant="small">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {translate('dispatch.offer.expiry', { timePhrase })}
        </Text>
      </RowContent>
      <OptionPicker
        label={label}
        accessibilityLabel={`${label}: ${formatDuration(lifetimeMinutes)}`}
        icon="chevron-down"
        options={PRESET_MINUTES}
        selectedOption={String(lifetimeMinutes)}
        getOptionLabel={(minutes) => formatDuration(Number(minutes))}
        onSelect={(minutes) => onChange(Number(minutes) * MINUTE_MS)}
      />
    </Row>
  );
}
