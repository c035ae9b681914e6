import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { BlankReportPage } from '../../features/report-view/blank-report-page';
import { getSenderId } from '../../models/session-state';
import { useSession } from '../../queries/session';

export function ReviewersOnly() {
  const { t } = useTranslation();
  const isSignedIn = getSenderId(useSession()) !== null;
  return (
    <BlankReportPage>
      {isSignedIn ? (
        <EmptyState
          scene="sign-in"
          title={t('errors.not_allowed')}
          message={t('review.notReviewer')}
        >
          <Button label={t('review.toProfile')} onPress={() => router.dismissTo('/profile')} />
        </EmptyState>
      ) : (
        <EmptyState
          scene="sign-in"
          title={t('review.signInTitle')}
          message={t('review.signInMessage')}
        >
          <Button label={t('common.signIn')} onPress={() => router.navigate('/sign-in')} />
        </EmptyState>
      )}
    </BlankReportPage>
  );
}
