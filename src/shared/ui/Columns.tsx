import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_WIDTH = 130;

/** Equal columns that stack when large text leaves them too narrow. */
export const Columns = ({ children }: { children: ReactNode }) => {
  const { fontScale } = useWindowDimensions();
  const column = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={column}>{child}</View>)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
