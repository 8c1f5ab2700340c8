import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, sizes } from '../../shared/theme.ts';
import { Mark } from '../../shared/ui/Mark.tsx';
import { Compact, Text } from '../../shared/ui/Text.tsx';
import { WelcomeGround } from '../../shared/ui/WelcomeGround.tsx';

/** Room between the focused field and the keyboard, for an error and the main button. */
const ROOM_UNDER_FIELD = 104;

/** The mark and a line on the gradient, over a white panel that holds the children. */
export const WelcomePage = ({ line, children }: { line: string; children: ReactNode }) => {
  const { t } = useTranslation('welcome');
  const insets = useSafeAreaInsets();

  return (
    <WelcomeGround>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      >
        <View style={[styles.hero, { marginTop: insets.top }]}>
          <Mark width={88} />
          <Compact>
            <Text variant="brand" colour="white" style={styles.name}>
              {t('appName')}
            </Text>
            <Text variant="row" colour="white" centred>
              {line}
            </Text>
          </Compact>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + sizes.gap }]}>{children}</View>
      </KeyboardAwareScrollView>
    </WelcomeGround>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: sizes.inset },
  name: { marginTop: 16, marginBottom: 8 },
  panel: {
    gap: 14,
    paddingTop: 26,
    paddingHorizontal: sizes.edge,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
    backgroundColor: colours.white,
  },
});
