import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { selectFamily } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { FormPage } from '../../widgets/page/FormPage.tsx';
import { EntitlementCard } from '../../widgets/subscription/EntitlementCard.tsx';
import { PurchaseButtons } from '../../widgets/subscription/PurchaseButtons.tsx';

const TERMS = [
  { name: 'everyone', icon: Users, swatch: swatches.indigo },
  { name: 'editing', icon: CalendarDays, swatch: swatches.magenta },
  { name: 'doses', icon: Pill, swatch: swatches.teal },
] as const;

export const SubscriptionScreen = () => {
  const { t } = useTranslation('family');
  const { isOwner } = useAccess();
  const owner = useNames().person(useSelect(selectFamily).ownerId);

  return (
    <FormPage
      title={t('subscription.title')}
      withoutBanners
      footer={
        isOwner ? (
          <PurchaseButtons />
        ) : (
          <Notice tone="accent" title={t('subscription.managedBy', { owner })} />
        )
      }
    >
      <EntitlementCard />
      <Section>
        {TERMS.map(({ name, ...badge }) => (
          <Row
            key={name}
            leading={<IconBadge {...badge} />}
            title={t(`subscription.terms.${name}.title`)}
            detail={t(`subscription.terms.${name}.text`)}
          />
        ))}
      </Section>
    </FormPage>
  );
};
