import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import type { ReviewerEntryRequest } from '@tidecall/core/reports/entry-schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { TextField } from '../../components/text-field';
import { TIMELINE_STYLES } from '../../features/report-view/report-timeline';
import { useAddEntry } from '../../queries/review';
import {
  ActionSheet,
  clearErrorsOnChange,
  getRequestSubject,
  useFieldErrors,
} from './action-sheet';
import { hasStoredRequest, useCloseWhenStored, useTextDraft } from './use-text-draft';

interface Props {
  report: ReviewerReport;
  kind: ReviewerEntryRequest['kind'];
  onClose: () => void;
}

/** Writes a message to the reporter or a team note. The two never share a draft. */
export function EntrySheet({ report, kind, onClose }: Props) {
  const { t } = useTranslation();
  const mutation = useAddEntry(report.id);
  const getFieldError = useFieldErrors(mutation.error);
  const audience = kind === 'note' ? 'team' : 'reporter';
  const { text, setText, reserveRequestId } = useTextDraft(report, audience);
  useCloseWhenStored(hasStoredRequest(report, mutation.variables?.id), onClose);
  return (
    <ActionSheet
      title={t(`reportView.timeline.${kind}`)}
      subject={getRequestSubject(report)}
      mutation={mutation}
      submitLabel={t(`review.entry.${kind}.submit`)}
      submitIcon={TIMELINE_STYLES[kind].icon}
      onSubmit={() => mutation.mutateAsync({ id: reserveRequestId(kind), kind, text })}
      onClose={onClose}
    >
      <Notice {...TIMELINE_STYLES[kind]} message={t(`review.entry.${kind}.audience`)} />
      <TextField
        multiline
        label={t(`review.entry.${kind}.label`)}
        error={getFieldError('text')}
        value={text}
        onChangeText={clearErrorsOnChange(mutation, setText)}
      />
    </ActionSheet>
  );
}
