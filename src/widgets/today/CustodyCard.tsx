import { placeOfTransfer } from '@twinporch/domain';
import type { CustodyNow, Instant, Transfer, Whereabouts } from '@twinporch/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { formatDuration } from '../../features/time/timeFormat.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { useCustodyNow, useThisMinute } from '../../features/today/useCustodyNow.ts';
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

type CountdownCardProps = { label: string; at: Instant; place?: string; children: ReactNode };

const CountdownCard = ({ label, at, place, children }: CountdownCardProps) => {
  const { t } = useTranslation('today');
  const format = useTimeFormat();
  const countdown = t('custody.countdown', { duration: formatDuration(at - useThisMinute()) });
  return (
    <HeaderCard label={dotted(label, countdown)} headline={format.dayAndTime(at)} text={place}>
      {children}
    </HeaderCard>
  );
};

/** Leads with whatever comes first: the next transfer, or the end of a stay that nobody takes over. */
const NextChange = ({ whereabouts, nextTransfers }: CustodyNow) => {
  const { t } = useTranslation('today');
  const [next] = nextTransfers;
  const [first, second] = whereabouts;
  const stayEnds = whereabouts.flatMap(({ gapFrom }) => gapFrom ?? []);
  const label = t('custody.nextTransfer');
  const homes = whereabouts.map(group => (
    <WhereaboutsLine key={group.childIds[0]} whereabouts={group} />
  ));
  const moves = nextTransfers.map(transfer => (
    <TransferLine key={transfer.childIds[0]} transfer={transfer} dated={stayEnds.length > 0} />
  ));

  if (stayEnds.length > 0) {
    return (
      <CountdownCard label={t('custody.stayEnds')} at={Math.min(...stayEnds)}>
        {homes}
        {next && <View style={styles.rule} />}
        {moves}
      </CountdownCard>
    );
  }
  if (!next) {
    return (
      <HeaderCard label={label} headline={t('custody.noTransfer')}>
        {homes}
      </HeaderCard>
    );
  }
  if (first && !second && isStraightHandover(next, first)) {
    return (
      <CountdownCard label={label} at={next.at} place={placeOfTransfer(next)}>
        <TransferLine transfer={next} whereabouts={first} />
      </CountdownCard>
    );
  }
  return (
    <CountdownCard label={label} at={next.at}>
      {moves}
      <View style={styles.rule} />
      {homes}
    </CountdownCard>
  );
};

/** Who has each child, and when that changes. */
export const CustodyCard = () => {
  const router = useRouter();
  const custody = useCustodyNow();
  const [next] = custody.nextTransfers;
  const leadsWithTransfer = next && custody.whereabouts.every(({ gapFrom }) => gapFrom === null);

  const open = (): void =>
    leadsWithTransfer
      ? router.navigate('EventDetail', { eventId: next.block.event.id, date: next.block.date })
      : router.navigate('Tabs', { screen: 'CalendarTab' });

  return (
    <Tappable onPress={open}>
      <NextChange {...custody} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colours.faintWhite },
});
