import {
  groupedBy,
  monthOf,
  type CalendarDay,
  type Lane,
  type PlainMonth,
} from '@twinporch/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useNames } from '../../features/records/useNames.ts';
import { colours } from '../../shared/theme.ts';

/** The side of a day's square, in the drawing's own units. */
const SIDE = 100;
const SLANT = 16;

type Patch = { parentId: string | null; outline: string };

/** A lane's parents share the day's width evenly, and a slanted edge parts each from the next. */
const patchesOf = ({ parentIds }: Lane, left: number, top: number, bottom: number): Patch[] => {
  const edge = (index: number): { upper: string; lower: string } => {
    const x = left + (index * SIDE) / parentIds.length;
    const isInner = index > 0 && index < parentIds.length;
    const lean = isInner ? (SLANT * (bottom - top)) / SIDE : 0;
    return { upper: `${x + lean} ${top}`, lower: `${x - lean} ${bottom}` };
  };
  return parentIds.map((parentId, index) => {
    const [from, to] = [edge(index), edge(index + 1)];
    return { parentId, outline: `M${from.upper}L${to.upper}L${to.lower}L${from.lower}Z` };
  });
};

/** The parents' colours behind a week, paler outside the month. Each lane is a stripe. */
export const WeekShading = ({ days, month }: { days: CalendarDay[]; month: PlainMonth }) => {
  const names = useNames();
  const patches = days.flatMap(({ lanes }, column) => {
    const height = SIDE / lanes.length;
    return lanes.flatMap((lane, row) =>
      patchesOf(lane, column * SIDE, row * height, (row + 1) * height),
    );
  });
  const outsideMonth = days.map(({ date }, column) =>
    monthOf(date) === month ? '' : `M${column * SIDE} 0h${SIDE}v${SIDE}h${-SIDE}Z`,
  );

  // One path for each parent leaves no hairline between their days.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${7 * SIDE} ${SIDE}`}
        preserveAspectRatio="none"
      >
        {[...groupedBy(patches, patch => patch.parentId)].map(
          ([parentId, own]) =>
            parentId && (
              <Path
                key={parentId}
                d={own.map(patch => patch.outline).join('')}
                fill={names.swatch(parentId).tint}
              />
            ),
        )}
        <Path d={outsideMonth.join('')} fill={colours.white} fillOpacity={0.55} />
      </Svg>
    </View>
  );
};
