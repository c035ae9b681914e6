import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Screen, ScreenScroll } from '../../components/screen';
import { Heading, Text } from '../../components/text';
import { DeletedAccountNotice } from '../../features/account/deleted-account-notice';
import { OperatorCard } from '../../features/account/operator-card';
import { LanguagePicker } from '../../features/language/language-picker';
import { useDevice } from '../../providers/services';
import { useSession } from '../../queries/session';
import { AccountId } from './account-id';
import { DeletionFailureNotice } from './deletion-failure-notice';
import { IdentityCard } from './identity-card';
import { DeleteAccountRow, SignOutRow } from './leaving-rows';
import { ReadyRow } from './ready-row';

function SignInCard({ expired }: { expired: boolean }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading>{t('profile.signedOut')}</Heading>
      <Text colour="muted">{t(expired ? 'signIn.expired' : 'signIn.why')}</Text>
      <Button label={t('common.signIn')} onPress={() => router.push('/sign-in')} />
      {!expired && (
        <Button
          variant="secondary"
          label={t('register.title')}
          onPress={() => router.push('/register')}
        />
      )}
    </Card>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { user, expired } = useSession();
  const { appVersion } = useDevice();
  return (
    <Screen title={t('tabs.profile')}>
      <ScreenScroll>
        <DeletedAccountNotice />
        <DeletionFailureNotice />
        {user && !expired ? <IdentityCard user={user} /> : <SignInCard expired={expired} />}
        <Card>
          <LanguagePicker />
          {user && <AccountId id={user.id} />}
        </Card>
        <Card className="gap-0 py-1">
          <ReadyRow />
          <ListRow
            icon="lock-closed-outline"
            label={t('privacy.title')}
            onPress={() => router.push('/privacy')}
          />
          {user && <SignOutRow />}
          {user && !expired && <DeleteAccountRow isReviewer={user.role === 'reviewer'} />}
        </Card>
        <OperatorCard />
        <Text variant="caption" colour="muted" className="px-4 text-center">
          {t('profile.about', { version: appVersion })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
