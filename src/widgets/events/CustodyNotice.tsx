import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import type { EventEditor } from '../../features/calendar/useEventEditor.ts';
import { useWording } from '../../features/calendar/wording.ts';
import { useNames } from '../../features/records/useNames.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';

/** How the block in the editor sits with the others: in their way, or over them as a swap. */
export const CustodyNotice = ({ editor }: { editor: EventEditor }) => {
  const { t } = useTranslation('calendar');
  const names = useNames();
  const wording = useWording();
  const { overlap, regularBlock, values, change } = editor;

  if (overlap) {
    const { block, childIds, withItself } = overlap;
    const parentId = block.event.custodyParentId;
    const stay = wording.stay(childIds, parentId, block);
    return (
      <Notice
        tone="error"
        title={t('overlap.title', { parent: names.person(parentId) })}
        text={withItself ? `${stay} ${t('overlap.withItself')}` : stay}
      >
        {!values.rrule && !values.isSwap && (
          <Button
            small
            look="onTint"
            icon={ArrowLeftRight}
            label={t('overlap.makeSwap')}
            onPress={() => change({ isSwap: true })}
          />
        )}
      </Notice>
    );
  }

  if (!values.isSwap) return null;

  const text = regularBlock
    ? t('swap.blockStays', {
        parent: names.person(regularBlock.event.custodyParentId),
        start: wording.dateAndTime(regularBlock.start),
        end: wording.dateAndTime(regularBlock.end),
      })
    : t('swap.text');
  return (
    <Notice tone="accent" icon={ArrowLeftRight} title={t('swap.title')} text={text}>
      <Button
        small
        look="onTint"
        label={t('swap.undo')}
        onPress={() => change({ isSwap: false })}
      />
    </Notice>
  );
};
