import { useTranslation } from 'react-i18next';

import { selectChildren, selectMe } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectCustodyBlocks } from '../../features/today/selectors.ts';
import type { DayPlan } from '../../features/today/useDayPlan.ts';
import { CustodyCard } from './CustodyCard.tsx';
import { GlanceCard } from './GlanceCard.tsx';
import { HeaderCard } from './HeaderCard.tsx';

/** What Today opens with: custody where the family shares it, else the day in numbers. */
export const LeadCard = ({ plan }: { plan: DayPlan }) => {
  const { t } = useTranslation('today');
  const me = useSelect(selectMe);
  const hasChildren = useSelect(selectChildren).length > 0;
  const sharesCustody = useSelect(selectCustodyBlocks).length > 0;

  if (hasChildren) return sharesCustody ? <CustodyCard /> : <GlanceCard plan={plan} />;
  return (
    <HeaderCard
      headline={t('welcome.headline', { name: me.displayName })}
      text={t('welcome.text')}
    />
  );
};
