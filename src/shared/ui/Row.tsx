import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, type ColourName } from '../theme.ts';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

export type RowStatus = { text: string; colour: ColourName };

type RowProps = {
  title: string;
  detail?: ReactNode;
  /** A word or two above the title. */
  status?: RowStatus | null;
  struck?: boolean;
  /** Greys the title. */
  quiet?: boolean;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron, unless this says otherwise. */
  trailing?: ReactNode;
  /** A control of its own at the row's end, apart from what `onPress` covers. */
  control?: ReactNode;
  /** The same, at the row's start. */
  leadingControl?: ReactNode;
  onPress?: () => void;
};

export const Row = ({
  title,
  detail,
  status,
  struck,
  quiet = struck,
  leading,
  onPress,
  control,
  leadingControl,
  trailing = onPress && <Icon icon={ChevronRight} colour="quietIcon" />,
}: RowProps) => {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {status && (
          <Text variant="caption" weight="medium" colour={status.colour}>
            {status.text}
          </Text>
        )}
        <Text variant="row" colour={quiet ? 'secondary' : 'ink'} style={struck && styles.struck}>
          {title}
        </Text>
        {detail ? <Text colour="secondary">{detail}</Text> : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Tappable onPress={() => onPress()} style={styles.content}>
          {content}
        </Tappable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: sizes.inset },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
