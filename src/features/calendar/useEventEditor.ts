import {
  eventFaults,
  eventFormSchema,
  fieldsOfForm,
  findOverlap,
  isRegularBlock,
  planEdit,
  planNewEvent,
} from '@twinporch/domain';
import type {
  EventFields,
  EventForm,
  FamilyEvent,
  Occurrence,
  Overlap,
  PlainDate,
} from '@twinporch/domain';
import { t } from 'i18next';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { showToast } from '../../shared/ui/Toasts.tsx';
import { createEvent, updateEvent } from '../api/events.ts';
import { useWrite } from '../api/useWrite.ts';
import { useEditor, type EditorControls } from '../forms/useEditor.ts';
import type { Routes } from '../navigation/routes.ts';
import { useRouter } from '../navigation/useRouter.ts';
import { selectFamilyId, selectZone } from '../records/selectors.ts';
import { useNames } from '../records/useNames.ts';
import { useSelect } from '../store/hooks.ts';
import { useToday } from '../time/useNow.ts';
import { selectEvents } from './selectors.ts';
import { useEventsFrom } from './useEventsFrom.ts';
import { useOccurrence } from './useOccurrence.ts';
import { useStartingForm } from './useStartingForm.ts';

export type EventEditor = EditorControls & {
  form: UseFormReturn<EventForm, unknown, EventFields>;
  values: EventForm;
  change: (values: Partial<EventForm>) => void;
  overlap: Overlap | null;
  /** The regular block that is being edited. It stays as it is if the edit becomes a swap. */
  regularBlock: Occurrence | null;
  /** What happened to the event on another phone since the editor opened. */
  meanwhile: 'gone' | { changedBy: string } | null;
};

const newsOf = (opened?: FamilyEvent, current?: FamilyEvent): EventEditor['meanwhile'] => {
  if (!opened) return null;
  if (!current) return 'gone';
  const isSame = current.updatedAt === opened.updatedAt && current.updatedBy === opened.updatedBy;
  return isSame ? null : { changedBy: current.updatedBy };
};

const tabAfterSaving = (date: PlainDate, fromToday = false): Routes['Tabs'] =>
  fromToday
    ? { screen: 'TodayTab', params: { screen: 'Today', pop: true } }
    : { screen: 'CalendarTab', params: { screen: 'Calendar', params: { date }, pop: true } };

export const useEventEditor = (params: Routes['EventEditor']): EventEditor => {
  const router = useRouter();
  const write = useWrite();
  const names = useNames();
  const today = useToday();
  const zone = useSelect(selectZone);
  const familyId = useSelect(selectFamilyId);
  const events = useSelect(selectEvents);

  const reach = { scope: params.scope ?? 'all', date: params.date ?? today };
  const occurrence = useOccurrence(params.eventId, reach.date);
  const event = params.asSwap ? undefined : occurrence?.event;
  const [opened] = useState(event);
  // A save reaches the store before the editor closes, and must not read as a clash or as news.
  const [sent, setSent] = useState(false);

  const overlapOf = (fields: EventFields): Overlap | null => {
    if (fields.type !== 'custody' || eventFaults(fields, zone).length > 0) return null;
    const change = event ? planEdit(event, fields, reach, zone) : planNewEvent(fields);
    return findOverlap(events, change, zone);
  };

  const send = async (fields: EventFields): Promise<void> => {
    setSent(true);
    try {
      await write(http =>
        event ? updateEvent(http, event.id, reach, fields) : createEvent(http, familyId, fields),
      );
    } catch (error) {
      setSent(false);
      throw error;
    }
  };

  const editor = useEditor({
    schema: eventFormSchema(zone),
    initial: useStartingForm(params, occurrence),
    onSubmit: async (fields): Promise<void> => {
      const overlap = overlapOf(fields);
      if (overlap) {
        const parent = names.person(overlap.block.event.custodyParentId);
        return showToast(t('calendar:overlap.notSaved', { parent }), 'error');
      }
      await send(fields);
      if (!router.isFocused()) return;
      editor.close();
      router.navigate('Tabs', tabAfterSaving(values.startDate, params.fromToday), { pop: true });
    },
  });
  const { form } = editor;
  const values = form.watch();
  useEventsFrom(values.startDate);

  return {
    ...editor,
    values,
    change: changed => {
      form.setValues(changed, { shouldDirty: true });
      if (form.formState.isSubmitted) form.trigger();
    },
    overlap: sent ? null : overlapOf(fieldsOfForm(values, zone)),
    regularBlock: event && isRegularBlock(event) ? occurrence : null,
    meanwhile: sent ? null : newsOf(opened, event),
  };
};
