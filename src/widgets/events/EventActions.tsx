import type { EditScope, FamilyEvent, Occurrence } from '@twinporch/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEvent } from '../../features/api/events.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useOpenEditor } from '../../features/calendar/useOpenEditor.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';
import { ScopeSheet } from './ScopeSheet.tsx';

const kindOf = ({ type, isSwap }: FamilyEvent): 'swap' | 'block' | 'event' => {
  if (isSwap) return 'swap';
  return type === 'custody' ? 'block' : 'event';
};

/** Edit and Delete, with the questions that they ask first. */
export const EventActions = ({ occurrence: { event, date } }: { occurrence: Occurrence }) => {
  const { t } = useTranslation('calendar');
  const router = useRouter();
  const write = useWrite();
  const openEditor = useOpenEditor(event.id, date);
  const [asking, setAsking] = useState<'editScope' | 'deleteScope' | 'delete' | null>(null);
  const kind = kindOf(event);

  const edit = (scope: EditScope): void => openEditor({ scope });
  const remove = async (scope: EditScope): Promise<void> => {
    await write(http => deleteEvent(http, event.id, { scope, date }));
    if (router.isFocused()) router.goBack();
  };
  const onClose = (): void => setAsking(null);
  const deleteTitle = t('delete.title', { title: event.title });

  return (
    <>
      <IconButton
        icon={Pencil}
        colour="accent"
        label={t('detail.edit')}
        onPress={() => (event.rrule ? setAsking('editScope') : openEditor({}))}
      />
      <IconButton
        icon={Trash}
        colour="error"
        label={t('delete.label')}
        onPress={() => setAsking(event.rrule ? 'deleteScope' : 'delete')}
      />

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
    </>
  );
};
