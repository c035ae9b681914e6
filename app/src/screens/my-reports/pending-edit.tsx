import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { Notice } from '../../components/notice';
import { useErrorWords } from '../../hooks/use-error-words';
import { isEditable, type LocalReport } from '../../models/report/stored-report';
import { useEngine } from '../../providers/services';

/** For changes that were made in the form and never submitted. */
export function PendingEdit({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { reports } = useEngine();
  const { forError } = useErrorWords();
  const [isAsking, setIsAsking] = useState(false);
  const discard = useMutation({ mutationFn: () => reports.discardEdits(report.id) });
  return (
    <Notice
      tone="warning"
      icon="create"
      title={t('myReports.pendingEdit.title')}
      message={t(`myReports.pendingEdit.${isEditable(report) ? 'open' : 'tooLate'}`)}
    >
      <Button
        variant="secondary"
        label={t('myReports.pendingEdit.discard')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('myReports.pendingEdit.discard')}
          message={t('myReports.pendingEdit.discardMessage')}
          confirmLabel={t('myReports.pendingEdit.confirm')}
          busy={discard.isPending}
          error={forError(discard.error)}
          onConfirm={() => discard.mutate()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Notice>
  );
}
