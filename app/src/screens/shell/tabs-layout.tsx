import { Tabs } from 'expo-router/js-tabs';
import { useReturnFromPicker } from '../../features/photos/use-return-from-picker';
import { useUnseenCount } from '../../queries/own-reports';
import { useUnanswered } from '../../queries/review';
import { useSession } from '../../queries/session';
import { TabBar, type TabName } from './tab-bar';

const TABS: TabName[] = ['index', 'guide', 'safety', 'my-reports', 'review', 'profile'];

export function TabsLayout() {
  const isReviewer = useSession().user?.role === 'reviewer';
  const news = { 'my-reports': useUnseenCount(), review: useUnanswered().length };
  useReturnFromPicker();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS.filter((tab) => isReviewer || tab !== 'review')}
          current={state.routes[state.index]?.name}
          news={news}
          onSelect={(tab) => navigation.navigate(tab)}
        />
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isReviewer}>
        <Tabs.Screen name="review" />
      </Tabs.Protected>
    </Tabs>
  );
}
