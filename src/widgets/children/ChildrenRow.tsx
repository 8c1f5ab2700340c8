import { ageOn, type Child } from '@twinporch/domain';
import Baby from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';

export const ChildrenRow = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const children = useSelect(selectChildren);
  const today = useToday();

  const nameAndAge = ({ name, birthDate }: Child): string => {
    const age = birthDate && ageOn(birthDate, today);
    return age ? `${name}, ${age}` : name;
  };

  return (
    <Row
      leading={<IconBadge icon={Baby} swatch={swatches.magenta} />}
      title={t('children.title')}
      detail={dotted(...children.map(nameAndAge)) || t('children.none')}
      onPress={() => router.navigate('Children')}
    />
  );
};
