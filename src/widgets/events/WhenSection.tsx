import { timesMovedTo, type WallTime } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventEditor } from '../../features/calendar/useEventEditor.ts';
import { sizes } from '../../shared/theme.ts';
import { Columns } from '../../shared/ui/Columns.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { Toggle } from '../../shared/ui/Toggle.tsx';
import { DateField, TimeField } from '../fields/MomentFields.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';
import { CustodyNotice } from './CustodyNotice.tsx';

/** An event's start and end. A custody block's start is its transfer time. */
export const WhenSection = ({ editor, isNew }: { editor: EventEditor; isNew: boolean }) => {
  const { t } = useTranslation('calendar');
  const { values, change, form } = editor;
  const { errors } = form.formState;
  const isCustody = values.type === 'custody';

  // A block on the calendar ends at the next transfer, which does not move with this one.
  const keepsEnd = isCustody && !isNew;
  const startAt = (startTime: WallTime): void =>
    change(keepsEnd ? { startTime } : timesMovedTo(values.startDate, startTime, values));

  return (
    <FormSection>
      {(!isCustody || values.allDay) && (
        <View style={styles.allDay}>
          <Text aria-hidden variant="row">
            {t('allDay')}
          </Text>
          <Toggle
            label={t('allDay')}
            value={values.allDay}
            onChange={allDay => change({ allDay })}
          />
        </View>
      )}
      <Columns>
        <DateField
          label={t('editor.from')}
          value={values.startDate}
          error={errors.startDate?.message}
          onChange={date => change(timesMovedTo(date, values.startTime, values))}
        />
        {!values.allDay && (
          <TimeField
            label={t(isCustody ? 'editor.transferTime' : 'editor.startsAt')}
            value={values.startTime}
            onChange={startAt}
          />
        )}
      </Columns>
      <Columns>
        <DateField
          label={t('editor.to')}
          value={values.endDate}
          error={errors.endDate?.message}
          onChange={endDate => change({ endDate })}
        />
        {!values.allDay && (
          <TimeField
            label={t('editor.endsAt')}
            value={values.endTime}
            onChange={endTime => change({ endTime })}
          />
        )}
      </Columns>
      <ZoneNote />
      <CustodyNotice editor={editor} />
    </FormSection>
  );
};

const styles = StyleSheet.create({
  allDay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
    paddingHorizontal: sizes.inset - sizes.edge,
  },
});
