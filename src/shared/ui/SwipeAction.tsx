import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colours, type ColourName } from '../theme.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

const SWIPE_DISTANCE = 72;

type SwipeActionProps = {
  label: string;
  icon: LucideIcon;
  ground: ColourName;
  onSwipe: () => Promise<void>;
  disabled?: boolean;
  children: ReactNode;
};

/** A row that acts when it is swiped to the right. Give it a control that does the same. */
export const SwipeAction = ({
  label,
  icon,
  ground,
  onSwipe,
  disabled,
  children,
}: SwipeActionProps) => {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      enabled={!disabled}
      leftThreshold={SWIPE_DISTANCE}
      overshootLeft={false}
      onSwipeableWillOpen={() => onSwipe().finally(() => swipeable.current?.close())}
      childrenContainerStyle={styles.row}
      renderLeftActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colours[ground] }]}>
          <Icon icon={icon} colour="white" size={18} />
          <Text weight="medium" colour="white">
            {label}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { backgroundColor: colours.white },
  // The margin keeps the colour from showing at the edge of a row that ends between two pixels.
  action: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 18, marginVertical: 1 },
});
