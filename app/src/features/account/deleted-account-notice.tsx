import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useErrorWords } from '../../hooks/use-error-words';
import { useSession, useWipeDeletedAccount } from '../../queries/session';

/** Offers to wipe the hidden data of an account that was deleted elsewhere, while there is any. */
export function DeletedAccountNotice() {
  const { t } = useTranslation();
  const { forError } = useErrorWords();
  const { accountDeleted } = useSession();
  const wipe = useWipeDeletedAccount();
  if (!accountDeleted) return null;
  return (
    <Notice
      tone="warning"
      title={t('signIn.deleted.title')}
      message={forError(wipe.error) ?? t('signIn.deleted.message')}
    >
      <Button
        variant="alarm"
        label={t('signIn.deleted.wipe')}
        busy={wipe.isPending}
        onPress={() => wipe.mutate()}
      />
    </Notice>
  );
}
