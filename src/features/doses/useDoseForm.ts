import { nanoid } from '@reduxjs/toolkit';
import { amountField, doseEntrySchema, MINUTE, toIso } from '@twinporch/domain';
import type { Dose, Instant, Medication } from '@twinporch/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { showToast } from '../../shared/ui/Toasts.tsx';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm.ts';
import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import { useNow } from '../time/useNow.ts';
import { logDose } from './logDose.ts';
import { selectDoseLog } from './selectors.ts';
import {
  clashesAt,
  useClashWarning,
  useLimitWarnings,
  type DoseWarning,
} from './useDoseWarnings.ts';
import { unitName } from './wording.ts';

export type DoseFormProps = {
  medication: Medication;
  onSaving: (isSaving: boolean) => void;
  onClose: () => void;
};

type DoseForm = SchemaForm<z.input<typeof doseEntrySchema>, z.output<typeof doseEntrySchema>> & {
  unit: string;
  givenAt: Instant;
  givenAtError?: string;
  pickGivenAt: (givenAt: Instant) => void;
  isTooClose: boolean;
  /** Submitting confirms these, and nothing that arrives after this render. */
  warnings: DoseWarning[];
};

export const useDoseForm = ({ medication, onSaving, onClose }: DoseFormProps): DoseForm => {
  const { t } = useTranslation(['doses', 'common']);
  const dispatch = useStoreDispatch();
  const now = useNow();
  const [clientId] = useState(() => nanoid());
  // An edit in another home must not change the unit under an amount that is already typed.
  const [opened] = useState(medication);
  const [pickedAt, setPickedAt] = useState<Instant | null>(null);
  const [reported, setReported] = useState<Dose[]>([]);
  const { medications, doses } = useSelect(selectDoseLog);
  // The dose's own record can arrive before the reply does, and must not warn about itself.
  const log = { medications, doses: doses.filter(dose => dose.clientId !== clientId) };

  const givenAt = pickedAt ?? now - (now % MINUTE);
  const givenAtError = givenAt > now ? t('log.future') : undefined;
  const clashes = clashesAt(medication, log, givenAt, reported);

  const send = async (typed: z.output<typeof doseEntrySchema>): Promise<void> => {
    const confirmedDoseIds = clashes.map(({ id }) => id);
    const outcome = await dispatch(
      logDose(opened, { ...typed, clientId, givenAt: toIso(givenAt), confirmedDoseIds }),
    );
    if (outcome.kind === 'tooClose') return setReported([...reported, ...outcome.doses]);
    if (outcome.kind === 'unsaved') return showToast(t('log.unsaved'), 'error');
    showToast(t(`log.${outcome.kind}`));
    onClose();
  };

  const schemaForm = useSchemaForm({
    schema: doseEntrySchema,
    initial: { amount: String(opened.doseAmount), note: '' },
    onSubmit: async typed => {
      if (givenAtError) return showToast(t('common:checkFields'), 'error');
      onSaving(true);
      await send(typed).finally(() => onSaving(false));
    },
  });

  const typedAmount = useWatch({ control: schemaForm.form.control, name: 'amount' });
  const amount = amountField.safeParse(typedAmount).data ?? 0;
  const clashWarning = useClashWarning(medication, log, clashes);
  const limitWarnings = useLimitWarnings(medication, log, { opened, amount, givenAt });

  return {
    ...schemaForm,
    unit: unitName(opened.doseUnit, amount),
    givenAt,
    givenAtError,
    pickGivenAt: picked => {
      setPickedAt(picked);
      setReported([]);
    },
    isTooClose: clashes.length > 0,
    warnings: clashWarning ? [clashWarning, ...limitWarnings] : limitWarnings,
  };
};
