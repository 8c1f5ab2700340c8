import { COLOUR_NAMES, coloursOpenTo, type Profile } from '@twinporch/domain';
import Check from 'lucide-react-native/icons/check';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectMe, selectMembers } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { colours, sizes, swatches } from '../../shared/theme.ts';
import { Field } from '../../shared/ui/Field.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Tappable } from '../../shared/ui/Tappable.tsx';

export const ColourField = ({ control }: { control: Control<Profile, unknown, unknown> }) => {
  const { t } = useTranslation('family');
  const { field, fieldState } = useController({ control, name: 'colour' });
  const openColours = coloursOpenTo(useSelect(selectMe).userId, useSelect(selectMembers));
  const names = COLOUR_NAMES.filter(name => openColours.includes(swatches[name].hue));

  return (
    <Field label={t('account.colour')} error={fieldState.error?.message}>
      <View role="radiogroup" style={styles.choices}>
        {names.map(name => {
          const { hue } = swatches[name];
          const checked = hue === field.value;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-label={t(`colours.${name}`)}
              aria-checked={checked}
              onPress={() => field.onChange(hue)}
              style={[styles.ring, checked && { borderColor: hue }]}
            >
              <View style={[styles.disc, { backgroundColor: hue }]}>
                {checked && <Icon icon={Check} colour="white" />}
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4 },
  ring: {
    width: sizes.touch,
    height: sizes.touch,
    padding: 3,
    borderRadius: sizes.touch / 2,
    borderWidth: 2,
    borderColor: colours.clear,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: sizes.touch / 2 },
});
