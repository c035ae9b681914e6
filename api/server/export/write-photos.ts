import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { listAllPhotos } from '@tidecall/core/reports/current-report';
import type { ServerContext } from '../context';
import { serialiseForReviewer } from '../reports/serialise-report';
import { iterateOccurrences } from './occurrences';

/** Writes the photos of each exported report to `directory`, as `<refCode>-<number>.jpg`. */
export async function writeReportPhotos(
  { db, photoStore }: ServerContext,
  filter: ReportFilter,
  directory: string,
) {
  let writtenCount = 0;
  const missingNames: string[] = [];
  for await (const report of iterateOccurrences(db, filter)) {
    for (const [index, { storageKey }] of listAllPhotos(serialiseForReviewer(report)).entries()) {
      if (!storageKey) continue;
      const name = `${report.refCode}-${index + 1}.jpg`;
      const jpeg = await photoStore.get(storageKey);
      if (jpeg) {
        // The stamp shows the exact position of a protected animal.
        await writeFile(join(directory, name), jpeg, { mode: 0o600 });
        writtenCount += 1;
      } else {
        missingNames.push(name);
      }
    }
  }
  return { writtenCount, missingNames };
}
