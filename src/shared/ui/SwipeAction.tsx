import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colours, type ColourName } from '../theme.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

const SWIPE_DISTANCE = 72;

type Look = { label: string; icon: LucideIcon; ground: ColourName };

const Underside = ({ label, icon, ground, progress }: Look & { progress: SharedValue<number> }) => {
  // Left visible behind a row at rest, its colour fringes the card's rounded corners.
  const whileSwiped = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.underside, { backgroundColor: colours[ground] }, whileSwiped]}
    >
      <Icon icon={icon} colour="white" size={18} />
      <Text weight="medium" colour="white">
        {label}
      </Text>
    </Animated.View>
  );
};

type SwipeActionProps = Look & {
  onSwipe: () => Promise<void>;
  disabled?: boolean;
  children: ReactNode;
};

/** A row that acts when it is swiped to the right. Give it a control that does the same. */
export const SwipeAction = ({ onSwipe, disabled, children, ...look }: SwipeActionProps) => {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      enabled={!disabled}
      leftThreshold={SWIPE_DISTANCE}
      overshootLeft={false}
      onSwipeableWillOpen={() => onSwipe().finally(() => swipeable.current?.close())}
      childrenContainerStyle={styles.row}
      renderLeftActions={progress => <Underside {...look} progress={progress} />}
    >
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { backgroundColor: colours.white },
  underside: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 18 },
});
