import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button.tsx';

const NOTICE_MS = 700;

type WarningButtonsProps = {
  confirmLabel: string;
  busy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** They ignore taps at first, so one meant for the button that stood here does nothing unread. */
export const WarningButtons = ({
  confirmLabel,
  busy,
  onConfirm,
  onCancel,
}: WarningButtonsProps) => {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), NOTICE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Button label={t('cancel')} onPress={onCancel} disabled={isNew || busy} />
      <Button
        look="warning"
        label={confirmLabel}
        onPress={onConfirm}
        disabled={isNew}
        busy={busy}
      />
    </>
  );
};
