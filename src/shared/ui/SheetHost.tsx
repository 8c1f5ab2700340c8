import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CountSheetContext = createContext<(change: 1 | -1) => void>(() => {});

/** Draws sheets above its children, and meanwhile hides those from screen readers. */
export const SheetHost = ({ children }: { children: ReactNode }) => {
  const [openSheets, countSheet] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <CountSheetContext value={countSheet}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheets > 0} style={styles.screen}>
          {children}
        </View>
      </PortalProvider>
    </CountSheetContext>
  );
};

export const useCoverScreen = (): void => {
  const countSheet = useContext(CountSheetContext);
  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, [countSheet]);
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
