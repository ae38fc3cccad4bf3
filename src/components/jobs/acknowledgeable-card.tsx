import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { Card, Divider } from '../common/card';
import { Icon, type IconName } from '../common/icon';
import { Row, RowContent, WrappingRow } from '../common/row';
import { ARRIVAL_GUARD_MS, TapGuard } from '../common/tap-guard';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

/** At the default text size. With less width than this, the button moves under the text. */
const MIN_HEADING_WIDTH = 164;

export interface AcknowledgeableCardProps {
  /** Identifies the content and its position. The card ignores taps for a moment after this changes. */
  contentKey: string;
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
  onOpen?(): void;
  onAcknowledge(): void;
}

/** Something that stays on screen until the driver presses "Got it". `children` are its details. */
export function AcknowledgeableCard(props: PropsWithChildren<AcknowledgeableCardProps>) {
  const { title, description, color, onOpen, children } = props;
  const label = `${title}, ${description.replaceAll('\n', ', ')}`;
  const heading = (
    <Row>
      <Icon name={props.icon} size={20} color={color} />
      <RowContent>
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        <Text variant="small" color="secondaryText">
          {description}
        </Text>
      </RowContent>
    </Row>
  );

  return (
    <TapGuard durationMs={ARRIVAL_GUARD_MS} contentKey={props.contentKey}>
      <Card>
        <WrappingRow style={styles.header}>
          <Touchable
            aria-label={label}
            role={onOpen ? 'button' : 'heading'}
            onPress={() => onOpen?.()}
            style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * useWindowDimensions().fontScale }]}
          >
            {heading}
          </Touchable>
          <Button
            label={translate('notices.acknowledge')}
            accessibilityLabel={translate('notices.acknowledgeLabel', { label })}
            variant="outline"
            size="compact"
            onPress={props.onAcknowledge}
          />
        </WrappingRow>
        {children && <Divider />}
        {children}
      </Card>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', rowGap: SPACING.sm },
  heading: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
