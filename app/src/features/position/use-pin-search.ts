import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import { applyEvidenceEvent } from '../../models/position/evidence-events';
import { getSearchDeadline } from '../../models/position/fix-rules';
import { useFixes } from './use-fixes';
import { useHasPassed } from './use-has-passed';

/** Looks for the open draft's position for as long as a fix could help. It never prompts. */
export function usePinSearch(
  { pin, pinEvidence }: ReportForm,
  updateForm: UpdateForm,
  { acceptsFixes }: { acceptsFixes: boolean },
): void {
  const isPastDeadline = useHasPassed(getSearchDeadline(pinEvidence));
  const isSettled = isPastDeadline || pin?.confirmed || pin?.source === 'photo';
  useFixes(acceptsFixes && !isSettled, (fix) =>
    updateForm((form) => applyEvidenceEvent(form, { kind: 'fix_received', fix, now: Date.now() })),
  );
}
