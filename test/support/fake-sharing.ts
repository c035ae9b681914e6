import type { AuthorisedSource } from '@tidecall/app/src/services/api/tidecall-api';

export function createFakeSharing() {
  const shared: (AuthorisedSource & { fileName: string })[] = [];
  return {
    shared,
    shareCsv: async (source: AuthorisedSource, fileName: string) =>
      void shared.push({ ...source, fileName }),
  };
}
