import { useEffect, useEffectEvent } from 'react';
import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import { searchEndsAt } from '../../models/position/fix-rules';
import { useFixes } from './use-fixes';
import { useHasPassed } from './use-has-passed';
import { usePinEvents } from './use-pin-events';

function getSearchDeadline(form: ReportForm): number {
  if (form.pin?.confirmed || form.pin?.source === 'photo') return 0;
  return searchEndsAt(form.pinEvidence);
}

/** Looks for the open draft's position for as long as a fix could help. It never prompts. */
export function usePinSearch(
  form: ReportForm,
  updateForm: UpdateForm,
  { acceptsFixes }: { acceptsFixes: boolean },
): void {
  const send = usePinEvents(updateForm);
  const isOver = useHasPassed(getSearchDeadline(form));
  useFixes(acceptsFixes && !isOver, (fix) => send({ kind: 'fix', fix, now: Date.now() }));

  const { observedAt } = form;
  const retime = useEffectEvent(() => send({ kind: 'retimed' }));
  useEffect(() => retime(), [observedAt]);
}
