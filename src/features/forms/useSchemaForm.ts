import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { hideToast } from '../../shared/ui/Toasts.tsx';
import { refusalIn } from '../api/failure.ts';
import { useAction } from '../api/useAction.ts';

export type SchemaFormOptions<Typed extends FieldValues, Parsed> = {
  schema: z.ZodType<Parsed, Typed>;
  initial: DefaultValues<Typed>;
  onSubmit: (values: Parsed) => Promise<unknown>;
  /** Called when the schema or the server faults a field. */
  onInvalid?: () => void;
};

export type SchemaForm<Typed extends FieldValues, Parsed> = {
  form: UseFormReturn<Typed, unknown, Parsed>;
  submit: () => Promise<void>;
  submitting: boolean;
};

/**
 * A form checked by the schema that the server uses too. A refusal that names one of its fields
 * shows under that field, and any other failure in a toast. What was typed stays.
 */
export const useSchemaForm = <Typed extends FieldValues, Parsed>({
  schema,
  initial,
  onSubmit,
  onInvalid,
}: SchemaFormOptions<Typed, Parsed>): SchemaForm<Typed, Parsed> => {
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const isOwnField = (name = ''): name is Path<Typed> => name in form.getValues();

  const send = async (values: Parsed): Promise<void> => {
    // An earlier try's "Not saved" must not linger over this one's success.
    hideToast();
    try {
      await onSubmit(values);
    } catch (error) {
      const refusal = refusalIn(error);
      if (!refusal || !isOwnField(refusal.field)) throw error;
      form.setError(refusal.field, { message: refusal.message }, { shouldFocus: true });
      onInvalid?.();
    }
  };
  const { run, busy } = useAction(() => form.handleSubmit(send, onInvalid)());
  return { form, submit: run, submitting: busy };
};
