import { dateAt, DAY, toInstant, type FamilyEvent } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { formatAgo } from '../../features/time/timeFormat.ts';
import { useNow } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Heading } from '../../shared/ui/Heading.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { EventBadge } from '../calendar/EventBadge.tsx';

/** An event's title, and who last edited it. */
export const EventHeading = ({ event }: { event: FamilyEvent }) => {
  const { t } = useTranslation('calendar');
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const now = useNow();
  const name = useNames().person(event.updatedBy);
  const editedAt = toInstant(event.updatedAt);
  const edited =
    now - editedAt < DAY
      ? t('detail.edited', { name, ago: formatAgo(editedAt, now) })
      : t('detail.editedOn', { name, date: format.date(dateAt(editedAt, zone)) });

  return (
    <FormSection>
      <View style={styles.line}>
        <View style={styles.texts}>
          <Heading large title={event.title} text={edited} />
        </View>
        <EventBadge event={event} />
      </View>
    </FormSection>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  texts: { flex: 1 },
});
