import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { Tappable } from './Tappable.tsx';

const BOX_SIZE = 24;
const TARGET_MARGIN = (sizes.touch - BOX_SIZE) / 2;

type CheckboxProps = { label: string; checked: boolean; onPress: () => void; disabled?: boolean };

/** The label is spoken, not shown: put it at the start of a `Row` that shows one. */
export const Checkbox = ({ label, checked, onPress, disabled }: CheckboxProps) => (
  <Tappable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.target}
  >
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Check color={colours.white} size={16} strokeWidth={2.5} />}
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  target: { padding: TARGET_MARGIN, marginLeft: -TARGET_MARGIN, marginRight: -6 },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colours.quietIcon,
  },
  checked: { borderColor: colours.accentFill, backgroundColor: colours.accentFill },
});
