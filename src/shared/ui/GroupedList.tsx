import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { ADD_BUTTON_CLEARANCE } from './AddButton.tsx';
import { GroupTitle, type GroupHeading } from './Group.tsx';

/** A group has at least one item. */
type ListGroup<Item> = GroupHeading & { key: string; data: Item[] };

type GroupedListProps<Item> = {
  groups: ListGroup<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onEndReached?: () => void;
};

/** Looks like a column of `Group`s, and draws only the rows near the screen. */
export const GroupedList = <Item,>({
  groups,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  onEndReached,
}: GroupedListProps<Item>) => (
  <SectionList<Item, GroupHeading>
    sections={groups}
    keyExtractor={keyOf}
    stickySectionHeadersEnabled={false}
    contentContainerStyle={styles.content}
    ListHeaderComponent={header}
    ListFooterComponent={footer && <View style={styles.spaced}>{footer}</View>}
    ListEmptyComponent={empty && <View style={styles.spaced}>{empty}</View>}
    onEndReached={onEndReached}
    renderSectionHeader={({ section }) => (
      <View style={[styles.spaced, styles.band, styles.roundTop]}>
        <GroupTitle title={section.title} detail={section.detail} />
      </View>
    )}
    renderItem={({ item, index, section }) => {
      const isFirst = index === 0;
      const isLast = index === section.data.length - 1;
      return (
        <View>
          {isFirst && <View style={[styles.band, styles.behindCorners]} />}
          <View
            style={[styles.row, isFirst && [styles.roundTop, styles.first], isLast && styles.last]}
          >
            {renderRow(item)}
          </View>
        </View>
      );
    }}
  />
);

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  spaced: { marginTop: sizes.gap },
  band: { backgroundColor: colours.band },
  behindCorners: { position: 'absolute', left: 0, right: 0, height: sizes.radius },
  roundTop: { borderTopLeftRadius: sizes.radius, borderTopRightRadius: sizes.radius },
  row: { backgroundColor: colours.white, overflow: 'hidden' },
  first: { paddingTop: 8 },
  last: {
    paddingBottom: 8,
    borderBottomLeftRadius: sizes.radius,
    borderBottomRightRadius: sizes.radius,
  },
});
