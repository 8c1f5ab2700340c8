import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { Section } from './Section.tsx';
import { Text } from './Text.tsx';

export type GroupHeading = { title: string; detail?: string };

export const GroupTitle = ({ title, detail }: GroupHeading) => (
  <Text role="heading" weight="medium" centred style={styles.title}>
    {title}
    {detail ? <Text colour="secondary"> · {detail}</Text> : null}
  </Text>
);

/** A lavender band with a title, around a white card of rows. For many rows, see `GroupedList`. */
export const Group = ({ children, ...heading }: GroupHeading & { children: ReactNode }) => (
  <View style={styles.band}>
    <GroupTitle {...heading} />
    <Section>{children}</Section>
  </View>
);

const styles = StyleSheet.create({
  band: { backgroundColor: colours.band, borderRadius: sizes.radius },
  title: { paddingVertical: 10, paddingHorizontal: sizes.inset },
});
