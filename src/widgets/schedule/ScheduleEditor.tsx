import {
  custodyScheduleSchema,
  mondayOf,
  nightsFromNewStart,
  planSchedule,
  weekdayOf,
} from '@twinporch/domain';
import type { CustodySchedule, PlainDate } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveCustodySchedule } from '../../features/api/events.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { selectEvents } from '../../features/calendar/selectors.ts';
import { useEventsFrom } from '../../features/calendar/useEventsFrom.ts';
import { useStartingSchedule } from '../../features/calendar/useStartingSchedule.ts';
import { useEditor } from '../../features/forms/useEditor.ts';
import { selectChildren, selectFamilyId, selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { FormCheckChips, FormText, FormTime } from '../fields/FormFields.tsx';
import { DateField } from '../fields/MomentFields.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';
import { EditorPage } from '../page/EditorPage.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';
import { RotationSections } from './RotationSections.tsx';

/** Sets up a rotation between the parents, of whom there are at least two. */
export const ScheduleEditor = ({ parentIds }: { parentIds: string[] }) => {
  const { t } = useTranslation(['calendar', 'common']);
  const write = useWrite();
  const names = useNames();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const familyId = useSelect(selectFamilyId);
  const children = useSelect(selectChildren);
  const events = useSelect(selectEvents);
  const [replacing, setReplacing] = useState<CustodySchedule | null>(null);

  const save = async (schedule: CustodySchedule): Promise<void> => {
    await write(http => saveCustodySchedule(http, familyId, schedule));
    editor.close();
  };
  const editor = useEditor({
    schema: custodyScheduleSchema,
    initial: useStartingSchedule(parentIds),
    onSubmit: async schedule => {
      const { replaced } = planSchedule(events, schedule, names.person, zone);
      if (replaced.length > 0) setReplacing(schedule);
      else await save(schedule);
    },
  });
  const { control, formState, setValue, watch } = editor.form;
  const [nights, startDate, childIds] = watch(['nights', 'startDate', 'childIds']);
  const monday = mondayOf(startDate);
  const firstParent = names.person(nights[weekdayOf(startDate) - 1] ?? null);
  useEventsFrom(startDate);

  const startOn = (date: PlainDate): void => {
    setValue('nights', nightsFromNewStart(events, { nights, childIds, startDate }, date, zone));
    setValue('startDate', date, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <EditorPage title={t('schedule.title')} editor={editor} saveLabel={t('schedule.save')}>
      <RotationSections
        parentIds={parentIds}
        nights={nights}
        monday={monday}
        error={formState.errors.nights?.message}
        onChange={changed => setValue('nights', changed, { shouldDirty: true })}
      />
      <FormSection>
        <Columns>
          <DateField
            label={t('schedule.starts')}
            value={startDate}
            error={formState.errors.startDate?.message}
            onChange={startOn}
          />
          <FormTime control={control} name="transferTime" label={t('editor.transferTime')} />
        </Columns>
        <Hint>{t('schedule.firstWeek', { monday: format.date(monday), parent: firstParent })}</Hint>
        <ZoneNote />
        <FormCheckChips
          control={control}
          name="childIds"
          label={t('children')}
          choices={children.map(child => ({ value: child.id, label: child.name }))}
        />
        <FormText
          control={control}
          name="location"
          label={t('schedule.place')}
          placeholder={t('common:optional')}
        />
      </FormSection>

      {replacing && (
        <ConfirmSheet
          look="main"
          title={t('schedule.replace')}
          text={t('schedule.replaceText', {
            start: `${format.date(replacing.startDate)}, ${format.wallTime(replacing.transferTime)}`,
            children: names.children(replacing.childIds),
          })}
          confirmLabel={t('schedule.replaceConfirm')}
          onConfirm={() => save(replacing)}
          onClose={() => setReplacing(null)}
        />
      )}
    </EditorPage>
  );
};
