import { EDIT_SCOPES, type EditScope } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/api/useAction.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';

type ScopeSheetProps = {
  title: string;
  text?: string;
  look: 'accent' | 'danger';
  /** The sheet closes when this succeeds. A failure shows in a toast. */
  onChoose: (scope: EditScope) => unknown;
  onClose: () => void;
};

/** Asks which occurrences of a repeating event an action is for. */
export const ScopeSheet = ({ look, onChoose, ...sheet }: ScopeSheetProps) => {
  const { t } = useTranslation(['calendar', 'common']);
  const choose = useAction(async (scope: EditScope) => {
    await onChoose(scope);
    sheet.onClose();
  });

  return (
    <Sheet {...sheet}>
      {EDIT_SCOPES.map(scope => (
        <Button
          key={scope}
          look={look}
          label={t(`scope.${scope}`)}
          disabled={choose.busy}
          onPress={() => choose.run(scope)}
        />
      ))}
      <Button look="quiet" label={t('common:cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
};
