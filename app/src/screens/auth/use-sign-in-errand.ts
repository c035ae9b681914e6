import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { withSignedInContact, type ContactCorrection } from '../../models/form/contact-correction';
import { hasUnsubmittedEdits } from '../../models/report/stored-report';
import { useEngine } from '../../providers/services';
import { useLocalReport } from '../../queries/own-reports';

/** What the person came to sign in for: a report that waits to be sent, or nothing in particular. */
export function useSignInErrand() {
  const { reports, session } = useEngine();
  const navigation = useNavigation();
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();

  async function sendReport(id: string, correctContact: ContactCorrection) {
    const report = await reports.get(id);
    const { user } = session.getState();
    // Before the report is adopted, so that its first request already has the corrected contact.
    if (report?.ownerId === null && user && !hasUnsubmittedEdits(report)) {
      await reports.submit(report, correctContact(report.form, user));
    }
    await reports.adopt([id]);
  }

  return {
    /** Undefined while it is being read. */
    report: useLocalReport(reportId ?? ''),
    continueTo: (pathname: '/register' | '/reset-password', login: string) =>
      router.push({ pathname, params: { reportId, login } }),
    async finish(correctContact: ContactCorrection = withSignedInContact) {
      if (reportId) await sendReport(reportId, correctContact);
      // On a slow link they may have gone back already, perhaps to "Call now".
      if (!navigation.isFocused()) return;
      const root = navigation.getParent();
      if (root?.canGoBack()) root.goBack();
      else router.replace('/');
    },
  };
}
export type SignInErrand = ReturnType<typeof useSignInErrand>;
