import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useAction } from '../../features/api/useAction.ts';
import { removeEntry } from '../../features/queue/entries.ts';
import type { QueueEntry } from '../../features/queue/queueSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { selectRefusedStatusEntries } from '../../features/tasks/selectors.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';

/** The completions and reopenings that the server turned down, until each is dismissed. */
export const RefusedTaskNotices = ({ style }: { style?: ViewStyle }) => {
  const { t } = useTranslation('tasks');
  const dispatch = useStoreDispatch();
  const entries = useSelect(selectRefusedStatusEntries);
  const dismiss = useAction((entry: QueueEntry) => dispatch(removeEntry(entry)));

  return entries.map(entry => (
    <View key={entry.clientId} style={[styles.notice, style]}>
      <Notice
        tone="error"
        title={t(`refused.${entry.status}`, { title: entry.title })}
        text={entry.reason}
      >
        <Button
          small
          look="onTint"
          label={t('refused.dismiss')}
          onPress={() => dismiss.run(entry)}
        />
      </Notice>
    </View>
  ));
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.edge },
});
