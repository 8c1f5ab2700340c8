import { INVITE_DAYS } from '@twinporch/domain';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewInvite } from '../../features/api/invites.ts';
import { useAction } from '../../features/api/useAction.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint, wellStyles } from '../../shared/ui/Field.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { showToast } from '../../shared/ui/Toasts.tsx';

export const InviteLink = ({ invite: { link, role } }: { invite: NewInvite }) => {
  const { t } = useTranslation('family');
  const { copyText, shareText } = useServices();
  const share = useAction(() => shareText(t('invite.message', { link })));
  const copy = (): void => {
    copyText(link);
    showToast(t('invite.copied'));
  };

  return (
    <FormSection>
      <Heading
        title={t('invite.ready')}
        text={t(`invite.readyFor.${role}`, { days: INVITE_DAYS })}
      />
      <View style={wellStyles.well}>
        <Text selectable style={styles.link}>
          {link}
        </Text>
      </View>
      <Button icon={Share} label={t('invite.share')} onPress={share.run} />
      <Button look="accent" icon={Copy} label={t('invite.copy')} onPress={copy} />
      <Hint>{t('invite.shownOnce')}</Hint>
    </FormSection>
  );
};

const styles = StyleSheet.create({
  link: { flex: 1, minWidth: 0, paddingVertical: 12 },
});
