import { passwordResetSchema, resetRequestSchema } from '@tidecall/core/accounts/schemas';
import { inLanguage } from '@tidecall/core/language';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { AccountField } from '../../features/account/account-field';
import { OperatorCard } from '../../features/account/operator-card';
import { useAccountForm } from '../../features/account/use-account-form';
import { useLanguage } from '../../hooks/use-language';
import { useEngine } from '../../providers/services';
import { useOperator } from '../../queries/content';
import { showToast } from '../../stores/toast';
import { AuthFrame } from './auth-frame';
import { useSignInErrand } from './use-sign-in-errand';

const isEmail = (login: string) => login.includes('@');

function AskForCode({ login, onAsked }: { login: string; onAsked: (login: string) => void }) {
  const { t } = useTranslation();
  const { session } = useEngine();
  const form = useAccountForm(resetRequestSchema, { login }, async (request) => {
    if (isEmail(request.login)) await session.requestPasswordReset(request.login);
    onAsked(request.login);
  });
  // Asking again would cancel the code that they hold.
  function skipRequest() {
    const request = form.validate();
    if (request) onAsked(request.login);
  }

  return (
    <AuthFrame title={t('reset.title')} submitLabel={t('reset.getCode')} form={form}>
      <Text colour="muted">{t('reset.how')}</Text>
      <AccountField form={form} name="login" />
      <Button variant="quiet" label={t('reset.haveCode')} onPress={skipRequest} />
    </AuthFrame>
  );
}

function NoEmailNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const operator = useOperator();
  const message = operator
    ? t('reset.askOperator', { name: inLanguage(operator.name, language) })
    : t('reset.noEmail');
  return <Notice message={message} />;
}

function SetNewPassword({ login, onBack }: { login: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { session } = useEngine();
  const { report, finish } = useSignInErrand();
  const form = useAccountForm(
    v.omit(passwordResetSchema, ['login']),
    { code: '', password: '' },
    async (reset) => {
      await session.resetPassword({ ...reset, login }, report?.id);
      showToast(t('reset.done'));
      await finish();
    },
  );

  return (
    <AuthFrame title={t('reset.title')} submitLabel={t('reset.submit')} form={form} onBack={onBack}>
      {isEmail(login) ? (
        <Notice icon="mail" message={t('reset.mailed', { login })} />
      ) : (
        <NoEmailNotice />
      )}
      <AccountField form={form} name="code" next="password" />
      <AccountField
        form={form}
        name="password"
        label={t('reset.newPassword')}
        hint={t('account.passwordHint')}
      />
      <OperatorCard />
    </AuthFrame>
  );
}

export function ResetPasswordScreen() {
  const { login = '' } = useLocalSearchParams<{ login?: string }>();
  const [step, setStep] = useState({ login, asked: false });
  return step.asked ? (
    <SetNewPassword login={step.login} onBack={() => setStep({ ...step, asked: false })} />
  ) : (
    <AskForCode login={step.login} onAsked={(asked) => setStep({ login: asked, asked: true })} />
  );
}
