import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { askForPushOnce } from '../../features/push/permission.ts';
import { selectIsPushOff } from '../../features/push/selectors.ts';
import { useNotificationPrefs } from '../../features/push/useNotificationPrefs.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { ChannelSwitches } from '../../widgets/notifications/ChannelSwitches.tsx';
import { QuietHours } from '../../widgets/notifications/QuietHours.tsx';
import { Page } from '../../widgets/page/Page.tsx';

const PushOffNotice = () => {
  const { t } = useTranslation('notifications');
  const { openSystemSettings } = useServices();
  return (
    <FormSection>
      <Notice tone="accent" icon={BellOff} title={t('pushOff.title')} text={t('pushOff.text')}>
        <Button
          small
          look="onTint"
          label={t('pushOff.openSettings')}
          onPress={openSystemSettings}
        />
      </Notice>
    </FormSection>
  );
};

export const NotificationSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const dispatch = useStoreDispatch();
  const controls = useNotificationPrefs();
  const isPushOff = useSelect(selectIsPushOff);

  useEffect(() => {
    dispatch(askForPushOnce());
  }, [dispatch]);

  return (
    <Page title={t('title')}>
      <Sections>
        {isPushOff && <PushOffNotice />}
        <ChannelSwitches {...controls} isPushOff={isPushOff} />
        <QuietHours {...controls} />
        <View style={styles.hints}>
          <Hint>{t('reach')}</Hint>
          <Hint>{t('doubleDose')}</Hint>
        </View>
      </Sections>
    </Page>
  );
};

const styles = StyleSheet.create({
  hints: { gap: 8, paddingHorizontal: sizes.edge },
});
