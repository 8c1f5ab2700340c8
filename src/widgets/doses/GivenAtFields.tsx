import { dateAt, givenInstant, likelyDayOf, plusDays, timeAt } from '@twinporch/domain';
import type { Instant, PlainDate, WallTime } from '@twinporch/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useNow, useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Field } from '../../shared/ui/Field.tsx';
import { PickerField } from '../../shared/ui/PickerField.tsx';

type GivenAtFieldsProps = {
  value: Instant;
  error?: string;
  onChange: (givenAt: Instant) => void;
  /** The field that shares the time's line. */
  beside: ReactNode;
};

/** The time of a dose. Once the time has been opened, its day can be changed too. */
export const GivenAtFields = ({ value, error, onChange, beside }: GivenAtFieldsProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { MomentPicker } = useServices();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const now = useNow();
  const today = useToday();
  const [picking, setPicking] = useState<'time' | 'date' | null>(null);
  const [dayChoice, setDayChoice] = useState<'hidden' | 'guessed' | 'chosen'>('hidden');

  const day = dateAt(value, zone);
  const time = timeAt(value, zone);
  const yesterday = plusDays(today, -1);
  const isNearby = day === today || day === yesterday;

  const pickTime = (picked: WallTime): void => {
    setPicking(null);
    if (dayChoice === 'hidden') setDayChoice('guessed');
    const pickedDay = dayChoice === 'chosen' ? day : likelyDayOf(picked, now, zone);
    onChange(givenInstant(pickedDay, picked, now, zone));
  };
  const pickDay = (picked: PlainDate): void => {
    setPicking(null);
    setDayChoice('chosen');
    onChange(givenInstant(picked, time, now, zone));
  };
  const pickers = {
    time: { title: t('log.givenAt'), value: time, onPick: pickTime },
    date: { title: t('log.day'), value: day, onPick: pickDay },
  };

  return (
    <>
      <Columns>
        {beside}
        <PickerField
          label={t('log.givenAt')}
          text={format.dayAndTime(value)}
          error={error}
          onPress={() => setPicking('time')}
        />
      </Columns>
      {dayChoice !== 'hidden' && (
        <Field label={t('log.day')}>
          <RadioChips
            choices={[
              { value: today, label: t('common:time.today') },
              { value: yesterday, label: t('common:time.yesterday') },
              { value: null, label: isNearby ? t('log.earlierDay') : format.date(day) },
            ]}
            value={isNearby ? day : null}
            onChange={picked => (picked ? pickDay(picked) : setPicking('date'))}
          />
        </Field>
      )}
      {picking && (
        <MomentPicker
          {...pickers[picking]}
          mode={picking}
          doneLabel={t('common:done')}
          onDismiss={() => setPicking(null)}
        />
      )}
    </>
  );
};
