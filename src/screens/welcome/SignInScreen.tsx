import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, sizes } from '../../shared/theme.ts';
import { Mark } from '../../shared/ui/Mark.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { WelcomeGround } from '../../shared/ui/WelcomeGround.tsx';
import { CodeStep } from '../../widgets/welcome/CodeStep.tsx';
import { EmailStep } from '../../widgets/welcome/EmailStep.tsx';

/** Room between the focused field and the keyboard, for an error and the main button. */
const ROOM_UNDER_FIELD = 104;

export const SignInScreen = () => {
  const { t } = useTranslation('welcome');
  const insets = useSafeAreaInsets();
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });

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
          <Text variant="brand" colour="white" style={styles.name}>
            {t('appName')}
          </Text>
          <Text variant="row" colour="white" centred>
            {t('tagline')}
          </Text>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + sizes.gap }]}>
          {codeSent ? (
            <CodeStep email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
          ) : (
            <EmailStep
              initialEmail={email}
              onSent={sentTo => setStep({ email: sentTo, codeSent: true })}
            />
          )}
        </View>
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
