import type { Child } from '@twinporch/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { sizes } from '../../shared/theme.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Segments } from '../../shared/ui/Segments.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';

const MAX_SEGMENTS = 3;

type ChildSwitchProps = { child: Child; onChange: (childId: string) => void };

/** Chooses whose medications show, and keeps that child's allergies in view. */
export const ChildSwitch = ({ child, onChange }: ChildSwitchProps) => {
  const { t } = useTranslation('doses');
  const choices = useSelect(selectChildren).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {choices.length > MAX_SEGMENTS ? (
        <RadioChips oneLine choices={choices} value={child.id} onChange={onChange} />
      ) : (
        <Segments choices={choices} value={child.id} onChange={onChange} />
      )}
      {child.allergies ? (
        <ScrollView
          key={child.id}
          persistentScrollbar
          alwaysBounceVertical={false}
          style={styles.frame}
          contentContainerStyle={styles.allergies}
        >
          <Icon icon={TriangleAlert} colour="error" size={18} />
          <Text weight="medium" colour="error" style={styles.text}>
            {t('list.allergies', { allergies: child.allergies })}
          </Text>
        </ScrollView>
      ) : null}
      <ZoneNote />
    </>
  );
};

const styles = StyleSheet.create({
  // The panel does not scroll, so a long list must leave room for the medications under it.
  frame: { flexGrow: 0, maxHeight: 94 },
  allergies: {
    flexDirection: 'row',
    gap: 8,
    paddingTop: 4,
    paddingHorizontal: sizes.inset - sizes.edge,
  },
  text: { flex: 1 },
});
