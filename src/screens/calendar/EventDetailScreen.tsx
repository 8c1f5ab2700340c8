import { isRegularBlock } from '@twinporch/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEventsFrom } from '../../features/calendar/useEventsFrom.ts';
import { useOccurrence } from '../../features/calendar/useOccurrence.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { sizes } from '../../shared/theme.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Group } from '../../shared/ui/Group.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { EventActions } from '../../widgets/events/EventActions.tsx';
import { EventFacts } from '../../widgets/events/EventFacts.tsx';
import { EventHeading } from '../../widgets/events/EventHeading.tsx';
import { SwapsOverBlock } from '../../widgets/events/SwapsOverBlock.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { ZoneNote } from '../../widgets/time/ZoneNote.tsx';

export const EventDetailScreen = ({ route }: ScreenProps<'EventDetail'>) => {
  const { eventId, date } = route.params;
  const { t } = useTranslation(['calendar', 'common']);
  const { isParent, readOnly } = useAccess();
  const loaded = useEventsFrom(date);
  const occurrence = useOccurrence(eventId, date);

  if (!occurrence) {
    return (
      <Page title={t('detail.titles.other')}>
        <Sections>
          {loaded ? (
            <EmptyState icon={CalendarOff} text={t('detail.gone')} />
          ) : (
            <LoadingRows label={t('common:loading')} />
          )}
        </Sections>
      </Page>
    );
  }

  const { event } = occurrence;
  const canEdit = isParent && !readOnly;
  return (
    <Page
      title={t(event.isSwap ? 'custody.swap' : `detail.titles.${event.type}`)}
      action={canEdit && <EventActions occurrence={occurrence} />}
      panel={<ZoneNote />}
    >
      <Sections>
        <EventHeading event={event} />
        {isRegularBlock(event) && <SwapsOverBlock block={occurrence} canAdd={canEdit} />}
        <EventFacts occurrence={occurrence} />
        {event.notes !== '' && (
          <Group title={t('editor.notes')}>
            <Text selectable variant="row" weight="regular" style={styles.notes}>
              {event.notes}
            </Text>
          </Group>
        )}
      </Sections>
    </Page>
  );
};

const styles = StyleSheet.create({
  notes: { paddingHorizontal: sizes.inset, paddingVertical: 10 },
});
