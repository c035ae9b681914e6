import type { Report, ReportPhoto } from '@tidecall/core/reports/answer-schemas';
import type { AxiosResponse } from 'axios';
import { createWorld } from '../queue/world';
import type { ManualClock } from '../support/manual-clock';
import { modelAdapter, type HttpRequest } from '../support/model-adapter';

/** A server for one run, and a view of it that does not go through a phone. */
export interface Backend {
  clock: ManualClock;
  apiUrl: string;
  /** The contents of every photo file, for a server that decodes them. */
  jpegs?: { small: Uint8Array; large: Uint8Array };
  serve(request: HttpRequest): Promise<AxiosResponse>;
  listReports(): Promise<Report[]>;
  acknowledge(report: Report): Promise<void>;
  endSessions(userId: string): Promise<void>;
  countAlerts(report: Report): Promise<number>;
  /** Only the fake has these. `takeBackup` returns the function that restores it. */
  takeBackup?(): () => void;
  expireAccessTokens?(): void;
  readFullPhoto?(photo: ReportPhoto): Uint8Array | undefined;
}

export function createFakeBackend(): Backend {
  const { clock, model, acknowledge } = createWorld();
  const { alerts, reports, uploads } = model.inspect;
  return {
    clock,
    apiUrl: 'http://tidecall.invalid',
    serve: modelAdapter(model),
    listReports: async () => reports(),
    acknowledge: async ({ id }) => acknowledge(id),
    endSessions: async (userId) => model.endSignIns(userId),
    countAlerts: async ({ id }) => alerts().filter(({ reportId }) => reportId === id).length,
    takeBackup() {
      const snapshot = model.takeSnapshot();
      return () => {
        model.restoreSnapshot(snapshot);
        model.losePartialUploads();
      };
    },
    expireAccessTokens: model.expireAccessTokens,
    readFullPhoto: ({ id }) =>
      uploads().find(({ photoId, kind }) => photoId === id && kind === 'full')?.bytes,
  };
}
