import { placeOfTransfer, type Transfer, type Whereabouts } from '@twinporch/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectMe } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { neutralSwatch } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';

const BADGE_SIZE = 34;
const MIN_TEXT_WIDTH = 130;

const HomeBadge = ({ parentId }: { parentId: string | null }) =>
  parentId ? (
    <PersonBadge userId={parentId} size={BADGE_SIZE} />
  ) : (
    <IconBadge icon={Minus} swatch={neutralSwatch} size={BADGE_SIZE} />
  );

type LineProps = { title: string; detail: string; note?: string; children: ReactNode };

/** Large text moves below the badges. */
const Line = ({ title, detail, note, children }: LineProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={styles.badges}>{children}</View>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="row" colour="white">
          {title}
        </Text>
        {detail !== '' && <Text colour="white">{detail}</Text>}
        {note !== undefined && <Text colour="white">{note}</Text>}
      </View>
    </View>
  );
};

const useWithWhom = (): ((whereabouts: Whereabouts) => string) => {
  const { t } = useTranslation('today');
  const names = useNames();
  const me = useSelect(selectMe);
  return ({ parentId }) => {
    if (!parentId) return t('custody.notScheduled');
    if (parentId === me.userId) return t('custody.withYou');
    return t('custody.withParent', { name: names.person(parentId) });
  };
};

export const WhereaboutsLine = ({ whereabouts }: { whereabouts: Whereabouts }) => {
  const { t } = useTranslation('today');
  const names = useNames();
  const format = useTimeFormat();
  const withWhom = useWithWhom();
  const { childIds, parentId, gapFrom } = whereabouts;
  const until = gapFrom ? t('custody.until', { moment: format.moment(gapFrom) }) : undefined;

  return (
    <Line title={names.children(childIds)} detail={withWhom(whereabouts)} note={until}>
      <HomeBadge parentId={parentId} />
    </Line>
  );
};

type TransferLineProps = {
  transfer: Transfer;
  /** Where the children are until then. Without it, the line names the place of the transfer. */
  whereabouts?: Whereabouts;
  /** Says when it is, for a card whose headline does not. */
  dated?: boolean;
};

export const TransferLine = ({ transfer, whereabouts, dated }: TransferLineProps) => {
  const { t } = useTranslation('today');
  const names = useNames();
  const withWhom = useWithWhom();
  const me = useSelect(selectMe);
  const format = useTimeFormat();
  const { at, fromParentId, toParentId, childIds } = transfer;

  const title = t(toParentId === me.userId ? 'custody.toYou' : 'custody.toParent', {
    count: childIds.length,
    children: names.children(childIds),
    name: names.person(toParentId),
  });
  const detail = whereabouts ? withWhom(whereabouts) : placeOfTransfer(transfer);
  const when = dated ? dotted(t('custody.nextTransfer'), format.moment(at)) : undefined;
  return (
    <Line title={title} detail={detail} note={when}>
      <HomeBadge parentId={fromParentId} />
      <Icon icon={ArrowRight} colour="white" size={18} />
      <HomeBadge parentId={toParentId} />
    </Line>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
