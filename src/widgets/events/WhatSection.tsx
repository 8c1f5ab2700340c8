import { custodyTitle, DAY, distinct, EVENT_TYPES, timesLasting } from '@twinporch/domain';
import type { EventForm, EventType } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventEditor } from '../../features/calendar/useEventEditor.ts';
import { selectChildren, selectMe, selectParents } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';
import { Field } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { FormCheckChips, FormText } from '../fields/FormFields.tsx';

/** An event's type, title and children, and a custody block's parent. */
export const WhatSection = ({ editor, isNew }: { editor: EventEditor; isNew: boolean }) => {
  const { t } = useTranslation('calendar');
  const names = useNames();
  const me = useSelect(selectMe);
  const parents = useSelect(selectParents);
  const children = useSelect(selectChildren);
  const { values, change, form } = editor;
  const { defaultValues: initial, errors } = form.formState;

  // A stored block may keep a parent who has left the family.
  const parentIds = distinct([
    ...parents.map(parent => parent.userId),
    initial?.custodyParentId ?? me.userId,
  ]);

  /** The title follows the parent until someone types their own. */
  const withParent = (custodyParentId: string | null): Partial<EventForm> => {
    const titleFor = (id: string | null): string => (id ? custodyTitle(names.person(id)) : '');
    const isTyped = values.title !== '' && values.title !== titleFor(values.custodyParentId);
    return { custodyParentId, title: isTyped ? values.title : titleFor(custodyParentId) };
  };

  const chooseType = (type: EventType): void => {
    if (type === values.type) return;
    if (type !== 'custody') return change({ type, isSwap: false, ...withParent(null) });

    const timesAreUnchosen =
      isNew && values.endTime === initial?.endTime && values.endDate === values.startDate;
    const times = timesAreUnchosen && timesLasting(values.startDate, '17:00', 2 * DAY);
    change({ type, allDay: false, ...times, ...withParent(me.userId) });
  };

  return (
    <FormSection>
      <RadioChips
        choices={EVENT_TYPES.map(value => ({ value, label: t(`types.${value}`) }))}
        value={values.type}
        onChange={chooseType}
      />
      <FormText control={form.control} name="title" label={t('editor.title')} />
      {(children.length > 0 || values.type === 'custody') && (
        <View style={styles.people}>
          <View style={styles.column}>
            <FormCheckChips
              control={form.control}
              name="childIds"
              label={t('children')}
              choices={children.map(child => ({ value: child.id, label: child.name }))}
            />
          </View>
          {values.type === 'custody' && (
            <View style={styles.column}>
              <Field label={t('editor.with')} error={errors.custodyParentId?.message}>
                <RadioChips
                  choices={parentIds.map(value => ({ value, label: names.person(value) }))}
                  value={values.custodyParentId}
                  onChange={parentId => change(withParent(parentId))}
                />
              </Field>
            </View>
          )}
        </View>
      )}
    </FormSection>
  );
};

const styles = StyleSheet.create({
  // Side by side while the names fit on one line.
  people: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, rowGap: 12 },
  column: { flexGrow: 1, maxWidth: '100%' },
});
