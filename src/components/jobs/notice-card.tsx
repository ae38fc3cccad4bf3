import type { ChangeNotice } from '@landau/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useTheme } from '@/context/theme-context';
import type { NoticeAcknowledgement } from '@/hooks/jobs/use-change-notices';
import { translate } from '@/locales/translate';
import { formatRoute } from '@/utils/journey-text';
import { describeNotice, type ChangeDescription } from '@/utils/notice-text';

import { Button } from '../common/button';
import { Card } from '../common/card';
import { Text } from '../common/text';

/** At the default text size. With less room than this, the button moves under the text. */
const MIN_TEXT_WIDTH = 168;

function ChangeLine({ change: { label, values }, hasLabel }: { change: ChangeDescription; hasLabel: boolean }) {
  if (!values)
    return hasLabel && <Text variant="small">{translate('jobs.notice.fieldChanged', { field: label })}</Text>;

  return (
    <Text variant="small" aria-label={translate('jobs.notice.valueChanged', { field: label, ...values })}>
      {hasLabel && `${label}: `}
      <Text variant="small" color="secondaryText" style={styles.oldValue}>
        {values.oldValue}
      </Text>
      {' → '}
      <Text variant="small" weight="semibold">
        {values.newValue}
      </Text>
    </Text>
  );
}

export function NoticeCard({
  notice,
  acknowledgement,
}: {
  notice: ChangeNotice;
  acknowledgement: NoticeAcknowledgement;
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { title, subtitle, changes } = describeNotice(notice, useFormatter());

  return (
    <Card style={[styles.card, { backgroundColor: colors.warningBackground }]}>
      <View style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]} accessible>
        <Text weight="semibold" color="warning">
          {title}
        </Text>
        <Text variant="small">{subtitle}</Text>
        {changes.map((change) => (
          <ChangeLine key={change.label} change={change} hasLabel={changes.length > 1} />
        ))}
      </View>
      <Button
        label={translate('jobs.notice.acknowledge')}
        accessibilityLabel={translate('jobs.notice.acknowledgeLabel', {
          title,
          route: formatRoute(notice.journey_summary),
        })}
        variant="outline"
        size="compact"
        isDisabled={acknowledgement.isCoolingDown}
        onPress={() => acknowledgement.acknowledgeNotice(notice.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.md,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  oldValue: { textDecorationLine: 'line-through' },
});
