import { REMINDER_CATEGORIES, REMINDER_CHANNELS } from '@twinporch/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrefsControls } from '../../features/push/useNotificationPrefs.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { sizes } from '../../shared/theme.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { Toggle } from '../../shared/ui/Toggle.tsx';

const ICONS = {
  custody: ArrowLeftRight,
  medication: Pill,
  task: CircleCheckBig,
  event: CalendarDays,
};

// Any larger and a heading would be wider than the switches under it.
const MAX_HEADING_SCALE = 1.3;

type ChannelSwitchesProps = PrefsControls & { isPushOff: boolean };

/** A push switch and an email switch for each kind of reminder that the user can get. */
export const ChannelSwitches = ({ prefs, onChange, isPushOff }: ChannelSwitchesProps) => {
  const { t } = useTranslation('notifications');
  const { isParent } = useAccess();
  const categories = REMINDER_CATEGORIES.filter(category => isParent || category !== 'custody');

  return (
    <Section>
      <View aria-hidden style={styles.headings}>
        {REMINDER_CHANNELS.map(channel => (
          <Text
            key={channel}
            colour="secondary"
            centred
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
            style={styles.heading}
          >
            {t(`channels.${channel}`)}
          </Text>
        ))}
      </View>
      {categories.map(category => (
        <Row
          key={category}
          title={t(`categories.${category}`)}
          leading={<Icon icon={ICONS[category]} colour="quietIcon" size={22} />}
          control={REMINDER_CHANNELS.map(channel => {
            const isBlocked = channel === 'push' && isPushOff;
            return (
              <Toggle
                key={channel}
                label={t(`switches.${channel}`, { category: t(`categories.${category}`) })}
                value={prefs[category][channel] && !isBlocked}
                disabled={isBlocked}
                onChange={isOn => onChange({ [category]: { ...prefs[category], [channel]: isOn } })}
              />
            );
          })}
        />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: sizes.inset,
    paddingTop: 10,
  },
  heading: { width: sizes.control },
});
