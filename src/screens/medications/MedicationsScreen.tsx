import { isCurrentMedication, type Child } from '@twinporch/domain';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMedications } from '../../features/doses/selectors.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { AddButton } from '../../shared/ui/AddButton.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { ChildSwitch } from '../../widgets/doses/ChildSwitch.tsx';
import { HistoryButton } from '../../widgets/doses/HistoryButton.tsx';
import { LogDoseSheet } from '../../widgets/doses/LogDoseSheet.tsx';
import { MedicationCard } from '../../widgets/doses/MedicationCard.tsx';
import { PastMedications } from '../../widgets/doses/PastMedications.tsx';
import { Page } from '../../widgets/page/Page.tsx';

const WithoutChildren = () => {
  const { t } = useTranslation('doses');
  const router = useRouter();
  const { isParent, readOnly } = useAccess();
  const addChild = { label: t('list.addChild'), onPress: () => router.navigate('ChildEditor', {}) };

  return (
    <Page title={t('list.title')}>
      <Sections>
        <EmptyState
          icon={Pill}
          text={t(isParent ? 'list.noChildren' : 'list.noAssignedChildren')}
          action={isParent && !readOnly && addChild}
        />
      </Sections>
    </Page>
  );
};

const ChildMedications = ({ child }: { child: Child }) => {
  const { t } = useTranslation('doses');
  const router = useRouter();
  const today = useToday();
  const { isParent, readOnly } = useAccess();
  const [loggingId, setLoggingId] = useState<string | null>(null);

  const childId = child.id;
  const medications = useSelect(selectMedications).filter(
    medication => medication.childId === childId,
  );
  const current = medications.filter(medication => isCurrentMedication(medication, today));
  const past = medications.filter(medication => !isCurrentMedication(medication, today));

  const add = isParent &&
    !readOnly && {
      label: t('list.add'),
      onPress: () => router.navigate('MedicationEditor', { childId }),
    };
  const openHistory = (): void => router.navigate('DoseHistory', { childId });
  const open = (medicationId: string): void =>
    router.navigate(isParent ? 'MedicationEditor' : 'DoseHistory', { childId, medicationId });

  return (
    <Page
      title={t('list.title')}
      action={<HistoryButton onPress={openHistory} />}
      panel={<ChildSwitch child={child} onChange={id => router.setParams({ childId: id })} />}
    >
      <Sections key={childId}>
        {current.map(medication => (
          <MedicationCard
            key={medication.id}
            medication={medication}
            onOpen={open}
            onLog={setLoggingId}
          />
        ))}
        {current.length === 0 && (
          <EmptyState
            icon={Pill}
            text={t('list.empty', { child: child.name })}
            action={add || { label: t('notice.seeHistory'), look: 'accent', onPress: openHistory }}
          />
        )}
        {past.length > 0 && (
          <PastMedications medications={past} onOpen={open} onLog={setLoggingId} />
        )}
      </Sections>
      {add && current.length > 0 && <AddButton {...add} />}
      {loggingId && <LogDoseSheet medicationId={loggingId} onClose={() => setLoggingId(null)} />}
    </Page>
  );
};

export const MedicationsScreen = ({ route }: ScreenProps<'Medications'>) => {
  const children = useSelect(selectChildren);
  const child = children.find(({ id }) => id === route.params?.childId) ?? children[0];
  return child ? <ChildMedications child={child} /> : <WithoutChildren />;
};
