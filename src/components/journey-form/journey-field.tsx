import { JOURNEY_TYPES, type Journey } from '@landau/domain';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';
import type { JourneyFormControl, JourneyFormField } from '@/utils/dispatch/journey-form';

import { ErrorHint } from '../common/hint';
import { LabelledControl } from '../common/labelled-control';
import { SegmentedControl } from '../common/segmented-control';
import { TextField } from '../common/text-field';
import { AddressField } from './address-field';
import { DistanceQuestion } from './distance-question';
import { DurationHint, PassengerNameHint } from './field-hints';
import { PickupTimeField } from './pickup-time-field';

const INPUT_PROPS = {
  duration_minutes: { keyboardType: 'number-pad' },
  flight_number: { autoCapitalize: 'characters', placeholder: translate('journeyForm.placeholders.flight_number') },
  passenger_name: { autoCapitalize: 'words' },
  sign_name: { autoCapitalize: 'words', placeholder: translate('journeyForm.placeholders.sign_name') },
  passenger_phone: { keyboardType: 'phone-pad' },
  passengers: { keyboardType: 'number-pad' },
  fare_minor: { keyboardType: 'decimal-pad' },
  // iOS reveals the caret in the innermost scroll view, so a field that scrolls would stay under the keyboard.
  notes: {
    multiline: true,
    scrollEnabled: false,
    autoCorrect: true,
    placeholder: translate('journeyForm.placeholders.notes'),
  },
} satisfies Partial<Record<JourneyFormField, TextInputProps>>;

interface FieldProps {
  control: JourneyFormControl;
  label: string;
  original: Journey | null;
  isEditable: boolean;
  /** Scrolls the field to the top, so that the keyboard does not cover what appears under it. */
  scrollIntoView(): void;
}

function TextControl({ control, name, label, isEditable }: FieldProps & { name: keyof typeof INPUT_PROPS }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <TextField
        // Autofill would offer the owner's own name and number.
        autoComplete="off"
        autoCorrect={false}
        {...INPUT_PROPS[name]}
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        editable={isEditable}
        onChangeText={field.onChange}
      />
      {name === 'duration_minutes' && <DurationHint control={control} />}
      {name === 'passenger_name' && <PassengerNameHint control={control} />}
    </>
  );
}

function JourneyTypeControl({ control, label }: FieldProps) {
  const { field } = useController({ control, name: 'journey_type', rules: { deps: 'dest_address' } });
  return (
    <SegmentedControl
      label={label}
      segmentRole="radio"
      segments={JOURNEY_TYPES.map((value) => ({ value, label: translate(`journeyForm.types.${value}`) }))}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}

function VehicleClassControl({ control, label }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'vehicle_class' });
  // A journey keeps a class that the operator has since removed.
  const vehicleClasses = [...new Set([...useOperator().vehicle_classes, field.value])];

  return (
    <LabelledControl label={label}>
      <SegmentedControl
        label={label}
        segmentRole="radio"
        segments={vehicleClasses.map((value) => ({ value, label: value }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
      <ErrorHint text={fieldState.error?.message} />
    </LabelledControl>
  );
}

export function JourneyField({ name, ...props }: FieldProps & { name: JourneyFormField }) {
  switch (name) {
    case 'journey_type':
      return <JourneyTypeControl {...props} />;
    case 'pickup_time':
      return <PickupTimeField control={props.control} storedPickupTimeMs={props.original?.pickup_time} />;
    case 'pickup_address':
      return <AddressField {...props} endpoint="pickup" onFocus={props.scrollIntoView} />;
    case 'dest_address':
      return <AddressField {...props} endpoint="dest" onFocus={props.scrollIntoView} />;
    case 'confirmed_distance_km':
      return <DistanceQuestion control={props.control} />;
    case 'vehicle_class':
      return <VehicleClassControl {...props} />;
    default:
      return <TextControl {...props} name={name} />;
  }
}
