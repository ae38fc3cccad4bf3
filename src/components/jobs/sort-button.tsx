import { useState } from 'react';

import { translate } from '@/locales/translate';
import type { JobSortField } from '@/utils/job-sorting';

import { Button } from '../common/button';
import { RadioGroup } from '../common/choice-row';
import { Sheet } from '../common/sheet';

function getOptionLabel(sortField: JobSortField): string {
  return translate(`jobs.sort.${sortField}`);
}

interface SortButtonProps {
  options: JobSortField[];
  sortField: JobSortField;
  onSelect(sortField: JobSortField): void;
}

export function SortButton({ options, sortField, onSelect }: SortButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Button
        label={getOptionLabel(sortField)}
        accessibilityLabel={translate('jobs.sort.button', { option: getOptionLabel(sortField) })}
        icon="swap-vertical"
        variant="subtle"
        size="compact"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={translate('jobs.sort.title')} onClose={closeSheet}>
        <RadioGroup
          label={translate('jobs.sort.title')}
          options={options}
          selectedOption={sortField}
          getOptionLabel={getOptionLabel}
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
