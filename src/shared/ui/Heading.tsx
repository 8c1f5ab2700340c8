import { StyleSheet, View } from 'react-native';

import { sizes } from '../theme.ts';
import { Text } from './Text.tsx';

type HeadingProps = { title: string; text?: string; large?: boolean };

/** A title and a sentence, above the controls of a sheet or a form section. */
export const Heading = ({ title, text, large }: HeadingProps) => (
  <View style={styles.heading}>
    <Text role="heading" variant={large ? 'title' : 'header'}>
      {title}
    </Text>
    {text ? <Text colour="secondary">{text}</Text> : null}
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: 4, paddingHorizontal: sizes.inset - sizes.edge },
});
