import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});
const TopSheetContext = createContext<string | undefined>(undefined);

/** Draws sheets above its children. A screen reader reaches only what is on top. */
export const SheetHost = ({ children }: { children: ReactNode }) => {
  const [openSheets, setOpenSheets] = useState<string[]>([]);
  return (
    <SetOpenSheetsContext value={setOpenSheets}>
      <TopSheetContext value={openSheets.at(-1)}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={openSheets.length > 0} style={styles.screen}>
            {children}
          </View>
        </PortalProvider>
      </TopSheetContext>
    </SetOpenSheetsContext>
  );
};

const Layer = ({ id, children }: { id: string; children: ReactNode }) => {
  const isOnTop = useContext(TopSheetContext) === id;
  return (
    <View
      collapsable={false}
      aria-hidden={!isOnTop}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
};

/** Hands its children to the nearest `SheetHost`, to be drawn above the sheets already open. */
export const SheetLayer = ({ children }: { children: ReactNode }) => {
  const id = useId();
  const setOpenSheets = useContext(SetOpenSheetsContext);
  useEffect(() => {
    setOpenSheets(open => [...open, id]);
    return () => setOpenSheets(open => open.filter(other => other !== id));
  }, [id, setOpenSheets]);

  // Without the key, a sheet that replaces another would inherit its position, closed or not.
  return (
    <Portal>
      <Layer key={id} id={id}>
        {children}
      </Layer>
    </Portal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  layer: { pointerEvents: 'box-none' },
});
