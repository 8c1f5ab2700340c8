import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectFamily } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { sizes } from '../../shared/theme.ts';
import { Mark } from '../../shared/ui/Mark.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { Banners } from '../page/Banners.tsx';
import { useZoneNote } from '../time/ZoneNote.tsx';
import { HeaderGround } from './HeaderGround.tsx';

const USUAL_HEIGHTS = { header: 340, title: 100 };

export const TodayHeader = ({ children }: { children: ReactNode }) => {
  const insets = useSafeAreaInsets();
  const format = useTimeFormat();
  const today = useToday();
  const zoneNote = useZoneNote();
  const familyName = useSelect(state => selectFamily(state).name);
  const [height, setHeight] = useState(USUAL_HEIGHTS.header);
  const [titleHeight, setTitleHeight] = useState(USUAL_HEIGHTS.title);

  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.header}>
      <HeaderGround darkShare={height > 0 ? titleHeight / height : 0} />
      <View
        onLayout={event => setTitleHeight(event.nativeEvent.layout.height)}
        style={[styles.title, { paddingTop: insets.top + 8 }]}
      >
        <View style={styles.texts}>
          <Text role="heading" variant="title" colour="white">
            {format.longDate(today)}
          </Text>
          <Text weight="medium" colour="white" numberOfLines={2}>
            {familyName}
          </Text>
          {zoneNote && (
            <Text variant="caption" colour="white">
              {zoneNote}
            </Text>
          )}
        </View>
        <Mark width={36} />
      </View>
      <Banners />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: sizes.gap, paddingBottom: 36 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
  texts: { flex: 1 },
});
