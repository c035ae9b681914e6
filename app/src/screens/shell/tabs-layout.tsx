import { Tabs } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { useReturnFromPicker } from '../../features/photos/use-return-from-picker';
import { EngineBoundary } from '../../providers/engine-boundary';
import { useUnseenCount } from '../../queries/own-reports';
import { useUnanswered } from '../../queries/review';
import { useOptionalSession } from '../../queries/session';
import { TabBar, type BadgeCounts, type TabName } from './tab-bar';

const TABS: TabName[] = ['index', 'guide', 'safety', 'my-reports', 'review', 'profile'];

/** Beside the tab bar and not around it, since a remount would cancel a tap in progress. */
function TabTasks({ onCountsChange }: { onCountsChange: (counts: BadgeCounts) => void }) {
  const unseenCount = useUnseenCount();
  const unansweredCount = useUnanswered().length;
  useEffect(
    () => onCountsChange({ 'my-reports': unseenCount, review: unansweredCount }),
    [onCountsChange, unseenCount, unansweredCount],
  );
  useReturnFromPicker();
  return null;
}

export function TabsLayout() {
  const session = useOptionalSession();
  const isReviewer = session?.user?.role === 'reviewer';
  const [badgeCounts, setBadgeCounts] = useState<BadgeCounts>({});
  return (
    <>
      <EngineBoundary>
        <TabTasks onCountsChange={setBadgeCounts} />
      </EngineBoundary>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={TABS.filter((tab) => isReviewer || tab !== 'review')}
            current={state.routes[state.index]?.name}
            badgeCounts={badgeCounts}
            onSelect={(tab) => navigation.navigate(tab)}
          />
        )}
      >
        <Tabs.Screen name="index" />
        {/* A link to Review is not redirected before the role is known. */}
        <Tabs.Protected guard={isReviewer || session === undefined}>
          <Tabs.Screen name="review" />
        </Tabs.Protected>
      </Tabs>
    </>
  );
}
