import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/context/create-required-context';
import type { Unsubscribe } from '@/services/platform';

const [SheetHostContext, useRegisterSheet] = createRequiredContext<() => Unsubscribe>('SheetHostContext');
export { useRegisterSheet };

/** Renders open sheets above `children`, and meanwhile hides `children` from screen readers. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <PortalProvider>
        <View style={styles.content} aria-hidden={openSheetCount > 0} collapsable={false}>
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
