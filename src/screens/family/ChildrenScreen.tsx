import Baby from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { AddButton } from '../../shared/ui/AddButton.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { ChildRow } from '../../widgets/children/ChildRow.tsx';
import { Page } from '../../widgets/page/Page.tsx';

export const ChildrenScreen = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const children = useSelect(selectChildren);
  const { isParent } = useAccess();
  const add = (): void => router.navigate('ChildEditor', {});

  return (
    <Page title={t('children.title')}>
      <Sections>
        {children.length === 0 ? (
          <EmptyState
            icon={Baby}
            text={t(isParent ? 'children.empty' : 'children.emptyForCaregiver')}
            action={isParent && { label: t('children.addFirst'), onPress: add }}
          />
        ) : (
          <Section>
            {children.map(child => (
              <ChildRow key={child.id} child={child} />
            ))}
          </Section>
        )}
      </Sections>
      {isParent && <AddButton label={t('children.add')} onPress={add} />}
    </Page>
  );
};
