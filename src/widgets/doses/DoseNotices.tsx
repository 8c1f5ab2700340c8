import { recentDoubleDoses, toInstant, type DoubleDose } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectDoses, selectRefusedDoses } from '../../features/doses/selectors.ts';
import { timeAndDay } from '../../features/doses/wording.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useNow } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { RefusedDoses } from './RefusedDoses.tsx';

const DoubleDoseNotice = ({ earlier, later }: DoubleDose) => {
  const { t } = useTranslation('doses');
  const router = useRouter();
  const names = useNames();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const { childId, medicationName } = later;

  const text = t('notice.doubleText', {
    child: names.children([childId]),
    medication: medicationName,
    firstTime: timeAndDay(toInstant(earlier.givenAt), zone, format),
    firstName: earlier.giverName,
    secondTime: timeAndDay(toInstant(later.givenAt), zone, format),
    secondName: later.giverName,
  });
  const openHistory = (): void =>
    router.navigate('Tabs', {
      screen: 'MedicationsTab',
      params: { screen: 'DoseHistory', params: { childId }, initial: false },
    });

  return (
    <Notice tone="error" title={t('status.double')} text={text}>
      <Button small look="onTint" label={t('notice.seeHistory')} onPress={openHistory} />
    </Notice>
  );
};

/** The last day's possible double doses, and queued doses that the server refused. */
export const DoseNotices = () => {
  const doubles = recentDoubleDoses(useSelect(selectDoses), useNow());
  const refused = useSelect(selectRefusedDoses);
  if (doubles.length === 0 && refused.length === 0) return null;

  return (
    <View style={styles.notices}>
      {doubles.map(pair => (
        <DoubleDoseNotice key={pair.earlier.id + pair.later.id} {...pair} />
      ))}
      <RefusedDoses />
    </View>
  );
};

const styles = StyleSheet.create({
  notices: { gap: 8, paddingHorizontal: sizes.edge },
});
