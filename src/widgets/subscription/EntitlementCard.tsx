import { dateAt, toInstant } from '@twinporch/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../features/billing/useEntitlement.ts';
import { selectFamily } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { sizes, swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { TrialBar } from './TrialBar.tsx';

const BADGES = {
  trial: { icon: Sparkles, swatch: swatches.blue },
  active: { icon: BadgeCheck, swatch: swatches.green },
  expired: { icon: Lock, swatch: swatches.orange },
};

export const EntitlementCard = () => {
  const { t } = useTranslation('family');
  const format = useTimeFormat();
  const { trialEndsAt, timezone } = useSelect(selectFamily);
  const { entitlement, daysLeft } = useEntitlement();
  const date = format.longDate(dateAt(toInstant(trialEndsAt), timezone));

  return (
    <Section>
      <View style={styles.content}>
        <IconBadge {...BADGES[entitlement]} size={64} />
        <Text role="heading" variant="header" centred>
          {t(`subscription.${entitlement}`, { count: daysLeft })}
        </Text>
        <Text colour="secondary" centred>
          {t(`subscription.meaning.${entitlement}`, { date })}
        </Text>
      </View>
      {entitlement === 'trial' && <TrialBar daysLeft={daysLeft} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 8, paddingVertical: 14, paddingHorizontal: sizes.inset },
});
