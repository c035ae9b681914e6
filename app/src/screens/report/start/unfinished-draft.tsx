import { useMutation } from '@tanstack/react-query';
import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/confirm-sheet';
import { IconButton } from '../../../components/icon-button';
import { recallStep } from '../../../features/draft/draft-step';
import { editReport } from '../../../features/draft/open-report';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { useErrorWords } from '../../../hooks/use-error-words';
import { useLanguage } from '../../../hooks/use-language';
import type { LocalReport } from '../../../models/report/stored-report';
import { useEngine } from '../../../providers/services';
import { OfferCard } from './offer-card';

export function UnfinishedDraft({ draft: { id, form, refusal } }: { draft: LocalReport }) {
  const { t } = useTranslation();
  const { reports, preferences } = useEngine();
  const { forError } = useErrorWords();
  const [isAsking, setAsking] = useState(false);
  const discard = useMutation({ mutationFn: () => reports.remove(id) });
  const status = inLanguage(STATUS_NAMES[form.status], useLanguage());
  const seen = useTimeWords()(form.observedAt);
  return (
    <OfferCard
      icon="create"
      tone="warning"
      title={t(refusal ? 'start.draft.refused' : 'start.draft.title')}
      message={`${status} · ${seen}`}
      onPress={() => editReport(id, recallStep(preferences, id))}
    >
      <IconButton
        icon="trash-outline"
        colour="muted"
        label={t('start.draft.discard')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('start.draft.discardTitle')}
          message={t('start.draft.discardMessage')}
          confirmLabel={t('start.draft.discardConfirm')}
          busy={discard.isPending}
          error={forError(discard.error)}
          onConfirm={() => discard.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </OfferCard>
  );
}
