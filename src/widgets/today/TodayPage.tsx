import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, gradients, sizes } from '../../shared/theme.ts';

/** A page whose coloured header runs under the status bar and scrolls away with the rest. */
export const TodayPage = ({ children }: { children: ReactNode }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        ref={scroller}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.column}
      >
        {children}
      </ScrollView>
      {isScrolled && <View style={[styles.behindStatusBar, { height: insets.top }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  column: { gap: sizes.gap, paddingBottom: sizes.gap },
  behindStatusBar: { position: 'absolute', width: '100%', backgroundColor: gradients.today[0] },
});
