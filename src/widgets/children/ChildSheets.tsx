import type { Child } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteChild } from '../../features/api/children.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { formatDate } from '../../features/time/timeFormat.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Field } from '../../shared/ui/Field.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { Consequences } from '../members/Consequences.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

type ChildSheetProps = { child: Child; onClose: () => void };

/** What the parents wrote about a child, for someone who cannot edit it. */
export const AboutChildSheet = ({ child, onClose }: ChildSheetProps) => {
  const { t } = useTranslation(['family', 'common']);
  const facts = [
    {
      label: t('child.birthDate'),
      text: child.birthDate && formatDate(child.birthDate, 'LLLL d, yyyy'),
    },
    { label: t('child.allergies'), text: child.allergies },
    { label: t('child.notes'), text: child.notes },
  ];

  return (
    <Sheet title={child.name} onClose={onClose}>
      {facts.map(({ label, text }) => (
        <Field key={label} label={label}>
          <Text selectable variant="row" weight="regular" style={styles.fact}>
            {text || t('child.notEntered')}
          </Text>
        </Field>
      ))}
      <Button look="quiet" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
};

export const DeleteChildSheet = ({
  child,
  onDeleted,
  onClose,
}: ChildSheetProps & { onDeleted: () => void }) => {
  const { t } = useTranslation('family');
  const write = useWrite();
  const { id, name } = child;

  return (
    <ConfirmSheet
      title={t('deleteChild.title', { name })}
      text={t('deleteChild.text')}
      confirmLabel={t('deleteChild.confirm')}
      onConfirm={() => write(http => deleteChild(http, id)).then(onDeleted)}
      onClose={onClose}
    >
      <Consequences
        tasks={t('deleteChild.tasks', { name })}
        custody={t('deleteChild.custody', { name })}
        doses={t('deleteChild.doses', { name })}
      />
    </ConfirmSheet>
  );
};

const styles = StyleSheet.create({
  fact: { paddingHorizontal: sizes.inset - sizes.edge },
});
