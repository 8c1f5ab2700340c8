import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { askOwner } from '../../features/lock/askOwner.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { colours, sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { useAnnouncement } from '../../shared/ui/useAnnouncement.ts';
import { useBackButton } from '../../shared/ui/useBackButton.ts';
import { WelcomeGround } from '../../shared/ui/WelcomeGround.tsx';
import { biometryIcon } from '../../widgets/lock/biometryIcon.ts';
import { SignOutSheet } from '../../widgets/page/SignOutSheet.tsx';

export const LockScreen = () => {
  const { t } = useTranslation(['lock', 'common']);
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();
  const { biometry, setback } = useSelect(state => state.lock);
  const [signingOut, setSigningOut] = useState(false);
  const advice = setback ? t(`setback.${setback}`) : undefined;

  useAnnouncement(advice);
  useEffect(() => Keyboard.dismiss(), []);
  // Back leaves the app, and does not move the screens behind the lock.
  useBackButton(() => BackHandler.exitApp());

  return (
    <WelcomeGround>
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={styles.column}
      >
        <View style={styles.hero}>
          <View style={styles.disc}>
            <Icon icon={biometryIcon(biometry)} colour="white" size={64} />
          </View>
          <Text role="heading" variant="title" colour="white" centred>
            {t('locked.title')}
          </Text>
          <Text variant="row" colour="white" centred>
            {advice ?? t('locked.text')}
          </Text>
        </View>
        {biometry && (
          <Button
            look="onGradient"
            label={t('locked.unlockWith', { biometry: t(`biometry.${biometry}`) })}
            onPress={() => dispatch(askOwner('unlock'))}
          />
        )}
        <Button
          look={biometry ? 'quietOnGradient' : 'onGradient'}
          label={t('locked.usePasscode')}
          onPress={() => dispatch(askOwner('unlock', 'passcode'))}
        />
        <Button
          look="linkOnGradient"
          label={t('common:signOut.label')}
          onPress={() => setSigningOut(true)}
        />
      </ScrollView>
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </WelcomeGround>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: 12, padding: sizes.edge },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: sizes.inset,
  },
  disc: {
    width: 120,
    height: 120,
    marginBottom: 16,
    borderRadius: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.faintInk,
  },
});
