import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fieldProblems } from '@tidecall/core/errors';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { stateMoveSchema, type StateMove } from '@tidecall/core/reports/request-schemas';
import type { Step } from '@tidecall/core/reports/state-machine';
import { useState } from 'react';
import { useDevice, useEngine } from '../../providers/services';
import { ALL_REVIEW_DATA, checkingRole, reviewedReportQuery } from '../../queries/review';
import { ApiError } from '../../services/api/api-error';

/** A reviewer's move, from the tap on its button until the report's history holds it. */
export function useStateMove({ id: reportId, history }: Report) {
  const engine = useEngine();
  const { random } = useDevice();
  const client = useQueryClient();
  // Fixed at the tap, so a refresh can't turn "Acknowledge" into the step after it.
  const [step, setStep] = useState<Step | null>(null);
  const [note, setNote] = useState('');

  const {
    mutate,
    reset,
    variables: lastTry,
    error,
    isPending,
  } = useMutation({
    mutationFn(move: StateMove) {
      const { data, error: refusal } = stateMoveSchema.safeParse(move);
      if (refusal) throw new ApiError('validation_failed', { fields: fieldProblems(refusal) });
      return checkingRole(engine, engine.api.moveReport(reportId, data));
    },
    onSuccess: (moved) =>
      client.setQueryData(reviewedReportQuery(engine, reportId).queryKey, moved),
    // After a failure too: only the answer may have been lost, or another reviewer came first.
    onSettled: () => void client.invalidateQueries(ALL_REVIEW_DATA),
  });
  const hasLanded = history.some(({ id }) => id === lastTry?.id);

  return {
    step: hasLanded ? null : step,
    /** The entry of whoever took this step first. */
    rival: history.find(({ to }) => to === step?.to),
    note,
    setNote,
    error,
    isPending,
    begin: (next: Step) => {
      if (hasLanded) setNote('');
      if (hasLanded || !isPending) reset();
      setStep(next);
    },
    close: () => setStep(null),
    send: () => {
      if (!step) return;
      // The server takes a repeated id as the same move.
      const isRepeat = lastTry?.to === step.to && lastTry.note === note;
      mutate({ ...step, note, id: isRepeat ? lastTry.id : random.uuid() });
    },
  };
}
export type StateMoving = ReturnType<typeof useStateMove>;
