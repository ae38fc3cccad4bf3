import type { WallTime } from '@landau/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import type { JourneyFormControl } from '@/utils/dispatch/journey-form';

import { Banner } from '../common/banner';
import { RadioGroup } from '../common/choice-row';
import { ErrorHint } from '../common/hint';
import { PastPickupQuestion } from './past-pickup-question';

const MODES = ['date', 'time'] as const;

interface PickupTimeFieldProps {
  control: JourneyFormControl;
  storedPickupTimeMs: number | undefined;
}

export function PickupTimeField({ control, storedPickupTimeMs }: PickupTimeFieldProps) {
  const { field, fieldState } = useController({ control, name: 'pickup_time' });
  const { value, onChange } = field;
  const error = fieldState.error?.message;
  const { DateTimeField } = useServices().views;
  const instants = useFormatter().calendar.findInstants(value);

  function changePart(mode: keyof WallTime, text: string): void {
    if (text !== value[mode]) onChange({ date: value.date, time: value.time, [mode]: text, instantMs: null });
  }

  return (
    <View style={styles.fields}>
      {MODES.map((mode) => (
        <DateTimeField
          key={mode}
          mode={mode}
          label={translate(`journeyForm.${mode}`)}
          value={value[mode]}
          hasError={error !== undefined}
          onChange={(text) => changePart(mode, text)}
        />
      ))}
      {instants.length > 1 && (
        <Banner tone="warning" icon="time" title={translate('journeyForm.timeRepeats')}>
          <RadioGroup
            label={translate('journeyForm.timeRepeats')}
            options={instants}
            selectedOption={value.instantMs}
            getOptionLabel={(instantMs) =>
              translate(`journeyForm.${instantMs === instants[0] ? 'first' : 'second'}Occurrence`)
            }
            onSelect={(instantMs) => onChange({ ...value, instantMs })}
          />
        </Banner>
      )}
      <PastPickupQuestion value={value} storedPickupTimeMs={storedPickupTimeMs} onChange={onChange} />
      <ErrorHint text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
