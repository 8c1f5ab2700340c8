import {
  DAY,
  HOUR,
  MAX_TIMES_A_DAY,
  sinceMidnight,
  toWallTime,
  type WallTime,
} from '@twinporch/domain';
import Plus from 'lucide-react-native/icons/plus';
import Remove from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { TimeField } from '../fields/MomentFields.tsx';

export const USUAL_TIMES = ['08:00', '20:00', '14:00'] as const;

const suggestedTime = (times: WallTime[]): WallTime =>
  USUAL_TIMES.find(time => !times.includes(time)) ??
  toWallTime((Math.max(...times.map(sinceMidnight)) + HOUR) % DAY);

type TimesFieldProps = { times: WallTime[]; error?: string; onChange: (times: WallTime[]) => void };

export const TimesField = ({ times, error, onChange }: TimesFieldProps) => {
  const { t } = useTranslation('doses');
  const format = useTimeFormat();

  return (
    <>
      {times.map((time, position) => (
        <View key={position} style={styles.line}>
          <View style={styles.time}>
            <TimeField
              label={t('editor.time', { number: position + 1 })}
              value={time}
              error={times.indexOf(time) < position ? error : undefined}
              onChange={picked =>
                onChange(times.map((other, index) => (index === position ? picked : other)))
              }
            />
          </View>
          {times.length > 1 && (
            <IconButton
              icon={Remove}
              colour="secondary"
              label={t('editor.removeTime', { time: format.wallTime(time) })}
              onPress={() => onChange(times.filter((_, index) => index !== position))}
            />
          )}
        </View>
      ))}
      {times.length < MAX_TIMES_A_DAY && (
        <Button
          small
          look="accent"
          icon={Plus}
          label={t('editor.addTime')}
          onPress={() => onChange([...times, suggestedTime(times)])}
          style={styles.add}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  time: { flex: 1 },
  add: { alignSelf: 'flex-start' },
});
