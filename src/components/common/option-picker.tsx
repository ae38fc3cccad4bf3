import { useState } from 'react';

import { translate } from '@/locales/translate';

import { Button } from './button';
import { RadioGroup } from './choice-row';
import type { IconName } from './icon';
import { Sheet } from './sheet';

interface OptionPickerProps<Value> {
  /** The title of the sheet. */
  label: string;
  /** The label of the button for screen readers. */
  accessibilityLabel: string;
  icon: IconName;
  options: readonly Value[];
  selectedOption: Value;
  getOptionLabel(option: Value): string;
  onSelect(option: Value): void;
}

/** A compact button that shows the selected option and opens the others in a sheet. */
export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>) {
  const { accessibilityLabel, icon, onSelect, ...groupProps } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Button
        label={props.getOptionLabel(props.selectedOption)}
        accessibilityLabel={accessibilityLabel}
        icon={icon}
        variant="subtle"
        size="compact"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={props.label} onClose={closeSheet}>
        <RadioGroup
          {...groupProps}
          onSelect={(option) => {
            onSelect(option);
            closeSheet();
          }}
        />
        <Button label={translate('common.close')} variant="outline" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
