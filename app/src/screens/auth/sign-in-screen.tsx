import { credentialsSchema } from '@tidecall/core/accounts/schemas';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { AccountField } from '../../features/account/account-field';
import { DeletedAccountNotice } from '../../features/account/deleted-account-notice';
import { useAccountForm } from '../../features/account/use-account-form';
import { AllDayCallButton, CallNowButton } from '../../features/hotline/hotline-card';
import { useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';
import { AuthFrame } from './auth-frame';
import { useSignInErrand, type SignInErrand } from './use-sign-in-errand';

function SignInForm({ report, continueTo, finish }: SignInErrand) {
  const { t } = useTranslation();
  const { session } = useEngine();
  const { user, expired, accountDeleted } = useSession();
  const form = useAccountForm(
    credentialsSchema,
    // The report's number is no default: it is not the login of an account that has an e-mail.
    { login: user?.authId ?? '', password: '' },
    (credentials) => session.signIn(credentials, report?.id).then(() => finish()),
  );

  // A user who submits while signed out probably has no account, and must not scroll to make one.
  const showsRegisterFirst = report !== null && user === null;
  const registerButton = (
    <Button
      variant="secondary"
      icon="person-add-outline"
      label={t('register.title')}
      onPress={() => continueTo('/register', form.values.login)}
    />
  );

  return (
    <AuthFrame title={t('common.signIn')} submitLabel={t('common.signIn')} form={form}>
      {!report && <DeletedAccountNotice />}
      {report ? (
        <Notice tone="warning" title={t('signIn.toSend')} message={t('signIn.keptMeanwhile')}>
          {isIncident(report.form.status) && (
            <>
              <CallNowButton status={report.form.status} pin={report.form.pin} />
              <AllDayCallButton status={report.form.status} pin={report.form.pin} />
            </>
          )}
        </Notice>
      ) : (
        !accountDeleted && (
          <Text colour="muted">{t(expired ? 'signIn.expired' : 'signIn.why')}</Text>
        )
      )}
      {showsRegisterFirst && <View className="border-b border-line pb-4">{registerButton}</View>}
      <AccountField form={form} name="login" next="password" hint={t('credentials.loginHint')} />
      <AccountField form={form} name="password" autoComplete="current-password" />
      <Button
        variant="quiet"
        className="-my-3 self-end px-1"
        label={t('signIn.forgot')}
        onPress={() => continueTo('/reset-password', form.values.login)}
      />
      {!showsRegisterFirst && (
        <View className="gap-1.5 border-t border-line pt-4">
          <Text variant="label">{t('signIn.newHere')}</Text>
          {registerButton}
        </View>
      )}
    </AuthFrame>
  );
}

export function SignInScreen() {
  const errand = useSignInErrand();
  return errand.report === undefined ? null : <SignInForm {...errand} />;
}
