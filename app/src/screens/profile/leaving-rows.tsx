import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import type { IconName } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { useErrorWords } from '../../hooks/use-error-words';
import { useEngine } from '../../providers/services';
import { showToast } from '../../stores/toast';

interface Props {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Closing the sheet aborts `signal`. */
  onConfirm: (signal: AbortSignal) => Promise<void>;
}

function ConfirmedRow({ icon, label, onConfirm, ...sheet }: Props) {
  const { forError } = useErrorWords();
  // Non-null while the sheet is open.
  const [controller, setController] = useState<AbortController | null>(null);
  const action = useMutation({ mutationFn: onConfirm });

  function openSheet() {
    action.reset();
    setController(new AbortController());
  }

  function closeSheet() {
    controller?.abort();
    setController(null);
  }

  return (
    <>
      <ListRow icon={icon} label={label} destructive={sheet.destructive} onPress={openSheet} />
      {controller && (
        <ConfirmSheet
          {...sheet}
          busy={action.isPending}
          error={forError(action.error)}
          onConfirm={() => action.mutate(controller.signal)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useEngine();
  return (
    <ConfirmedRow
      icon="log-out-outline"
      label={t('profile.signOut.label')}
      title={t('profile.signOut.question')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.confirm')}
      onConfirm={() => session.signOut()}
    />
  );
}

export function DeleteAccountRow({ isReviewer }: { isReviewer: boolean }) {
  const { t } = useTranslation();
  const { session } = useEngine();
  const paragraphs = [
    t('deleteAccount.erased'),
    t('deleteAccount.kept'),
    ...(isReviewer ? [t('deleteAccount.reviewer')] : []),
    t('profile.deleteAccount.unsent', { warning: t('deleteAccount.irreversible') }),
  ];

  async function deleteAccount(signal: AbortSignal) {
    const result = await session.deleteAccount(signal);
    if (result === 'deleted') showToast(t('deleteAccount.deleted'));
    if (result === 'unconfirmed') showToast(t('profile.deleteAccount.unconfirmed'));
    if (result === 'failed') showToast(t('profile.deleteAccount.failedTitle'), 'danger');
  }

  return (
    <ConfirmedRow
      destructive
      icon="trash-outline"
      label={t('deleteAccount.label')}
      title={t('profile.deleteAccount.question')}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('deleteAccount.confirm')}
      onConfirm={deleteAccount}
    />
  );
}
