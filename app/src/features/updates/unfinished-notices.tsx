import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { DiscardSheet } from '../../components/confirm-sheet';
import { Notice } from '../../components/notice';
import { hasUnsubmittedEdits, type LocalReport } from '../../models/report/stored-report';
import { useDiscardEdits } from '../../queries/own-reports';
import { startUpdate } from '../draft/open-report';

interface Props {
  report: LocalReport;
  onEdit: () => void;
}

function UnsubmittedEdit({ report, onEdit }: Props) {
  const { t } = useTranslation();
  const [isDiscarding, setDiscarding] = useState(false);
  const discard = useDiscardEdits(report.id);
  return (
    <Notice
      tone="warning"
      icon="create"
      title={t(report.refusal ? 'details.refused' : 'unfinished.edit.title')}
    >
      <Button label={t('unfinished.edit.resume')} onPress={onEdit} />
      <Button
        variant="secondary"
        label={t('unfinished.edit.discard')}
        onPress={() => setDiscarding(true)}
      />
      {isDiscarding && (
        <DiscardSheet
          title={t('unfinished.edit.discardTitle')}
          message={t('unfinished.edit.discardMessage')}
          error={discard.error}
          onConfirm={() => discard.mutate()}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Notice>
  );
}

/** An edit or an update that was begun and never submitted. */
export function UnfinishedNotices({ report, onEdit }: Props) {
  const { t } = useTranslation();
  // The form may be open above this screen, and a screen reader would announce the notice over it.
  if (!useIsFocused()) return null;
  return (
    <>
      {hasUnsubmittedEdits(report) && <UnsubmittedEdit report={report} onEdit={onEdit} />}
      {report.updateDraft && (
        <Notice tone="warning" icon="create" title={t('unfinished.update.title')}>
          <Button label={t('unfinished.update.resume')} onPress={() => startUpdate(report.id)} />
        </Notice>
      )}
    </>
  );
}
