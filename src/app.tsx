import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createQueryClient } from '@/api-client/query-client';
import { ICON_FONT_ASSETS } from '@/components/common/icon';
import { RenderErrorBoundary } from '@/components/common/render-error-boundary';
import { FONT_ASSETS } from '@/constants/typography';
import { FormatterProvider } from '@/context/formatter-context';
import { ReducedMotionProvider } from '@/context/reduced-motion-context';
import { RuntimeContext } from '@/context/runtime-context';
import { ServicesContext, useServices } from '@/context/services-context';
import { ThemeProvider } from '@/context/theme-context';
import { useProfile } from '@/hooks/use-account';
import { AuthStack } from '@/navigation/auth-stack';
import { NavigationRoot } from '@/navigation/navigation-root';
import { RootStack } from '@/navigation/root-stack';
import type { Services } from '@/runtime/create-services';
import { startPushTokenInvalidation } from '@/services/notifications/push-token';

function SignedOutApp() {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => startPushTokenInvalidation(services), [services]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider appearance="auto">
        <RenderErrorBoundary>
          <NavigationRoot>
            <AuthStack />
          </NavigationRoot>
        </RenderErrorBoundary>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

function SignedInApp() {
  return (
    <ThemeProvider appearance={useProfile().appearance}>
      <RenderErrorBoundary>
        <FormatterProvider>
          <NavigationRoot>
            <RootStack />
          </NavigationRoot>
        </FormatterProvider>
      </RenderErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }) {
  const { status, runtime } = useStore(services.session.store);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });

  useEffect(() => {
    void services.session.restoreSession();
  }, [services]);

  // The splash screen stays until a navigator is ready, so the first frame has the stored appearance.
  if (status === 'restoring' || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ReducedMotionProvider>
            {runtime ? (
              <RuntimeContext value={runtime}>
                <QueryClientProvider client={runtime.queryClient}>
                  <SignedInApp />
                </QueryClientProvider>
              </RuntimeContext>
            ) : (
              <SignedOutApp />
            )}
          </ReducedMotionProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
