import { notificationPrefsSchema, type NotificationPrefs } from '@twinporch/domain';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrefsControls } from '../../features/push/useNotificationPrefs.ts';
import { sizes } from '../../shared/theme.ts';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Toggle } from '../../shared/ui/Toggle.tsx';
import { TimeField } from '../fields/MomentFields.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';

type Hours = Pick<NotificationPrefs, 'quietStart' | 'quietEnd'>;

const OVERNIGHT: Hours = { quietStart: '21:00', quietEnd: '07:00' };
const NEVER: Hours = { quietStart: null, quietEnd: null };

export const QuietHours = ({ prefs, onChange }: PrefsControls) => {
  const { t } = useTranslation('notifications');
  // Hours that cannot be saved stay on screen, as the next pick may put them right.
  const [refused, setRefused] = useState<(Hours & { error: string }) | null>(null);
  const { quietStart, quietEnd } = refused ?? prefs;

  const setHours = (hours: Hours): void => {
    const fault = notificationPrefsSchema.safeParse({ ...prefs, ...hours }).error?.issues[0];
    setRefused(fault ? { ...hours, error: fault.message } : null);
    if (!fault) onChange(hours);
  };

  return (
    <Section>
      <Row
        title={t('quiet.title')}
        detail={t('quiet.text')}
        leading={<Icon icon={Moon} colour="quietIcon" size={22} />}
        control={
          <Toggle
            label={t('quiet.title')}
            value={quietStart !== null}
            onChange={isOn => setHours(isOn ? OVERNIGHT : NEVER)}
          />
        }
      />
      {quietStart !== null && (
        <View style={styles.fields}>
          <Columns>
            <TimeField
              label={t('quiet.from')}
              value={quietStart}
              onChange={time => setHours({ quietStart: time, quietEnd })}
            />
            <TimeField
              label={t('quiet.to')}
              value={quietEnd}
              error={refused?.error}
              onChange={time => setHours({ quietStart, quietEnd: time })}
            />
          </Columns>
          <ZoneNote />
        </View>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 8, paddingHorizontal: sizes.edge, paddingBottom: 12 },
});
