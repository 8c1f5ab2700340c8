import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/api/useAction.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';

type ConfirmSheetProps = {
  title: string;
  /** Names what will change or be lost. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  look?: 'danger' | 'main';
  /** The sheet closes when this succeeds. A failure shows in a toast. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export const ConfirmSheet = ({
  confirmLabel,
  cancelLabel,
  look = 'danger',
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    sheet.onClose();
  });

  return (
    <Sheet {...sheet} held={confirm.busy}>
      {children}
      <Button look={look} label={confirmLabel} onPress={confirm.run} busy={confirm.busy} />
      <Button
        look="quiet"
        label={cancelLabel ?? t('cancel')}
        onPress={sheet.onClose}
        disabled={confirm.busy}
      />
    </Sheet>
  );
};
