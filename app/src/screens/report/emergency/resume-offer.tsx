import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { HOUR_MS } from '@tidecall/core/time';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';
import { openStoredDraft } from '../../../features/draft/load-draft';
import { useDraft } from '../../../features/draft/use-draft';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { useLanguage } from '../../../hooks/use-language';
import { withPanelChoices } from '../../../models/form/form-changes';
import type { LocalReport } from '../../../models/report/stored-report';
import { useEngine } from '../../../providers/services';
import { useUnfinishedReports } from '../../../queries/own-reports';
import { showToast } from '../../../stores/toast';
import { OfferCard } from '../start/offer-card';

// An older draft is unlikely to be about the same animal, and its position would be stale.
const MAX_DRAFT_AGE_MS = 12 * HOUR_MS;

/** Offers to continue a recent draft, whose code the hotline may have, in place of the new one. */
export function ResumeOffer() {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useTimeWords();
  const engine = useEngine();
  const { identity, form, stage, replace, save } = useDraft();
  const [isAnswered, setAnswered] = useState(stage !== 'untouched');
  // Leaving the panel declines: only what is chosen here can be carried over to the earlier draft.
  useFocusEffect(useCallback(() => () => setAnswered(true), []));
  const earlierDraft = useUnfinishedReports()?.find(
    ({ id, baseForm, createdAt }) =>
      id !== identity.id &&
      baseForm === null &&
      form.pinEvidence.begunAt - Date.parse(createdAt) < MAX_DRAFT_AGE_MS,
  );
  if (!earlierDraft || isAnswered) return null;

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

  const { status, observedAt } = earlierDraft.form;
  const summary = [
    inLanguage(STATUS_NAMES[status], language),
    formatTime(observedAt),
    earlierDraft.refCode,
  ];
  return (
    <OfferCard
      icon="create"
      tone="warning"
      title={t('emergency.resume.title')}
      message={summary.join(' · ')}
      onPress={() => void resume(earlierDraft)}
    >
      <IconButton
        icon="close"
        colour="muted"
        label={t('emergency.resume.decline')}
        onPress={() => setAnswered(true)}
      />
    </OfferCard>
  );
}
