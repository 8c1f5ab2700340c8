import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { sizes, swatches } from '../theme.ts';
import { IconBadge } from './Badge.tsx';
import { Button, type ButtonProps } from './Button.tsx';
import { Section } from './Section.tsx';
import { Text } from './Text.tsx';

type EmptyStateProps = { icon: LucideIcon; text: string; action?: ButtonProps | false };

export const EmptyState = ({ icon, text, action }: EmptyStateProps) => (
  <Section>
    <View style={styles.content}>
      <IconBadge icon={icon} swatch={swatches.indigo} size={64} />
      <Text variant="row" weight="regular" colour="secondary" centred>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 14, paddingVertical: 20, paddingHorizontal: sizes.inset },
  action: { paddingHorizontal: 28 },
});
