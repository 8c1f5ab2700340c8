import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { sizes, type ColourName } from '../theme.ts';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  colour?: ColourName;
};

export const IconButton = ({ icon, label, onPress, colour }: IconButtonProps) => (
  <Tappable aria-label={label} onPress={() => onPress()} style={styles.target}>
    <Icon icon={icon} colour={colour} size={24} />
  </Tappable>
);

const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
