import {
  DAILY,
  daysBetweenRepeats,
  everyWeeks,
  MAX_INTERVAL_WEEKS,
  WEEKLY,
} from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import type { EventEditor } from '../../features/calendar/useEventEditor.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';
import { Field } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Stepper } from '../../shared/ui/Stepper.tsx';
import { FormDate } from '../fields/FormFields.tsx';

const FEWEST_WEEKS = 2;

export const RepeatSection = ({ editor: { values, change, form } }: { editor: EventEditor }) => {
  const { t } = useTranslation('calendar');
  const weeks = values.rrule ? daysBetweenRepeats(values.rrule) / 7 : 0;
  const choices = [
    { value: null, label: t('repeat.never') },
    { value: DAILY, label: t('repeat.daily') },
    { value: WEEKLY, label: t('repeat.weekly') },
    { value: everyWeeks(Math.max(weeks, FEWEST_WEEKS)), label: t('repeat.everyFewWeeks') },
  ];

  return (
    <FormSection>
      <Field label={t('repeat.label')} error={form.formState.errors.rrule?.message}>
        <RadioChips
          choices={choices}
          value={weeks === 1 ? WEEKLY : values.rrule}
          onChange={rrule => change({ rrule })}
        />
      </Field>
      {weeks >= FEWEST_WEEKS && (
        <Stepper
          text={t('repeat.everyWeeks', { weeks })}
          value={weeks}
          min={FEWEST_WEEKS}
          max={MAX_INTERVAL_WEEKS}
          downLabel={t('repeat.fewerWeeks')}
          upLabel={t('repeat.moreWeeks')}
          onChange={chosen => change({ rrule: everyWeeks(chosen) })}
        />
      )}
      {values.rrule !== null && (
        <FormDate
          control={form.control}
          name="until"
          label={t('repeat.until')}
          placeholder={t('repeat.noEnd')}
          optional
        />
      )}
    </FormSection>
  );
};
