import { translate } from '@/locales/translate';
import type { JobSortField } from '@/utils/job-sorting';

import { OptionPicker } from '../common/option-picker';

function getOptionLabel(sortField: JobSortField): string {
  return translate(`jobs.sort.${sortField}`);
}

interface SortButtonProps {
  options: JobSortField[];
  sortField: JobSortField;
  onSelect(sortField: JobSortField): void;
}

export function SortButton({ options, sortField, onSelect }: SortButtonProps) {
  return (
    <OptionPicker
      label={translate('jobs.sort.title')}
      accessibilityLabel={translate('jobs.sort.button', { option: getOptionLabel(sortField) })}
      icon="swap-vertical"
      options={options}
      selectedOption={sortField}
      getOptionLabel={getOptionLabel}
      onSelect={onSelect}
    />
  );
}
