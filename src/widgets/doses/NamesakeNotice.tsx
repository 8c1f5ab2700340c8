import { StackActions } from '@react-navigation/native';
import { namesakesOf } from '@twinporch/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectMedications } from '../../features/doses/selectors.ts';
import { medicationTitle } from '../../features/doses/wording.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import type { MedicationControl } from './ScheduleSection.tsx';

type NamesakeNoticeProps = { control: MedicationControl; childId: string; medicationId?: string };

/** Points to the child's other medication of the name being typed. */
export const NamesakeNotice = ({ control, childId, medicationId }: NamesakeNoticeProps) => {
  const { t } = useTranslation('doses');
  const router = useRouter();
  const child = useNames().children([childId]);
  const name = useWatch({ control, name: 'name' });
  const others = namesakesOf({ childId, name }, useSelect(selectMedications)).filter(
    ({ id }) => id !== medicationId,
  );
  const namesake = others.find(other => other.active) ?? others[0];
  if (!namesake) return null;

  const title = t(namesake.active ? 'editor.namesake' : 'editor.namesakeStopped', {
    child,
    name: medicationTitle(namesake),
  });
  const open = (): void =>
    router.dispatch(
      StackActions.replace('MedicationEditor', { childId, medicationId: namesake.id }),
    );

  return (
    <Notice tone="accent" title={title} text={t('editor.namesakeText')}>
      <Button small look="onTint" label={t('editor.openNamesake')} onPress={open} />
    </Notice>
  );
};
