import { registrationSchema } from '@tidecall/core/accounts/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { goBack } from '../../components/go-back';
import { Notice } from '../../components/notice';
import { AccountField } from '../../features/account/account-field';
import { useAccountForm } from '../../features/account/use-account-form';
import { useLanguage } from '../../hooks/use-language';
import { withRegisteredContact } from '../../models/form/contact-correction';
import { useEngine } from '../../providers/services';
import { AuthFrame } from './auth-frame';
import { useSignInErrand, type SignInErrand } from './use-sign-in-errand';

function RegisterForm({ report, finish }: SignInErrand) {
  const { t } = useTranslation();
  const { session } = useEngine();
  const language = useLanguage();
  const { login = '' } = useLocalSearchParams<{ login?: string }>();
  const typed = login.includes('@') ? { email: login, phone: '' } : { email: '', phone: login };
  const form = useAccountForm(
    registrationSchema,
    {
      displayName: report?.form.contactName ?? '',
      phone: report?.form.contactPhone || typed.phone,
      email: typed.email,
      password: '',
    },
    (registration) =>
      session
        .register({ ...registration, language }, report?.id)
        .then(() => finish(withRegisteredContact)),
  );

  return (
    <AuthFrame title={t('register.title')} submitLabel={t('register.submit')} form={form}>
      {(report !== null || typed.phone !== '') && (
        <Notice message={t('register.existing.message')}>
          <Button
            variant="quiet"
            className="-my-3"
            label={t('register.existing.signIn')}
            onPress={goBack}
          />
        </Notice>
      )}
      <AccountField form={form} name="displayName" next="phone" />
      <AccountField form={form} name="phone" next="email" hint={t('account.phoneHint')} />
      <AccountField form={form} name="email" next="password" hint={t('account.emailHint')} />
      <AccountField form={form} name="password" hint={t('account.passwordHint')} />
      <Button
        variant="quiet"
        icon="lock-closed-outline"
        label={t('privacy.title')}
        onPress={() => router.push('/privacy')}
      />
    </AuthFrame>
  );
}

export function RegisterScreen() {
  const errand = useSignInErrand();
  return errand.report === undefined ? null : <RegisterForm {...errand} />;
}
