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
  kind: 'signOut' | 'deleteAccount';
  icon: IconName;
  act: () => Promise<void>;
}

function ConfirmedRow({ kind, icon, act }: Props) {
  const { t } = useTranslation();
  const { forError } = useErrorWords();
  const [asking, setAsking] = useState(false);
  const action = useMutation({ mutationFn: act });
  const destructive = kind === 'deleteAccount';

  function ask() {
    action.reset();
    setAsking(true);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={t(`profile.${kind}.label`)}
        destructive={destructive}
        onPress={ask}
      />
      {asking && (
        <ConfirmSheet
          title={t(`profile.${kind}.question`)}
          message={t(`profile.${kind}.message`)}
          confirmLabel={t(`profile.${kind}.confirm`)}
          destructive={destructive}
          busy={action.isPending}
          error={forError(action.error)}
          onConfirm={() => action.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SignOutRow() {
  const { session } = useEngine();
  return <ConfirmedRow kind="signOut" icon="log-out-outline" act={() => session.signOut()} />;
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { session } = useEngine();
  async function deleteAccount() {
    showToast(t(`profile.deleteAccount.${await session.deleteAccount()}`));
  }
  return <ConfirmedRow kind="deleteAccount" icon="trash-outline" act={deleteAccount} />;
}
