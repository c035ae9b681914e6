import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEngine } from '../../providers/services';
import { useLocalReport } from '../../queries/own-reports';

/** What the person came to sign in for: a report that waits to be sent, or nothing in particular. */
export function useSignInErrand() {
  const { reports } = useEngine();
  const navigation = useNavigation();
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();

  return {
    /** Undefined while it is being read. */
    report: useLocalReport(reportId ?? ''),
    continueTo: (pathname: '/register' | '/reset-password', login: string) =>
      router.push({ pathname, params: { reportId, login } }),
    async finish() {
      if (reportId) await reports.adopt([reportId]);
      // On a slow link they may have gone back already, perhaps to "Call now".
      if (!navigation.isFocused()) return;
      const root = navigation.getParent();
      if (root?.canGoBack()) root.goBack();
      else router.replace('/');
    },
  };
}
export type SignInErrand = ReturnType<typeof useSignInErrand>;
