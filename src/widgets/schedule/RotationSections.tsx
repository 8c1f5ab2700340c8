import { CUSTODY_PATTERNS, distinct, nightsOfPattern } from '@twinporch/domain';
import type { CustodyPattern, PlainDate } from '@twinporch/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNames } from '../../features/records/useNames.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { CheckChips, RadioChips } from '../../shared/ui/Chips.tsx';
import { Field } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { NightsGrid } from './NightsGrid.tsx';
import { NightsSplit } from './NightsSplit.tsx';

type RotationSectionsProps = {
  /** At least two. */
  parentIds: string[];
  nights: string[];
  monday: PlainDate;
  error?: string;
  onChange: (nights: string[]) => void;
};

/** A pattern fills the 14 nights from two parents. A tap gives one night to the next parent. */
export const RotationSections = ({
  parentIds,
  nights,
  monday,
  error,
  onChange,
}: RotationSectionsProps) => {
  const { t } = useTranslation('calendar');
  const names = useNames();
  const [pair, setPair] = useState(() => distinct([...nights, ...parentIds]).slice(0, 2));
  const switched = [...pair].reverse();

  const matches = (name: CustodyPattern): boolean =>
    [pair, switched].some(order => nightsOfPattern(name, order).join() === nights.join());
  const pattern = CUSTODY_PATTERNS.find(({ name }) => matches(name))?.name;

  const changePair = (chosen: string[]): void => {
    if (chosen.length < 2) return;
    const newPair = chosen.slice(-2);
    setPair(newPair);
    onChange(nights.map(parentId => newPair[pair.indexOf(parentId)] ?? parentId));
  };
  const parentAfter = (parentId: string): string =>
    parentIds[(parentIds.indexOf(parentId) + 1) % parentIds.length] ?? parentId;
  const passOn = (pressed: number): void =>
    onChange(
      nights.map((parentId, night) => (night === pressed ? parentAfter(parentId) : parentId)),
    );

  return (
    <>
      <FormSection>
        <Field label={t('schedule.pattern')}>
          <RadioChips
            choices={CUSTODY_PATTERNS.map(({ name }) => ({
              value: name,
              label: t(`schedule.patterns.${name}`),
            }))}
            value={pattern}
            onChange={name => name && onChange(nightsOfPattern(name, pair))}
          />
        </Field>
        {parentIds.length > 2 && (
          <Field label={t('schedule.between')}>
            <CheckChips
              choices={parentIds.map(value => ({ value, label: names.person(value) }))}
              value={pair}
              onChange={changePair}
            />
          </Field>
        )}
      </FormSection>
      <FormSection>
        <Field label={t('schedule.nights')} error={error}>
          <NightsGrid nights={nights} monday={monday} onPressNight={passOn} />
        </Field>
        <NightsSplit nights={nights} />
        <Button
          small
          look="accent"
          icon={ArrowLeftRight}
          label={t('schedule.switchParents')}
          onPress={() => changePair(switched)}
        />
      </FormSection>
    </>
  );
};
