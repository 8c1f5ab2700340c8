import { FIRST_YEAR, firstDayOf, LAST_YEAR, plusMonths, type PlainMonth } from '@twinporch/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDate, formatMonth } from '../../features/time/timeFormat.ts';
import { colours, sizes } from '../../shared/theme.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { Stepper } from '../../shared/ui/Stepper.tsx';
import { Tappable } from '../../shared/ui/Tappable.tsx';
import { Text } from '../../shared/ui/Text.tsx';

/** What the margins, the chevron and the view switch take of the title's line. */
const TAKEN_WIDTH = 210;
const LETTER_WIDTH = 13.5;

type MonthTitleProps = { month: PlainMonth; onChange: (month: PlainMonth) => void };

const YearOfMonths = ({ month: shown, onChange }: MonthTitleProps) => {
  const { t } = useTranslation('calendar');
  const [year, setYear] = useState(Number(shown.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => plusMonths(`${year}-01`, index));

  return (
    <>
      <Stepper
        text={String(year)}
        value={year}
        onChange={setYear}
        min={FIRST_YEAR}
        max={LAST_YEAR}
        downLabel={t('month.previousYear')}
        upLabel={t('month.nextYear')}
      />
      <View style={styles.months}>
        {months.map(month => (
          <Tappable
            key={month}
            role="radio"
            aria-label={formatMonth(month)}
            aria-checked={month === shown}
            onPress={() => onChange(month)}
            style={[styles.month, month === shown && styles.shown]}
          >
            <Text variant="row" colour={month === shown ? 'white' : 'ink'}>
              {formatDate(firstDayOf(month), 'LLL')}
            </Text>
          </Tappable>
        ))}
      </View>
    </>
  );
};

/** The calendar's title, which opens a sheet to choose another month. */
export const MonthTitle = ({ month, onChange }: MonthTitleProps) => {
  const { t } = useTranslation('calendar');
  const { width, fontScale } = useWindowDimensions();
  const [choosing, setChoosing] = useState(false);
  const name = formatMonth(month);
  const fits = name.length * LETTER_WIDTH * fontScale <= width - TAKEN_WIDTH;

  const choose = (chosen: PlainMonth): void => {
    setChoosing(false);
    onChange(chosen);
  };

  return (
    <>
      <Tappable
        aria-label={t('month.choose', { month: name })}
        onPress={() => setChoosing(true)}
        style={styles.title}
      >
        <Text variant="title" style={styles.name}>
          {fits ? name : formatDate(firstDayOf(month), 'LLL yyyy')}
        </Text>
        <Icon icon={ChevronDown} colour="quietIcon" size={16} />
      </Tappable>
      {choosing && (
        <Sheet onClose={() => setChoosing(false)}>
          <YearOfMonths month={month} onChange={choose} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  title: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colours.field,
  },
  shown: { backgroundColor: colours.accentFill },
});
