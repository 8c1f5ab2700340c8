import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../shared/theme.ts';
import { Text } from '../../shared/ui/Text.tsx';

type HeaderCardProps = { label?: string; headline?: string; text?: string; children?: ReactNode };

/** Darkens the header's gradient enough for white text. */
export const HeaderCard = ({ label, headline, text, children }: HeaderCardProps) => (
  <View style={styles.card}>
    <View>
      {label && (
        <Text weight="medium" colour="white">
          {label}
        </Text>
      )}
      {headline && (
        <Text variant="title" colour="white">
          {headline}
        </Text>
      )}
      {text ? <Text colour="white">{text}</Text> : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 15,
    borderRadius: 24,
    backgroundColor: colours.halfInk,
  },
});
