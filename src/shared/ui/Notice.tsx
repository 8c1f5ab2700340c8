import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../theme.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

const TONE_ICONS = { accent: Info, warning: TriangleAlert, error: CircleAlert };

type NoticeProps = {
  tone: keyof typeof TONE_ICONS;
  title: string;
  text?: string;
  icon?: LucideIcon;
  /** An action, such as a small button with the `onTint` look. */
  children?: ReactNode;
};

/** A tinted message. A screen reader announces a warning or an error. */
export const Notice = ({
  tone,
  title,
  text = '',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps) => {
  const isUrgent = tone !== 'accent';
  useAnnouncement(isUrgent ? `${title}. ${text}` : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colours[`${tone}Tint`] }]}>
      <Icon icon={icon} colour={tone} size={22} />
      <View style={styles.content}>
        <View accessible role={isUrgent ? 'alert' : undefined} style={styles.texts}>
          <Text weight="semibold" colour={tone}>
            {title}
          </Text>
          {text ? <Text>{text}</Text> : null}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 16, borderRadius: 20 },
  content: { flex: 1, alignItems: 'flex-start', gap: 10 },
  texts: { alignSelf: 'stretch', gap: 2 },
});
