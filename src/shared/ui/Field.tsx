import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { Text } from './Text.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

export type FieldProps = { label: string; error?: string };

/** A control with its label above and its error below. */
export const Field = ({ label, error, children }: FieldProps & { children: ReactNode }) => {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text colour="secondary" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" colour="error" style={styles.text}>
          {error}
        </Text>
      ) : null}
    </View>
  );
};

/** A quiet line of explanation among fields. */
export const Hint = ({ children }: { children: ReactNode }) => (
  <Text variant="caption" colour="secondary" style={styles.text}>
    {children}
  </Text>
);

export const wellStyles = StyleSheet.create({
  well: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: sizes.control / 2,
    borderWidth: 1.5,
    borderColor: colours.field,
    backgroundColor: colours.field,
  },
  focused: { borderColor: colours.focus },
  invalid: { borderColor: colours.error },
});

const styles = StyleSheet.create({
  field: { gap: 4 },
  text: { paddingHorizontal: sizes.inset - sizes.edge },
});
