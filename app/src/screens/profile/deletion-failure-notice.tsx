import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';

/** Hidden while someone is signed in, since the account may be another person's. */
export function DeletionFailureNotice() {
  const { t } = useTranslation();
  const { session } = useEngine();
  const { deletionFailed, user } = useSession();
  if (!deletionFailed || user) return null;
  return (
    <Notice
      tone="warning"
      title={t('profile.deleteAccount.failedTitle')}
      message={t('profile.deleteAccount.failedMessage')}
    >
      <Button
        variant="secondary"
        label={t('common.close')}
        // On a full disk, the notice returns at the next launch.
        onPress={() => void session.dismissDeletionFailure().catch(() => undefined)}
      />
    </Notice>
  );
}
