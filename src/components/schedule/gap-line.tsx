import type { ScheduleGap } from '@landau/domain';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useRouteLink } from '@/hooks/jobs/use-route-link';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { translate } from '@/locales/translate';
import { formatRoute } from '@/utils/text/journey';
import { formatGap } from '@/utils/text/schedule';

import { Icon } from '../common/icon';
import { Row } from '../common/row';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

/** The drive between two journeys. Pressing it opens that route in a map app, when there is one to open. */
export function GapLine({ gap }: { gap: ScheduleGap }) {
  const { earlier, later, driveMinutes, isConflict } = gap;
  const { openGapRoute } = useRouteLink();
  const isNarrow = useIsLayoutNarrow();
  const text = formatGap(gap, useFormatter());
  const description = (
    <Text variant="small" weight="medium" color={isConflict ? 'warning' : 'secondaryText'} style={styles.text}>
      {text}
    </Text>
  );
  if (driveMinutes === 0 || earlier.dest_address === '' || gap.durationMs < 0)
    return <Row style={styles.plainLine}>{description}</Row>;

  const route = formatRoute({ pickup_address: earlier.dest_address, dest_address: later.pickup_address });
  return (
    <Touchable
      aria-label={translate('schedule.checkRouteLabel', { gap: text, route })}
      onPress={() => openGapRoute(earlier, later)}
      style={styles.link}
    >
      {description}
      {driveMinutes === null && !isNarrow ? (
        <Text variant="small" weight="medium" color="primary">
          {translate('schedule.checkRoute')}
        </Text>
      ) : (
        <Icon name="map-outline" color="primary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plainLine: { paddingVertical: SPACING.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
