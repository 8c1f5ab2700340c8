import { dateAt, doseCounts, groupedBy, sortedBy, toInstant, type Child } from '@twinporch/domain';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/api/useAction.ts';
import { historyText } from '../../features/doses/historyText.ts';
import { selectMedications } from '../../features/doses/selectors.ts';
import { useDoseHistory } from '../../features/doses/useDoseHistory.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren, selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';
import { GroupedList } from '../../shared/ui/GroupedList.tsx';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { DoseRow } from '../../widgets/doses/DoseRow.tsx';
import { DoseSheet } from '../../widgets/doses/DoseSheet.tsx';
import { EarlierDoses } from '../../widgets/doses/EarlierDoses.tsx';
import { EmptyHistory } from '../../widgets/doses/EmptyHistory.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { ZoneNote } from '../../widgets/time/ZoneNote.tsx';

const ChildHistory = ({ child, medicationId }: { child: Child; medicationId?: string }) => {
  const { t } = useTranslation('doses');
  const { shareText } = useServices();
  const router = useRouter();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const medications = useSelect(selectMedications).filter(({ childId }) => childId === child.id);
  const medication = medications.find(({ id }) => id === medicationId);
  const history = useDoseHistory({ childId: child.id, medicationId: medication?.id });
  const { doses } = history;
  const [openClientId, setOpenClientId] = useState<string | null>(null);
  const openDose = doses.find(dose => dose.clientId === openClientId);
  const share = useAction(() =>
    shareText(historyText({ child, medication }, history, zone, format)),
  );

  const days = useMemo(
    () =>
      [...groupedBy(doses, dose => dateAt(toInstant(dose.givenAt), zone))].map(([day, data]) => ({
        key: day,
        title: format.nearbyDay(day) ?? format.longDate(day),
        detail: t('history.count', { child: child.name, count: data.filter(doseCounts).length }),
        data,
      })),
    [doses, zone, format, t, child.name],
  );
  const emptyText = t(medication ? 'history.emptyFiltered' : 'history.empty', {
    child: child.name,
  });
  const filters = [
    { value: undefined, label: t('history.all') },
    ...sortedBy(medications, ({ active }) => (active ? 0 : 1)).map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  ];

  return (
    <Page
      title={t('history.title')}
      action={
        doses.length > 0 && (
          <IconButton icon={Share} label={t('history.share')} onPress={share.run} />
        )
      }
      panel={
        <>
          {medications.length > 1 && (
            <RadioChips
              oneLine
              choices={filters}
              value={medication?.id}
              onChange={id => router.setParams({ medicationId: id })}
            />
          )}
          <ZoneNote />
        </>
      }
    >
      <GroupedList
        key={medication?.id}
        groups={days}
        keyOf={dose => dose.clientId}
        renderRow={dose => <DoseRow dose={dose} onOpen={setOpenClientId} />}
        onEndReached={history.earlier === 'unread' ? history.loadEarlier : undefined}
        footer={
          <EarlierDoses
            history={history}
            whenEmpty={<EmptyHistory childId={child.id} text={emptyText} />}
          />
        }
      />
      {openDose && <DoseSheet dose={openDose} onClose={() => setOpenClientId(null)} />}
    </Page>
  );
};

export const DoseHistoryScreen = ({ route }: ScreenProps<'DoseHistory'>) => {
  const { t } = useTranslation('doses');
  const child = useSelect(selectChildren).find(({ id }) => id === route.params.childId);
  if (child) return <ChildHistory child={child} medicationId={route.params.medicationId} />;

  return (
    <Page title={t('history.title')}>
      <Sections>
        <EmptyHistory childId={route.params.childId} text={t('history.gone')} />
      </Sections>
    </Page>
  );
};
