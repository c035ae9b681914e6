import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Status } from '@tidecall/core/reports/vocabulary';
import { create } from 'zustand';

/** Each report's status when the reviewer saw it. A changed status, or a new launch, alerts again. */
export const useNoticed = create<Record<string, Status>>(() => ({}));

export function markNoticed(reports: Pick<Report, 'id' | 'status'>[]) {
  useNoticed.setState(Object.fromEntries(reports.map(({ id, status }) => [id, status])));
}

export function forgetNoticed() {
  useNoticed.setState({}, true);
}
