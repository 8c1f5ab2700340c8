import { StackActions, useNavigation } from '@react-navigation/native';
import { occurrencesIn, type Occurrence } from '@twinporch/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { selectEvents } from '../../features/calendar/selectors.ts';
import { useOpenEditor } from '../../features/calendar/useOpenEditor.ts';
import { useWording } from '../../features/calendar/wording.ts';
import { selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';

/** Says where swaps take a regular block's place, so that its detail gives no second answer. */
export const SwapsOverBlock = ({ block, canAdd }: { block: Occurrence; canAdd: boolean }) => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const openEditor = useOpenEditor(block.event.id, block.date);
  const wording = useWording();
  const zone = useSelect(selectZone);
  const swapEvents = useSelect(selectEvents).filter(
    ({ isSwap, childIds }) => isSwap && childIds.some(id => block.event.childIds.includes(id)),
  );
  const swaps = occurrencesIn(swapEvents, block, zone);
  if (swaps.length === 0 && !canAdd) return null;

  const open = ({ event, date }: Occurrence): void =>
    navigation.dispatch(StackActions.push('EventDetail', { eventId: event.id, date }));

  return (
    <FormSection>
      {swaps.map(swap => (
        <Notice
          key={swap.event.id}
          tone="accent"
          icon={ArrowLeftRight}
          title={t('detail.swapped')}
          text={wording.stay(swap.event.childIds, swap.event.custodyParentId, swap)}
        >
          <Button small look="onTint" label={t('detail.openSwap')} onPress={() => open(swap)} />
        </Notice>
      ))}
      {canAdd && (
        <Button
          icon={ArrowLeftRight}
          label={t('detail.swap')}
          onPress={() => openEditor({ asSwap: true })}
        />
      )}
    </FormSection>
  );
};
