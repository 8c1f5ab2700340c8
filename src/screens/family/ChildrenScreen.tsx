import Baby from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { swatches } from '../../shared/theme.ts';
import { AddButton } from '../../shared/ui/AddButton.tsx';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { Page } from '../../widgets/page/Page.tsx';

export const ChildrenScreen = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const children = useSelect(selectChildren);
  const { isParent } = useAccess();
  const edit = (childId?: string): void => router.navigate('ChildEditor', { childId });

  return (
    <Page title={t('children.title')}>
      <Sections>
        {children.length === 0 ? (
          <EmptyState
            icon={Baby}
            text={t('children.empty')}
            action={isParent && { label: t('children.addFirst'), onPress: edit }}
          />
        ) : (
          <Section>
            {children.map(({ id, name, allergies }) => (
              <Row
                key={id}
                leading={<IconBadge icon={Baby} swatch={swatches.magenta} />}
                title={name}
                detail={allergies && t('children.allergies', { allergies })}
                onPress={isParent ? () => edit(id) : undefined}
              />
            ))}
          </Section>
        )}
      </Sections>
      {isParent && <AddButton label={t('children.add')} onPress={edit} />}
    </Page>
  );
};
