import { FIRST_YEAR, LAST_YEAR, plusMonths, type PlainMonth } from '@twinporch/domain';
import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS } from '../../shared/theme.ts';

const LAST_PAGE = (LAST_YEAR - FIRST_YEAR + 1) * 12 - 1;
const SLIDE = { duration: MOTION_MS };
/** How far a finger travels before its move counts as a swipe, or as a scroll. */
const SLOP = 12;
/** How long a flick is taken to carry on, in seconds. */
const GLIDE = 0.4;

const pageOf = (month: PlainMonth): number =>
  (Number(month.slice(0, 4)) - FIRST_YEAR) * 12 + Number(month.slice(5)) - 1;

type SlideProps = {
  page: number;
  position: SharedValue<number>;
  isShown: boolean;
  children: ReactNode;
};

const Slide = ({ page, position, isShown, children }: SlideProps) => {
  const { width } = useWindowDimensions();
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isShown} style={[!isShown && StyleSheet.absoluteFill, place]}>
      {children}
    </Animated.View>
  );
};

type MonthSwiperProps = {
  month: PlainMonth;
  onChange: (month: PlainMonth) => void;
  renderMonth: (month: PlainMonth) => ReactNode;
};

/** Holds a month and its two neighbours, so the cost is the same however far one swipes. */
export const MonthSwiper = ({ month, onChange, renderMonth }: MonthSwiperProps) => {
  const { width } = useWindowDimensions();
  const page = pageOf(month);
  const position = useSharedValue(page);
  // Kept beside the gesture, as a second swipe can begin before the first has been rendered.
  const heldPage = useSharedValue(page);
  // The first frame draws the shown month alone.
  const hasNeighbours = useDeferredValue(true, false);

  const swipedTo = useRef<number | null>(null);
  useLayoutEffect(() => {
    const cameBySwipe = swipedTo.current === page;
    swipedTo.current = null;
    // A swipe slides the pages itself, and a second one may have taken them further by now.
    if (cameBySwipe) return;
    const isNear = Math.abs(position.get() - page) <= 1;
    position.set(isNear ? withTiming(page, SLIDE) : page);
  }, [page, position]);

  const turnTo = (target: number): void => {
    swipedTo.current = target;
    onChange(plusMonths(`${FIRST_YEAR}-01`, target));
  };
  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      'worklet';
      heldPage.set(Math.round(position.get()));
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(clamp(heldPage.get() - translationX / width, 0, LAST_PAGE));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const reached = canceled ? 0 : Math.round(-(translationX + velocityX * GLIDE) / width);
      const target = clamp(heldPage.get() + Math.sign(reached), 0, LAST_PAGE);
      position.set(withTiming(target, SLIDE));
      if (target !== heldPage.get()) scheduleOnRN(turnTo, target);
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.window}>
        {(hasNeighbours ? [-1, 0, 1] : [0]).map(offset => (
          <Slide
            key={page + offset}
            page={page + offset}
            position={position}
            isShown={offset === 0}
          >
            {renderMonth(plusMonths(month, offset))}
          </Slide>
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
