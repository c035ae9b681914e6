import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Spinner } from '../../components/spinner';
import { ReportList } from '../../features/report-view/report-list';
import { StaleNotice } from '../../features/report-view/stale-notice';
import type { LocalReport } from '../../models/report/stored-report';
import { getSenderId } from '../../models/session-state';
import { useReportList, useListRefresh } from '../../queries/own-reports';
import { useSession } from '../../queries/session';
import { OwnReportCard } from './own-report-card';

const renderCard = ({ item }: { item: LocalReport }) => <OwnReportCard report={item} />;

function NoReports({ refresh }: { refresh: ReturnType<typeof useListRefresh> }) {
  const { t } = useTranslation();
  const isSignedIn = getSenderId(useSession()) !== null;
  if (refresh.isLoading) return <Spinner />;
  if (refresh.unreadableCount > 0) return null;
  return (
    <EmptyState
      scene="no-reports"
      title={t('myReports.emptyTitle')}
      message={isSignedIn ? t('myReports.emptyMessage') : t('myReports.signedOutMessage')}
    >
      <Button icon="megaphone" label={t('myReports.report')} onPress={() => router.navigate('/')} />
      {!isSignedIn && (
        <Button
          variant="secondary"
          label={t('common.signIn')}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </EmptyState>
  );
}

export function MyReportsScreen() {
  const { t } = useTranslation();
  const { reports, loadMore } = useReportList();
  const refresh = useListRefresh();
  const { error, unreadableCount } = refresh;
  return (
    <Screen title={t('tabs.my-reports')}>
      <ReportList
        data={reports}
        renderItem={renderCard}
        onEndReached={loadMore}
        onRefresh={refresh.refreshAll}
        ListHeaderComponent={
          <View className={error || unreadableCount > 0 ? 'gap-2 px-4 pb-3 pt-1' : 'pt-1'}>
            <StaleNotice error={error} />
            {unreadableCount > 0 && (
              <Notice
                icon="arrow-up-circle"
                message={t(`myReports.unreadable.${unreadableCount === 1 ? 'one' : 'many'}`, {
                  number: unreadableCount,
                })}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="px-4">{reports ? <NoReports refresh={refresh} /> : <Spinner />}</View>
        }
      />
    </Screen>
  );
}
