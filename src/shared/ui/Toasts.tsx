import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colours, sizes } from '../theme.ts';
import { Text } from './Text.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

type PillProps = ToastConfigParams<unknown>;

const Pill = ({ type, text1 }: PillProps) => {
  useAnnouncement(text1);
  return (
    <View style={[styles.pill, type === 'error' && styles.error]}>
      <Text weight="medium" colour="white" centred>
        {text1}
      </Text>
    </View>
  );
};

const renderPill = (toast: PillProps) => toast.isVisible && <Pill {...toast} />;

const PILLS: ToastConfig = { success: renderPill, error: renderPill };

export const showToast = (text: string, type: 'success' | 'error' = 'success'): void => {
  Toast.show({ type, text1: text });
};

export const hideToast = (): void => Toast.hide();

export const Toasts = () => <Toast config={PILLS} topOffset={useSafeAreaInsets().top + 8} />;

const styles = StyleSheet.create({
  pill: {
    maxWidth: '94%',
    paddingHorizontal: sizes.inset,
    paddingVertical: 12,
    borderRadius: 22,
    backgroundColor: colours.ink,
  },
  error: { backgroundColor: colours.error },
});
