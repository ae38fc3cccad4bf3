import type { Endpoint, Journey, JourneyFields } from '@landau/domain';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';
import {
  formatRetainedCoordinates,
  type JourneyFormField,
  type JourneyFormValues,
} from '@/utils/dispatch/journey-form';

import { ErrorHint } from '../common/hint';
import { SegmentedControl } from '../common/segmented-control';
import { TextField } from '../common/text-field';
import { LabelledControl } from '../common/labelled-control';
import { PickupTimeField } from './pickup-time-field';

type TextFieldName = Exclude<JourneyFormField, 'pickup_time' | 'vehicle_class'>;

const COORDINATES_PROPS: TextInputProps = {
  keyboardType: 'numbers-and-punctuation',
  placeholder: translate('dispatch.form.coordinatesPlaceholder'),
};

const INPUT_PROPS: Record<TextFieldName, TextInputProps> = {
  pickup_address: { autoCapitalize: 'words' },
  pickup_coordinates: COORDINATES_PROPS,
  dest_address: { autoCapitalize: 'words' },
  dest_coordinates: COORDINATES_PROPS,
  duration_minutes: { keyboardType: 'number-pad' },
  passenger_name: { autoCapitalize: 'words' },
  passenger_phone: { keyboardType: 'phone-pad' },
  passengers: { keyboardType: 'number-pad' },
  fare_minor: { keyboardType: 'decimal-pad' },
  // iOS reveals the caret in the innermost scroll view, so a field that scrolls would stay under the keyboard.
  notes: {
    multiline: true,
    scrollEnabled: false,
    autoCorrect: true,
    placeholder: translate('dispatch.form.notesPlaceholder'),
  },
};

interface FieldProps {
  control: Control<JourneyFormValues, unknown, JourneyFields>;
  label: string;
  original: Journey | null;
  isEditable: boolean;
}

function TextControl(props: FieldProps & { name: TextFieldName; untouchedText?: string }) {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      // Autofill would offer the owner's own name, number and address.
      autoComplete="off"
      autoCorrect={false}
      {...INPUT_PROPS[props.name]}
      label={props.label}
      value={field.value ?? props.untouchedText}
      error={fieldState.error?.message}
      editable={props.isEditable}
      onChangeText={field.onChange}
    />
  );
}

function CoordinatesControl({ endpoint, ...props }: FieldProps & { endpoint: Endpoint }) {
  const address = useWatch({ control: props.control, name: `${endpoint}_address` });
  const untouchedText = formatRetainedCoordinates(props.original, endpoint, address);
  return <TextControl {...props} name={`${endpoint}_coordinates`} untouchedText={untouchedText} />;
}

function PickupTimeControl({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'pickup_time' });
  return <PickupTimeField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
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
    case 'pickup_time':
      return <PickupTimeControl {...props} />;
    case 'pickup_coordinates':
      return <CoordinatesControl {...props} endpoint="pickup" />;
    case 'dest_coordinates':
      return <CoordinatesControl {...props} endpoint="dest" />;
    case 'vehicle_class':
      return <VehicleClassControl {...props} />;
    default:
      return <TextControl {...props} name={name} />;
  }
}
