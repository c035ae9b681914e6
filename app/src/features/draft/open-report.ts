import type { Species } from '@tidecall/core/content/schemas';
import { isIncident, type Status } from '@tidecall/core/reports/vocabulary';
import { router } from 'expo-router';
import type { DraftStep } from './draft-step';

/** A saved report's id, or what to begin a new one with. */
export type ReportParams = { report?: string; status?: string; species?: string };

// `navigate`, unlike `push`, opens one screen for a double tap.
function open(step: DraftStep, params: ReportParams) {
  router.navigate({ pathname: `/report/${step}`, params });
}

export function startReport(status: Status): void {
  open(isIncident(status) ? 'emergency' : 'capture', { status });
}

export function reportSpecies({ id }: Pick<Species, 'id'>): void {
  open('details', { status: 'sighting', species: id });
}

/** Opens a draft, or a submitted report that is not closed. */
export function editReport(id: string, step: DraftStep = 'details'): void {
  open(step, { report: id });
}

export function startUpdate(reportId: string): void {
  router.navigate(`/update/${reportId}`);
}

/** Pops to Details, or replaces the current screen with it if it is not in the stack. */
export function returnToDetails(): void {
  router.dismissTo('/report/details');
}
