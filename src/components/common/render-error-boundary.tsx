import { useEffect, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';

import { Button } from './button';
import { EmptyState } from './empty-state';

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  const { systemUi } = useServices();
  // The error can precede the first navigator, which is what otherwise hides the splash screen.
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert" title={translate('common.renderError')} body={translate('common.loadFailedHelp')}>
          <Button label={translate('common.tryAgain')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/** Tracking and the queues run outside React, so they continue while this shows an error. */
export function RenderErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
