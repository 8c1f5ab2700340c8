import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { showToast } from '../../shared/ui/Toasts.tsx';
import { useSchemaForm, type SchemaForm, type SchemaFormOptions } from './useSchemaForm.ts';

export type EditorControls = {
  submit: () => Promise<void>;
  submitting: boolean;
  /** Leaves the screen without asking. Call it once the record is saved or deleted. */
  close: () => void;
  /** Set while the person is being asked whether to leave with unsaved changes. */
  leaving: { discard: () => void; stay: () => void } | null;
};

/** A screen's form. Leaving it with unsaved changes asks first. Pair it with `EditorPage`. */
export const useEditor = <Typed extends FieldValues, Parsed>(
  options: Omit<SchemaFormOptions<Typed, Parsed>, 'onInvalid'>,
): SchemaForm<Typed, Parsed> & EditorControls => {
  const navigation = useNavigation();
  // The field at fault may be scrolled out of sight.
  const schemaForm = useSchemaForm({
    ...options,
    onInvalid: () => showToast(t('checkFields'), 'error'),
  });
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const closing = useRef(false);

  usePreventRemove(schemaForm.form.formState.isDirty, ({ data }) => {
    if (closing.current) navigation.dispatch(data.action);
    else setHeldExit(data.action);
  });

  return {
    ...schemaForm,
    close: () => {
      closing.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
    leaving: heldExit && {
      discard: () => navigation.dispatch(heldExit),
      stay: () => setHeldExit(null),
    },
  };
};
