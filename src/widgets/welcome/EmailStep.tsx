import { codeRequestSchema } from '@twinporch/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestCode } from '../../features/api/auth.ts';
import { useSchemaForm } from '../../features/forms/useSchemaForm.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { FormText } from '../fields/FormFields.tsx';

type EmailStepProps = { initialEmail: string; onSent: (email: string) => void };

export const EmailStep = ({ initialEmail, onSent }: EmailStepProps) => {
  const { t } = useTranslation('welcome');
  const { http } = useServices().network;
  const { form, submit, submitting } = useSchemaForm({
    schema: codeRequestSchema,
    initial: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await requestCode(http, email);
      onSent(email);
    },
  });

  return (
    <>
      <Heading large title={t('signIn.title')} text={t('signIn.text')} />
      <FormText
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t('signIn.send')} onPress={submit} busy={submitting} />
      <View style={styles.promise}>
        <Icon icon={ShieldCheck} colour="secondary" size={16} />
        <Text colour="secondary" style={styles.promiseText}>
          {t('signIn.promise')}
        </Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  promiseText: { flexShrink: 1 },
});
