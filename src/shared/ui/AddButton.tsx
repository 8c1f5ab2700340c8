import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { gradients, sizes } from '../theme.ts';
import { Gradient } from './Gradient.tsx';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';

const DIAMETER = 56;

/** The space that a list leaves at its foot, so that its last row clears the button. */
export const ADD_BUTTON_CLEARANCE = DIAMETER + 2 * sizes.gap;

type AddButtonProps = { label: string; onPress: () => void };

export const AddButton = ({ label, onPress }: AddButtonProps) => (
  <Tappable aria-label={label} onPress={() => onPress()} style={styles.disc}>
    <Gradient stops={gradients.accent} direction="falling" />
    <Icon icon={Plus} colour="white" size={28} />
  </Tappable>
);

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: sizes.gap,
    bottom: sizes.gap,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
