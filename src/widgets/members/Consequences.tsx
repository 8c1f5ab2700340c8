import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Link from 'lucide-react-native/icons/link';
import Pill from 'lucide-react-native/icons/pill';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../shared/theme.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Text } from '../../shared/ui/Text.tsx';

type ConsequencesProps = Partial<Record<'tasks' | 'custody' | 'doses' | 'invites', string | false>>;

const Line = ({ icon, text }: { icon: LucideIcon; text?: string | false }) =>
  text ? (
    <View style={styles.line}>
      <Icon icon={icon} colour="secondary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  ) : null;

/** What a change will do to each kind of record, for the sheet that asks to confirm it. */
export const Consequences = ({ tasks, custody, doses, invites }: ConsequencesProps) => (
  <View style={styles.card}>
    <Line icon={CircleCheckBig} text={tasks} />
    <Line icon={CalendarDays} text={custody} />
    <Line icon={Pill} text={doses} />
    <Line icon={Link} text={invites} />
  </View>
);

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16, borderRadius: 20, backgroundColor: colours.page },
  line: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
