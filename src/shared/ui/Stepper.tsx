import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

type StepperProps = {
  /** The value as people read it. */
  text: string;
  value: number;
  min: number;
  max: number;
  downLabel: string;
  upLabel: string;
  onChange: (value: number) => void;
};

/** A whole number that goes up and down by one. */
export const Stepper = ({ text, value, min, max, downLabel, upLabel, onChange }: StepperProps) => {
  useAnnouncement(text);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={downLabel}
        colour={value > min ? 'ink' : 'handle'}
        onPress={() => onChange(Math.max(value - 1, min))}
      />
      <Text variant="row" centred style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={upLabel}
        colour={value < max ? 'ink' : 'handle'}
        onPress={() => onChange(Math.min(value + 1, max))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: colours.track,
  },
  text: { flex: 1 },
});
