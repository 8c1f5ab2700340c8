import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { gradients } from '../../shared/theme.ts';

const BOWED_PANEL = 'M0 0H100V94A50 6 0 0 1 0 94Z';
const [VIOLET, INDIGO, SKY, LILAC] = gradients.today;

/** Where the gradient ends, in widths and heights of the header from its top left corner. */
const END = { x: 0.25, y: 1.1 };

const offsetAtRightEdge = (height: number): number =>
  (END.x + height * END.y) / (END.x ** 2 + END.y ** 2);

/** White text reads on the two dark colours alone, so they fill `darkShare` of the height. */
export const HeaderGround = ({ darkShare }: { darkShare: number }) => {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      <View style={styles.overscroll} />
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={END.x} y2={END.y}>
            <Stop offset={0} stopColor={VIOLET} />
            <Stop offset={offsetAtRightEdge(darkShare)} stopColor={INDIGO} />
            <Stop offset={0.8} stopColor={SKY} />
            <Stop offset={1} stopColor={LILAC} />
          </LinearGradient>
        </Defs>
        <Path d={BOWED_PANEL} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { pointerEvents: 'none' },
  // What iOS shows behind the status bar when the page is pulled down past its top.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: VIOLET,
  },
});
