import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { LabelledValue } from '../common/labelled-value';

export function NotesCard({ notes }: { notes: string }) {
  if (notes === '') return null;
  return (
    <Card>
      <LabelledValue label={translate('common.fields.notes')} value={notes} weight="regular" />
    </Card>
  );
}
