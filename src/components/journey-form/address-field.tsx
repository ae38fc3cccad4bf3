import type { Coordinates, Endpoint, SavedAddress } from '@landau/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { translate } from '@/locales/translate';
import { createAddressInput, getInputCoordinates } from '@/utils/dispatch/address-input';
import type { JourneyFormControl } from '@/utils/dispatch/journey-form';

import { DOUBLE_TAP_GUARD_MS, TapGuard } from '../common/tap-guard';
import { TextField } from '../common/text-field';
import { AddressSuggestions } from './address-suggestions';
import { PositionLine } from './position-line';

interface AddressFieldProps {
  control: JourneyFormControl;
  endpoint: Endpoint;
  label: string;
  isEditable: boolean;
  onFocus(): void;
}

/** An address, with its suggestions and its map position. */
export function AddressField({ control, endpoint, label, isEditable, onFocus }: AddressFieldProps) {
  const rules = { deps: 'confirmed_distance_km' } as const;
  const { field, fieldState } = useController({ control, name: `${endpoint}_address`, rules });
  const isOptional = useWatch({ control, name: 'journey_type' }) === 'hourly' && endpoint === 'dest';
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { text, position } = field.value;
  const coordinates = getInputCoordinates(field.value);

  function setCoordinates(newCoordinates: Coordinates | null): void {
    setIsSuggesting(false);
    field.onChange(createAddressInput(text, newCoordinates));
  }

  function changeText(newText: string): void {
    setIsSuggesting(true);
    field.onChange({ text: newText, position });
  }

  function selectSuggestion({ address, lat, lng }: SavedAddress): void {
    setIsSuggesting(false);
    const hasPosition = lat !== null && lng !== null;
    field.onChange(hasPosition ? createAddressInput(address, { lat, lng }) : { text: address, position });
  }

  /** A position that was set before any address belongs to the first address that is entered. */
  function bindPosition(): void {
    if (position?.address === '') field.onChange(createAddressInput(text, coordinates));
  }

  return (
    <View style={styles.field}>
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        label={label}
        placeholder={isOptional ? translate('journeyForm.placeholders.dest_address') : undefined}
        value={text}
        error={fieldState.error?.message}
        editable={isEditable}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={bindPosition}
      />
      <AddressSuggestions searchText={isSuggesting ? text : ''} onSelect={selectSuggestion} />
      {/* Clear moves to where the chosen suggestion was. */}
      <TapGuard durationMs={DOUBLE_TAP_GUARD_MS} contentKey={String(isSuggesting)}>
        <PositionLine
          endpoint={endpoint}
          coordinates={coordinates}
          clearedCoordinates={position && !coordinates ? position.coordinates : null}
          onChange={setCoordinates}
        />
      </TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
