import type { WallTime } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import type { PickupTimeInput } from '@/utils/dispatch/field-schemas';

import { Banner } from '../common/banner';
import { RadioGroup } from '../common/choice-row';
import { ErrorHint } from '../common/hint';

const MODES = ['date', 'time'] as const;

interface PickupTimeFieldProps {
  value: PickupTimeInput;
  error: string | undefined;
  onChange(value: PickupTimeInput): void;
}

export function PickupTimeField({ value, error, onChange }: PickupTimeFieldProps) {
  const { DateTimeField } = useServices().views;
  const instants = useFormatter().calendar.findInstants(value);

  function changePart(mode: keyof WallTime, text: string): void {
    if (text !== value[mode]) onChange({ ...value, [mode]: text, instantMs: null });
  }

  return (
    <View style={styles.fields}>
      {MODES.map((mode) => (
        <DateTimeField
          key={mode}
          mode={mode}
          label={translate(`dispatch.form.${mode}`)}
          value={value[mode]}
          hasError={error !== undefined}
          onChange={(text) => changePart(mode, text)}
        />
      ))}
      {instants.length > 1 && (
        <Banner tone="warning" icon="time" title={translate('dispatch.form.timeRepeats')}>
          <RadioGroup
            label={translate('dispatch.form.timeRepeats')}
            options={instants}
            selectedOption={value.instantMs}
            getOptionLabel={(instantMs) =>
              translate(`dispatch.form.${instantMs === instants[0] ? 'first' : 'second'}Occurrence`)
            }
            onSelect={(instantMs) => onChange({ ...value, instantMs })}
          />
        </Banner>
      )}
      <ErrorHint text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
