import { codeAnswerSchema, SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@twinporch/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { answerCode, requestCode } from '../../features/api/auth.ts';
import { useAction } from '../../features/api/useAction.ts';
import { useSchemaForm } from '../../features/forms/useSchemaForm.ts';
import { beginSession } from '../../features/session/signInAndOut.ts';
import { useStoreDispatch } from '../../features/store/hooks.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { showToast } from '../../shared/ui/Toasts.tsx';
import { useBackButton } from '../../shared/ui/useBackButton.ts';
import { CodeCircles } from './CodeCircles.tsx';

type CodeStepProps = { email: string; onChangeEmail: () => void };

export const CodeStep = ({ email, onChangeEmail }: CodeStepProps) => {
  const { t } = useTranslation('welcome');
  const dispatch = useStoreDispatch();
  const { http } = useServices().network;
  useBackButton(onChangeEmail);

  const { form, submit, submitting } = useSchemaForm({
    schema: codeAnswerSchema.pick({ code: true }),
    initial: { code: '' },
    onSubmit: async ({ code }) => dispatch(beginSession(await answerCode(http, email, code))),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  const enter = (code: string): void => {
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === SIGN_IN_CODE_DIGITS && code !== field.value) submit();
  };
  const resend = useAction(async () => {
    await requestCode(http, email);
    enter('');
    showToast(t('code.resent'));
  });

  return (
    <>
      <Heading
        large
        title={t('code.title')}
        text={t('code.text', { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <CodeCircles
        label={t('code.label')}
        error={fieldState.error?.message}
        code={field.value}
        onChange={enter}
      />
      <Button label={t('code.submit')} onPress={submit} busy={submitting} />
      <Columns>
        <Button
          small
          look="link"
          label={t('code.resend')}
          onPress={resend.run}
          busy={resend.busy}
        />
        <Button small look="link" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </Columns>
    </>
  );
};
