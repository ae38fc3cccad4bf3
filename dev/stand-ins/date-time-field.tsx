import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';

import { TextField } from '@/components/common/text-field';
import type { DateTimeFieldProps } from '@/services/native-views';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Like a picker, it yields only real dates and times: any other text counts as an empty field. */
export function DateTimeTextField({ mode, label, value, onChange }: DateTimeFieldProps) {
  const [text, setText] = useState(value);
  const format = FORMATS[mode];

  function handleTextChange(newText: string): void {
    setText(newText);
    onChange(newText.length === format.length && isMatch(newText, format) ? newText : '');
  }

  return (
    <TextField label={label} value={value || text} placeholder={format.toUpperCase()} onChangeText={handleTextChange} />
  );
}
