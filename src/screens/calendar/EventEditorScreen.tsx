import { distinct, sortedBy, type EditScope } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { useEventEditor } from '../../features/calendar/useEventEditor.ts';
import { reminderText } from '../../features/calendar/wording.ts';
import type { Routes, ScreenProps } from '../../features/navigation/routes.ts';
import { useNames } from '../../features/records/useNames.ts';
import { Notice } from '../../shared/ui/Notice.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { RepeatSection } from '../../widgets/events/RepeatSection.tsx';
import { WhatSection } from '../../widgets/events/WhatSection.tsx';
import { WhenSection } from '../../widgets/events/WhenSection.tsx';
import { FormCheckChips, FormText } from '../../widgets/fields/FormFields.tsx';
import { EditorPage } from '../../widgets/page/EditorPage.tsx';

const USUAL_OFFSETS_MIN = [0, 15, 30, 60, 120, 1440];

const purposeOf = ({
  eventId,
  scope,
  asSwap,
}: Routes['EventEditor']): EditScope | 'new' | 'newSwap' | 'edit' => {
  if (asSwap) return 'newSwap';
  return eventId ? (scope ?? 'edit') : 'new';
};

export const EventEditorScreen = ({ route: { params } }: ScreenProps<'EventEditor'>) => {
  const { t } = useTranslation(['calendar', 'common']);
  const names = useNames();
  const editor = useEventEditor(params);
  const { values, meanwhile } = editor;
  const { control } = editor.form;
  const optional = { control, placeholder: t('common:optional') };
  const purpose = purposeOf(params);
  const offsets = sortedBy(
    distinct([...USUAL_OFFSETS_MIN, ...values.reminderOffsetsMin]),
    offset => offset,
  );

  const news =
    meanwhile === 'gone' ? (
      <Notice tone="warning" title={t('editor.gone')} text={t('editor.goneText')} />
    ) : (
      meanwhile && (
        <Notice
          tone="warning"
          title={t('editor.changed', { name: names.person(meanwhile.changedBy) })}
          text={t('editor.changedText')}
        />
      )
    );

  return (
    <EditorPage title={t(`editor.${purpose}`)} editor={editor} panel={news}>
      <WhatSection editor={editor} isNew={purpose === 'new'} />
      <WhenSection editor={editor} isNew={purpose === 'new'} />
      {purpose !== 'this' && !values.isSwap && <RepeatSection editor={editor} />}
      <FormSection>
        <FormText {...optional} name="location" label={t('editor.location')} />
        <FormText {...optional} name="notes" label={t('editor.notes')} multiline />
      </FormSection>
      <FormSection>
        <FormCheckChips
          control={control}
          name="reminderOffsetsMin"
          label={t('reminders.label')}
          choices={offsets.map(value => ({ value, label: reminderText(value) }))}
        />
      </FormSection>
    </EditorPage>
  );
};
