import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const DIRECTIONS = {
  across: { x1: 0, y1: 0, x2: 1, y2: 0 },
  rising: { x1: 0, y1: 0.75, x2: 0.7, y2: 0 },
  falling: { x1: 0.2, y1: 0, x2: 0.8, y2: 1 },
};

type GradientProps = { stops: readonly string[]; direction?: keyof typeof DIRECTIONS };

/** Fills its parent, behind the parent's other children. */
export const Gradient = ({ stops, direction = 'across' }: GradientProps) => {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} {...DIRECTIONS[direction]}>
            {stops.map((colour, index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={colour} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { pointerEvents: 'none' },
});
