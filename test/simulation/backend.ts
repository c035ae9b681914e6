import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { AxiosResponse } from 'axios';
import { createWorld } from '../queue/world';
import type { ManualClock } from '../support/manual-clock';
import { modelAdapter, type HttpRequest } from '../support/model-adapter';

/** A server for one run, and a view of it that does not go through the phone. */
export interface Backend {
  clock: ManualClock;
  apiUrl?: string;
  /** What every photo file holds, where the server looks inside. */
  jpeg?: Uint8Array;
  serve(request: HttpRequest): Promise<AxiosResponse>;
  reports(): Promise<Report[]>;
  acknowledge(report: Report): Promise<void>;
  endSignIns(userId: string): Promise<void>;
  alertCount(report: Report): Promise<number>;
}

export function fakeBackend(): Backend {
  const { clock, model, acknowledge } = createWorld();
  return {
    clock,
    serve: modelAdapter(model),
    reports: async () => model.inspect.reports(),
    acknowledge: async ({ id }) => acknowledge(id),
    endSignIns: async (userId) => model.endSignIns(userId),
    alertCount: async ({ id }) =>
      model.inspect.alerts().filter(({ reportId }) => reportId === id).length,
  };
}
