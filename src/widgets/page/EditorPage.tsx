import { useTranslation } from 'react-i18next';

import type { EditorControls } from '../../features/forms/useEditor.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { ConfirmSheet } from './ConfirmSheet.tsx';
import { FormPage } from './FormPage.tsx';
import type { PageProps } from './Page.tsx';

type EditorPageProps = PageProps & {
  editor: EditorControls;
  saveLabel?: string;
  /** Keeps Save open while the family is read-only. */
  evenAfterTrial?: boolean;
};

export const EditorPage = ({ editor, saveLabel, evenAfterTrial, ...page }: EditorPageProps) => {
  const { t } = useTranslation();
  const { readOnly } = useAccess();
  const { submit, submitting, leaving } = editor;

  return (
    <>
      <FormPage
        {...page}
        footer={
          <Button
            label={saveLabel ?? t('save')}
            onPress={submit}
            busy={submitting}
            disabled={readOnly && !evenAfterTrial}
          />
        }
      />
      {leaving && (
        <ConfirmSheet
          title={t('discard.title')}
          text={t('discard.text')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={leaving.discard}
          onClose={leaving.stay}
        />
      )}
    </>
  );
};
