import { distinct, type CalendarDay, type Lane, type PlainDate } from '@twinporch/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNames } from '../../features/records/useNames.ts';
import { colours, sizes } from '../../shared/theme.ts';
import { Tappable } from '../../shared/ui/Tappable.tsx';
import { Text } from '../../shared/ui/Text.tsx';

const MAX_DOTS = 3;

type GridDayProps = {
  day: CalendarDay;
  spokenLabel: string;
  inMonth: boolean;
  isToday: boolean;
  selected: boolean;
  showsInitials: boolean;
  onSelect: (date: PlainDate) => void;
};

/** Who has the night: the last stripe's parent at the foot, and the first's above if it differs. */
const Initials = ({ lanes, onInk }: { lanes: Lane[]; onInk: boolean }) => {
  const names = useNames();
  const parentIds = distinct([lanes.at(-1), lanes[0]].map(lane => lane?.parentIds.at(-1) ?? null));
  return (
    <View style={[styles.initials, onInk && styles.initialsOnInk]}>
      {parentIds.map(parentId => (
        <Text
          key={String(parentId)}
          weight="semibold"
          allowFontScaling={false}
          style={[styles.initial, { color: onInk ? colours.white : names.swatch(parentId).text }]}
        >
          {parentId && names.initial(parentId)}
        </Text>
      ))}
    </View>
  );
};

export const GridDay = memo(
  ({ day, spokenLabel, inMonth, isToday, selected, showsInitials, onSelect }: GridDayProps) => {
    const restingInk = inMonth ? 'ink' : 'secondary';
    const ink = selected ? 'white' : restingInk;

    return (
      <Tappable
        aria-label={spokenLabel}
        accessibilityState={{ selected }}
        onPress={() => onSelect(day.date)}
        style={styles.cell}
      >
        {(selected || isToday) && <View style={[styles.ring, selected && styles.filled]} />}
        <Text
          variant="row"
          weight={inMonth ? 'medium' : 'regular'}
          colour={ink}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.date.slice(8))}
        </Text>
        <View style={styles.dots}>
          {day.occurrences.slice(0, MAX_DOTS).map((_, index) => (
            <View key={index} style={[styles.dot, { backgroundColor: colours[ink] }]} />
          ))}
        </View>
        {showsInitials && <Initials lanes={day.lanes} onInk={selected} />}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.touch, alignItems: 'center', paddingTop: 8, paddingBottom: 6 },
  ring: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touch,
    borderRadius: 17,
    borderWidth: 1.5,
    borderColor: colours.ink,
  },
  filled: { backgroundColor: colours.ink },
  dots: { height: 4, marginTop: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  initials: {
    position: 'absolute',
    top: 1,
    bottom: 3,
    width: sizes.touch,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingRight: 4,
  },
  initialsOnInk: { top: 2, bottom: 5, paddingRight: 7 },
  initial: { fontSize: 10, lineHeight: 12 },
});
