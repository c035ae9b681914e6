import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../../components/confirm-sheet';
import { recallStep } from '../../../features/draft/draft-step';
import { editReport, startUpdate } from '../../../features/draft/open-report';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { useLanguage } from '../../../hooks/use-language';
import { hasUnsubmittedEdits, type LocalReport } from '../../../models/report/stored-report';
import { getState } from '../../../models/report/sync-status';
import { useEngine } from '../../../providers/services';
import { useDeleteReport, useDiscardEdits, useSaveUpdateDraft } from '../../../queries/own-reports';
import { OfferCard } from './offer-card';

function getUnfinishedPart(report: LocalReport) {
  if (getState(report) === 'draft') return 'draft';
  return hasUnsubmittedEdits(report) ? 'edit' : 'update';
}

/** A report, an edit or an update that was begun and never submitted. */
export function UnfinishedCard({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { preferences } = useEngine();
  const { id, form, refusal } = report;
  const [isDiscarding, setDiscarding] = useState(false);
  const deleteReport = useDeleteReport(id);
  const discardEdits = useDiscardEdits(id);
  const saveUpdateDraft = useSaveUpdateDraft(id);
  const status = inLanguage(STATUS_NAMES[form.status], useLanguage());
  const seen = useTimeWords('device')(form.observedAt);

  const part = getUnfinishedPart(report);
  const closeSheet = { onSuccess: () => setDiscarding(false) };
  const { resume, discard } = {
    draft: {
      resume: () => editReport(id, recallStep(preferences, id)),
      discard: () => deleteReport.mutate(),
    },
    edit: {
      resume: () => editReport(id),
      discard: () => discardEdits.mutate(undefined, closeSheet),
    },
    update: { resume: () => startUpdate(id), discard: () => saveUpdateDraft.mutate(null) },
  }[part];

  return (
    <>
      <OfferCard
        icon="create"
        tone="warning"
        title={t(refusal ? 'unfinished.refused' : `unfinished.${part}.title`)}
        message={`${status} · ${seen}`}
        onPress={resume}
        sideButton={{
          icon: 'trash-outline',
          label: t(`unfinished.${part}.discard`),
          onPress: () => setDiscarding(true),
        }}
      />
      {isDiscarding && (
        <DiscardSheet
          title={t(`unfinished.${part}.discardTitle`)}
          message={t(`unfinished.${part}.discardMessage`)}
          error={deleteReport.error ?? discardEdits.error ?? saveUpdateDraft.error}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
