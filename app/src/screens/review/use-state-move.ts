import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fieldProblems } from '@tidecall/core/errors';
import { stateMoveSchema, type StateMove } from '@tidecall/core/reports/request-schemas';
import type { Step } from '@tidecall/core/reports/state-machine';
import { useState } from 'react';
import {
  ALL_REVIEW_DATA,
  checkingRole,
  reviewedReportQuery,
} from '../../features/alerts/review-queries';
import { useDevice, useEngine } from '../../providers/services';
import { ApiError, failedWith } from '../../services/api/api-error';

/** A reviewer's move, from the tap on its button to the server's answer. */
export function useStateMove(reportId: string) {
  const engine = useEngine();
  const { random } = useDevice();
  const client = useQueryClient();
  const { queryKey } = reviewedReportQuery(engine, reportId);
  // Fixed at the tap, so a refresh can't turn "Acknowledge" into the step after it.
  const [step, setStep] = useState<Step | null>(null);
  const [note, setNote] = useState('');

  const { mutate, reset, variables, error, isPending } = useMutation({
    mutationFn(move: StateMove) {
      const { data, error: refusal } = stateMoveSchema.safeParse(move);
      if (refusal) throw new ApiError('validation_failed', { fields: fieldProblems(refusal) });
      return checkingRole(engine, engine.api.moveReport(reportId, data));
    },
    onSuccess(report) {
      client.setQueryData(queryKey, report);
      void client.invalidateQueries(ALL_REVIEW_DATA);
      setStep(null);
      setNote('');
    },
    async onError(failure) {
      if (failedWith(failure, 'state_out_of_date', 'not_found')) {
        await client.invalidateQueries({ queryKey });
      }
    },
  });

  return {
    step,
    note,
    setNote,
    error,
    isPending,
    lastTry: variables,
    begin: setStep,
    close() {
      setStep(null);
      reset();
    },
    send() {
      if (!step) return;
      // After a lost answer, the same id makes the server's second answer a success.
      const isRepeat = variables?.to === step.to && variables.note === note;
      mutate({ ...step, note, id: isRepeat ? variables.id : random.uuid() });
    },
  };
}
export type StateMoving = ReturnType<typeof useStateMove>;
