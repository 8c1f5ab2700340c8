import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectIsOffline } from '../../features/sync/connectionSlice.ts';
import { colours, sizes, type ColourName } from '../../shared/theme.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Tappable } from '../../shared/ui/Tappable.tsx';
import { Text } from '../../shared/ui/Text.tsx';

const Message = ({
  icon,
  colour,
  text,
}: {
  icon: LucideIcon;
  colour: ColourName;
  text: string;
}) => (
  <>
    <Icon icon={icon} colour={colour} size={18} />
    <Text weight="medium" colour={colour} style={styles.text}>
      {text}
    </Text>
  </>
);

const ReadOnlyBanner = () => {
  const { t } = useTranslation();
  const router = useRouter();
  const { readOnly } = useAccess();
  if (!readOnly) return null;

  return (
    <Tappable
      onPress={() => router.navigate('Subscription')}
      style={[styles.banner, styles.readOnly]}
    >
      <Message icon={Lock} colour="warning" text={t('readOnly')} />
      <Icon icon={ChevronRight} colour="warning" size={18} />
    </Tappable>
  );
};

/** Says that the app is offline or read-only, and otherwise draws nothing. */
export const Banners = () => {
  const { t } = useTranslation();
  const isOffline = useSelect(selectIsOffline);
  const hasFamily = useSelect(state => state.records.overview !== null);
  if (!hasFamily) return null;

  return (
    <>
      {isOffline && (
        <View aria-live="polite" style={[styles.banner, styles.offline]}>
          <Message icon={CloudOff} colour="white" text={t('offline')} />
        </View>
      )}
      <ReadOnlyBanner />
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 22,
  },
  offline: { backgroundColor: colours.ink },
  readOnly: { minHeight: sizes.touch, backgroundColor: colours.warningTint },
  text: { flexShrink: 1 },
});
