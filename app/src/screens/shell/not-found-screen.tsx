import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen, ScreenScroll } from '../../components/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ScreenScroll>
        <EmptyState
          scene="no-results"
          title={t('shell.notFoundTitle')}
          message={t('shell.notFoundMessage')}
        >
          <Button label={t('shell.toStart')} onPress={() => router.replace('/')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
