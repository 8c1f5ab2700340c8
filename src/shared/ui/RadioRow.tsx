import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { colours } from '../theme.ts';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

type RadioRowProps = { title: string; detail: string; checked: boolean; onPress: () => void };

/** One of a few choices that each need a line of explanation. */
export const RadioRow = ({ title, detail, checked, onPress }: RadioRowProps) => (
  <Tappable
    role="radio"
    aria-checked={checked}
    onPress={() => onPress()}
    style={[styles.row, checked && styles.checked]}
  >
    <View style={styles.texts}>
      <Text variant="row">{title}</Text>
      <Text colour="secondary">{detail}</Text>
    </View>
    <Icon
      icon={checked ? CircleCheck : Circle}
      colour={checked ? 'accent' : 'quietIcon'}
      size={24}
    />
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: colours.field,
    backgroundColor: colours.field,
  },
  checked: { borderColor: colours.accentFill, backgroundColor: colours.accentTint },
  texts: { flex: 1 },
});
