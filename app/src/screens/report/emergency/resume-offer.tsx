import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { HOUR_MS } from '@tidecall/core/time';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openStoredDraft } from '../../../features/draft/load-draft';
import { startUpdate } from '../../../features/draft/open-report';
import { useDraft } from '../../../features/draft/use-draft';
import { getLocalFacts } from '../../../features/report-view/report-facts';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { useLanguage } from '../../../hooks/use-language';
import { withPanelChoices } from '../../../models/form/form-changes';
import type { LocalReport } from '../../../models/report/stored-report';
import { useEngine } from '../../../providers/services';
import { useOpenIncidents, useUnfinishedReports } from '../../../queries/own-reports';
import { showToast } from '../../../stores/toast';
import { OfferCard } from '../start/offer-card';

// An older report is unlikely to be about the same animal, and its position would be stale.
const MAX_REPORT_AGE_MS = 12 * HOUR_MS;

function openUpdate({ id }: LocalReport) {
  // Report detail replaces the flow, so that Send returns to the page that shows the update.
  router.replace(`/my-reports/${id}`);
  startUpdate(id);
}

/**
 * Offers a recent report, whose code the hotline may have, in place of the new one: a draft to
 * continue, or else an open case to update.
 */
export function ResumeOffer() {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useTimeWords('device');
  const engine = useEngine();
  const { identity, form, stage, replace, save } = useDraft();
  const [isAnswered, setAnswered] = useState(stage !== 'untouched');
  // Leaving the panel declines: only what is chosen here can be carried over to the earlier draft.
  useFocusEffect(useCallback(() => () => setAnswered(true), []));
  const isRecent = ({ id, createdAt }: LocalReport) =>
    id !== identity.id && form.pinEvidence.begunAt - Date.parse(createdAt) < MAX_REPORT_AGE_MS;
  const earlierDraft = useUnfinishedReports()?.find(
    (report) => report.baseForm === null && isRecent(report),
  );
  const openCase = useOpenIncidents()?.find(isRecent);
  const earlierReport = earlierDraft ?? openCase;
  if (!earlierReport || isAnswered) return null;

  async function resume(report: LocalReport) {
    const opened = openStoredDraft(engine, report);
    setAnswered(true);
    replace({ ...opened, form: withPanelChoices(opened.form, form) });
    router.setParams({ report: report.id });
    showToast(t('emergency.resume.done', { code: report.refCode }));
    await save();
    // On a storage failure, the replaced draft stays in My Reports, where it can be deleted.
    await engine.reports.remove(identity.id).catch(() => undefined);
  }

  const { status, observedAt } = getLocalFacts(earlierReport);
  const summary = [
    inLanguage(STATUS_NAMES[status], language),
    formatTime(observedAt),
    earlierReport.refCode,
  ];
  return (
    <OfferCard
      icon={earlierDraft ? 'create' : 'megaphone'}
      tone="warning"
      title={t(earlierDraft ? 'emergency.resume.title' : 'emergency.resume.update')}
      message={summary.join(' · ')}
      onPress={() => (earlierDraft ? void resume(earlierDraft) : openUpdate(earlierReport))}
      sideButton={{
        icon: 'close',
        label: t('emergency.resume.decline'),
        onPress: () => setAnswered(true),
      }}
    />
  );
}
