import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { translate } from '@/locales/translate';

import { Hint } from './hint';
import { OfflineBanner } from './offline-banner';
import { Row, WrappingRow } from './row';
import { BackButton, ScreenFrame } from './screen-frame';
import { Text } from './text';

interface ScreenProps {
  title: string;
  /** A `tab` screen has a large title. A `detail` screen has a back button. */
  type?: 'tab' | 'detail';
  headerAction?: ReactNode;
  /** Sits between the title and the offline banner. */
  headerControl?: ReactNode;
}

export function ScreenHeader({ title, type = 'detail', headerAction, headerControl }: ScreenProps) {
  const { operatorZoneLabel } = useFormatter();

  return (
    <View style={styles.header}>
      <WrappingRow>
        <Row style={styles.title}>
          {type === 'detail' && <BackButton />}
          <Text variant={type === 'tab' ? 'largeTitle' : 'heading'} role="heading">
            {title}
          </Text>
        </Row>
        {headerAction}
      </WrappingRow>
      {headerControl}
      <OfflineBanner />
      {operatorZoneLabel !== null && (
        <Hint icon="globe-outline" text={translate('common.timeZoneNote', { city: operatorZoneLabel })} />
      )}
    </View>
  );
}

/** A signed-in screen. Its children are a `ScrollContent` or a `LiveList`, then an optional `ScreenFooter`. */
export function Screen({ children, ...headerProps }: PropsWithChildren<ScreenProps>) {
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  title: { flexShrink: 1, minHeight: MIN_TARGET_SIZE },
});
