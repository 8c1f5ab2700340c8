import { ageOn, type Child } from '@twinporch/domain';
import Baby from 'lucide-react-native/icons/baby';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useToday } from '../../features/time/useNow.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { AboutChildSheet } from './ChildSheets.tsx';

export const ChildRow = ({ child }: { child: Child }) => {
  const { id, name, birthDate, allergies } = child;
  const { t } = useTranslation('family');
  const router = useRouter();
  const today = useToday();
  const { isParent } = useAccess();
  const [reading, setReading] = useState(false);

  const open = (): void =>
    isParent ? router.navigate('ChildEditor', { childId: id }) : setReading(true);

  return (
    <>
      <Row
        leading={<IconBadge icon={Baby} swatch={swatches.magenta} />}
        title={name}
        detail={dotted(
          birthDate && t('children.age', { count: ageOn(birthDate, today) }),
          allergies && t('children.allergies', { allergies }),
        )}
        onPress={open}
      />
      {reading && <AboutChildSheet child={child} onClose={() => setReading(false)} />}
    </>
  );
};
