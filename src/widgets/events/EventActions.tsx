import { useNavigationState } from '@react-navigation/native';
import type { EditScope, FamilyEvent, Occurrence } from '@twinporch/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEvent } from '../../features/api/events.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import type { Routes } from '../../features/navigation/routes.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Columns } from '../../shared/ui/Columns.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';
import { ScopeSheet } from './ScopeSheet.tsx';

const kindOf = ({ type, isSwap }: FamilyEvent): 'swap' | 'block' | 'event' => {
  if (isSwap) return 'swap';
  return type === 'custody' ? 'block' : 'event';
};

/** Swap, Edit and Delete, with the questions that they ask first. */
export const EventActions = ({ occurrence: { event, date } }: { occurrence: Occurrence }) => {
  const { t } = useTranslation('calendar');
  const router = useRouter();
  const write = useWrite();
  const fromToday = useNavigationState(stack => stack.routes[0]?.name === 'Today');
  const [asking, setAsking] = useState<'editScope' | 'deleteScope' | 'delete' | null>(null);
  const kind = kindOf(event);

  const openEditor = (params: Routes['EventEditor']): void =>
    router.navigate('EventEditor', { eventId: event.id, date, fromToday, ...params });
  const edit = (scope: EditScope): void => openEditor({ scope });
  const remove = async (scope: EditScope): Promise<void> => {
    await write(http => deleteEvent(http, event.id, { scope, date }));
    if (router.isFocused()) router.goBack();
  };
  const onClose = (): void => setAsking(null);
  const deleteTitle = t('delete.title', { title: event.title });

  return (
    <FormSection>
      {kind === 'block' && (
        <Button
          icon={ArrowLeftRight}
          label={t('detail.swap')}
          onPress={() => openEditor({ asSwap: true })}
        />
      )}
      <Columns>
        <Button
          look="accent"
          icon={Pencil}
          label={t('detail.edit')}
          onPress={() => (event.rrule ? setAsking('editScope') : openEditor({}))}
        />
        <Button
          look="danger"
          icon={Trash}
          label={t('delete.label')}
          onPress={() => setAsking(event.rrule ? 'deleteScope' : 'delete')}
        />
      </Columns>

      {asking === 'editScope' && (
        <ScopeSheet title={t('scope.edit')} look="accent" onChoose={edit} onClose={onClose} />
      )}
      {asking === 'deleteScope' && (
        <ScopeSheet
          title={deleteTitle}
          text={`${t(`delete.${kind}`)} ${t('delete.editedAloneStay')}`}
          look="danger"
          onChoose={remove}
          onClose={onClose}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          title={deleteTitle}
          text={t(`delete.${kind}`)}
          confirmLabel={t('delete.confirm')}
          onConfirm={() => remove('all')}
          onClose={onClose}
        />
      )}
    </FormSection>
  );
};
