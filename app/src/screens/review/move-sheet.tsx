import type { ReviewerReport, StateChange } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import { isOccurrence } from '@tidecall/core/reports/findings';
import { MAX_NOTE_CHARACTERS } from '@tidecall/core/reports/limits';
import { hasReached, type Step } from '@tidecall/core/reports/state-machine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { useTimeWords } from '../../features/report-view/use-time-words';
import { useAddEntry, useMoveReport } from '../../queries/review';
import {
  ActionSheet,
  clearErrorsOnChange,
  getRequestSubject,
  useFieldErrors,
} from './action-sheet';
import { OutcomeSelect } from './findings-sheet';
import { SpeciesSelect } from './select-field';
import { hasStoredRequest, useCloseWhenStored, useTextDraft } from './use-text-draft';

export function getStepName({ from, to }: Step) {
  if (to === 'responded' || to === 'closed') return to;
  return from === 'queued' ? 'early' : 'acknowledged';
}

function ConflictNotice({ change }: { change: StateChange }) {
  const { t } = useTranslation();
  const title = t('review.overtaken.by', {
    state: t(`reportView.state.${change.to}`),
    name: change.byName ?? t('review.overtaken.someone'),
    time: useTimeWords()(change.at),
  });
  return <Notice icon="people" title={title} message={change.note ?? undefined} />;
}

interface Props {
  report: ReviewerReport;
  /** Fixed at the tap, so a refresh can't turn "Acknowledge" into the step after it. */
  step: Step;
  onClose: () => void;
}

/** Confirms a step, which can't be undone. If another reviewer takes it first, it says what they did. */
export function MoveSheet({ report, step, onClose }: Props) {
  const { t } = useTranslation();
  const move = useMoveReport(report.id);
  const message = useAddEntry(report.id);
  const { text, setText, reserveRequestId } = useTextDraft(report, 'reporter');
  const [outcome, setOutcome] = useState(report.findings.outcome);
  const [speciesId, setSpeciesId] = useState<string | null>();

  const isMoveStored = hasStoredRequest(report, move.variables?.id);
  useCloseWhenStored(isMoveStored || hasStoredRequest(report, message.variables?.id), onClose);
  const conflict = isMoveStored
    ? undefined
    : report.history.find(({ to, skipped }) => !skipped && hasReached(to, step.to));
  const mutation = conflict ? message : move;
  const getFieldError = useFieldErrors(mutation.error);

  const sheet = { subject: getRequestSubject(report), mutation, onClose };
  const noteField = report.userId !== null && (
    <TextField
      multiline
      label={t('review.note')}
      hint={t('review.noteHint', { most: MAX_NOTE_CHARACTERS })}
      error={getFieldError('note') ?? getFieldError('text')}
      value={text}
      onChangeText={clearErrorsOnChange(mutation, setText)}
    />
  );

  // Both branches return an ActionSheet at the root, so its Modal stays mounted: iOS can't present
  // one Modal while another is being dismissed.
  if (conflict) {
    const hasNote = text.trim() !== '';
    return (
      <ActionSheet
        {...sheet}
        title={t('review.overtaken.title')}
        submitLabel={hasNote ? t('review.overtaken.sendNote') : t('common.done')}
        onSubmit={async () =>
          hasNote && message.mutateAsync({ id: reserveRequestId('message'), kind: 'message', text })
        }
      >
        <ConflictNotice change={conflict} />
        {noteField}
      </ActionSheet>
    );
  }

  const name = getStepName(step);
  const isClosing = step.to === 'closed';
  const findings = { outcome, speciesId: isOccurrence(outcome) ? speciesId : null };
  return (
    <ActionSheet
      {...sheet}
      title={t(`review.move.${name}`)}
      submitLabel={t('review.confirm')}
      onSubmit={() =>
        move.mutateAsync({ ...step, id: reserveRequestId(step.to), note: text, findings })
      }
    >
      <Text>{t(`review.moveMeaning.${name}`)}</Text>
      {report.linkedCount > 0 && (
        <Notice icon="link" message={t('review.movesLinked', { number: report.linkedCount + 1 })} />
      )}
      {isClosing && (
        <OutcomeSelect
          report={report}
          error={getFieldError('outcome')}
          value={outcome}
          onChange={clearErrorsOnChange(move, setOutcome)}
        />
      )}
      {isClosing && outcome && isOccurrence(outcome) && (
        <SpeciesSelect
          label={t('findings.fields.speciesId')}
          emptyLabel={t('findings.notConfirmed')}
          error={getFieldError('speciesId')}
          reported={applyCorrections(report)}
          value={speciesId === undefined ? report.findings.speciesId : speciesId}
          onChange={setSpeciesId}
        />
      )}
      {noteField}
    </ActionSheet>
  );
}
