import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';

import { SheetHost } from '@/components/common/sheet-host';
import { ToastHost } from '@/components/common/toast-host';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';

/** Holds one navigator, with toasts above it and sheets above those. */
export function NavigationRoot({ children }: PropsWithChildren) {
  const { systemUi } = useServices();
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const { primary, background, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary, background, text, border, card: colors.surface, notification: colors.primaryFill },
    };
  }, [colors, scheme]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={systemUi.hideSplashScreen}>
      <SheetHost>
        <ToastHost>{children}</ToastHost>
      </SheetHost>
    </NavigationContainer>
  );
}
