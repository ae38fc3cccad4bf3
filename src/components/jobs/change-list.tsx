import type { FieldChange } from '@landau/domain';
import { diffArrays } from 'diff/lib/diff/array.js';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { translate } from '@/locales/translate';
import { describeChanges, formatChange, type ChangeDescription } from '@/utils/text/notice';

import { Text } from '../common/text';

/** At the default text size. With less width than both, a value moves under its label. */
const LABEL_WIDTH = 80;
const MIN_VALUE_WIDTH = 140;

function OldText({ text }: { text: string }) {
  return (
    <Text variant="small" color="secondaryText" isStruckThrough>
      {text}
    </Text>
  );
}

function NewText({ text }: { text: string }) {
  return (
    <Text variant="small" weight="semibold">
      {text}
    </Text>
  );
}

function WordDifference({ oldValue, newValue }: { oldValue: string; newValue: string }) {
  return diffArrays(oldValue.split(/\s+/), newValue.split(/\s+/)).map(({ value, added, removed }, index) => {
    const text = value.join(' ');
    return (
      <Fragment key={index}>
        {index > 0 && ' '}
        {removed && <OldText text={text} />}
        {added && <NewText text={text} />}
        {!removed && !added && text}
      </Fragment>
    );
  });
}

function ChangedValue({ change: { field, values } }: { change: ChangeDescription }) {
  if (!values) return null;
  if (values.oldValue === values.newValue) return <NewText text={translate('notices.changedBack', values)} />;
  if (field === 'notes') return <WordDifference {...values} />;
  return (
    <>
      <OldText text={values.oldValue} />
      {' → '}
      <NewText text={values.newValue} />
    </>
  );
}

/** Lists each changed field from its old value to its new one. */
export function ChangeList({ changes, currency }: { changes: FieldChange[]; currency: string }) {
  const { fontScale } = useWindowDimensions();

  return describeChanges(changes, currency, useFormatter()).map((change) =>
    change.values ? (
      <View key={change.label} accessible aria-label={formatChange(change)} style={styles.line}>
        <Text variant="small" color="secondaryText" style={{ width: LABEL_WIDTH * fontScale }}>
          {change.label}
        </Text>
        <Text variant="small" style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
          <ChangedValue change={change} />
        </Text>
      </View>
    ) : (
      <Text key={change.label} variant="small">
        {formatChange(change)}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  value: { flexGrow: 1 },
});
