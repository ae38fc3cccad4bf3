import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { useConnectionCheck, useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';

import { Button } from './button';
import { Card } from './card';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
}

export function EmptyState({ icon, title, body, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card style={styles.card}>
      <IconDisc name={icon} size={72} />
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      <Text variant="small" color="secondaryText" align="center">
        {body}
      </Text>
      {children}
    </Card>
  );
}

/** Stands in for data that has not arrived: a progress indicator, or the reason with a way to retry. */
export function LoadingState({ hasFailed }: { hasFailed: boolean }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const retry = useConnectionCheck();

  if (!hasFailed && !isOffline) {
    return (
      <ActivityIndicator color={colors.primary} aria-label={translate('common.loading')} style={styles.indicator} />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={translate('common.loadFailed')}
      body={translate(isOffline ? 'common.loadsWhenOnline' : 'common.loadFailedHelp')}
    >
      <Button
        label={translate('common.tryAgain')}
        variant="outline"
        size="compact"
        isPending={retry.isPending}
        onPress={retry.mutate}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl, borderRadius: RADIUS.listCard },
  indicator: { padding: SPACING.xxl },
});
