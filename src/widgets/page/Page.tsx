import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, sizes } from '../../shared/theme.ts';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { Compact, Text } from '../../shared/ui/Text.tsx';
import { Banners } from './Banners.tsx';

export type PageProps = {
  /** Text, or a control that stands in its place. */
  title: ReactNode;
  /** Beside the title. */
  action?: ReactNode;
  /** Under the title, in the white panel: filters and the like. */
  panel?: ReactNode;
  /** Squares the panel's foot, for a page whose content carries the white on. */
  flush?: boolean;
  /** For a page that the offline and read-only banners do not apply to. */
  withoutBanners?: boolean;
  children: ReactNode;
};

/** A screen under a white panel. The first of a stack has a large title; the rest, a way back. */
export const Page = ({ title, action, panel, flush, withoutBanners, children }: PageProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.page}>
      <View style={[styles.panel, !flush && styles.hanging, { paddingTop: insets.top + 6 }]}>
        <Compact>
          <View style={[styles.bar, isFirst ? styles.firstBar : styles.backBar]}>
            {!isFirst && (
              <IconButton icon={ChevronLeft} label={t('back')} onPress={navigation.goBack} />
            )}
            <View style={styles.title}>
              {typeof title === 'string' ? (
                <Text role="heading" variant={isFirst ? 'title' : 'header'} numberOfLines={2}>
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {action}
          </View>
          {!withoutBanners && <Banners />}
          {panel}
        </Compact>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  panel: { gap: 6, paddingHorizontal: sizes.edge, backgroundColor: colours.white },
  hanging: {
    paddingBottom: 12,
    borderBottomLeftRadius: sizes.radius,
    borderBottomRightRadius: sizes.radius,
  },
  bar: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  firstBar: { marginLeft: sizes.inset - sizes.edge, gap: 8 },
  backBar: { marginLeft: -8 },
  title: { flex: 1 },
});
