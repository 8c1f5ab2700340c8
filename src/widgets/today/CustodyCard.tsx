import { MINUTE, placeOfTransfer, type Transfer, type Whereabouts } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { formatDuration } from '../../features/time/timeFormat.ts';
import { useClockValue } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { useCustodyNow } from '../../features/today/useCustodyNow.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { colours } from '../../shared/theme.ts';
import { Tappable } from '../../shared/ui/Tappable.tsx';
import { TransferLine, WhereaboutsLine } from './CustodyLines.tsx';
import { HeaderCard } from './HeaderCard.tsx';

/** One line can then say both where the children are and where they go. */
const isStraightHandover = (transfer: Transfer, { childIds, parentId }: Whereabouts): boolean =>
  parentId !== null &&
  transfer.fromParentId === parentId &&
  transfer.childIds.length === childIds.length;

/** The next transfer, and who has each child until then. */
export const CustodyCard = () => {
  const { t } = useTranslation('today');
  const router = useRouter();
  const format = useTimeFormat();
  // Whole minutes, so that the countdown agrees with the clock in the status bar.
  const thisMinute = useClockValue(now => now - (now % MINUTE));
  const { whereabouts, nextTransfers } = useCustodyNow(thisMinute);

  const [next] = nextTransfers;
  const together = whereabouts.length === 1 ? whereabouts[0] : undefined;
  const fitsOneLine = next && together && isStraightHandover(next, together);
  const countdown =
    next && t('custody.countdown', { duration: formatDuration(next.at - thisMinute) });

  const open = (): void =>
    next
      ? router.navigate('EventDetail', { eventId: next.block.event.id, date: next.block.date })
      : router.navigate('Tabs', { screen: 'CalendarTab' });

  return (
    <Tappable onPress={open}>
      <HeaderCard
        label={dotted(t('custody.nextTransfer'), countdown)}
        headline={next ? format.dayAndTime(next.at) : t('custody.noTransfer')}
        text={fitsOneLine ? placeOfTransfer(next) : undefined}
      >
        {fitsOneLine ? (
          <TransferLine transfer={next} whereabouts={together} />
        ) : (
          <>
            {nextTransfers.map(transfer => (
              <TransferLine key={transfer.childIds[0]} transfer={transfer} />
            ))}
            <View style={styles.rule} />
            {whereabouts.map(group => (
              <WhereaboutsLine key={group.childIds[0]} whereabouts={group} />
            ))}
          </>
        )}
      </HeaderCard>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colours.faintWhite },
});
