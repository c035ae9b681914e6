import type { Submission } from '@tidecall/core/reports/request-schemas';
import sharp from 'sharp';
import type { Person } from '../support/cast';
import type { TestSite } from '../support/test-site';

const isDecodable = (jpeg: Buffer) =>
  sharp(jpeg)
    .resize(8)
    .toBuffer()
    .then(Boolean, () => false);

/** Lists missing, duplicated and orphaned data. Call it after every client and job has finished. */
export async function findLosses(site: TestSite, reviewers: Person[], submissions: Submission[]) {
  const losses: string[] = [];
  const orphanFiles = new Set(await site.photoFiles());
  for (const { id, refCode } of submissions) {
    const { body: report } = await reviewers[0].get(`/reports/${id}`);
    if (report.state !== 'submitted' || report.history.length !== 1) {
      losses.push(`${refCode} was not submitted once`);
    }
    for (const photo of report.photos ?? []) {
      orphanFiles.delete(photo.storageKey);
      const { status, body } = await reviewers[0].get(`/reports/${id}/photos/${photo.id}`);
      if (status !== 200 || !(await isDecodable(body))) losses.push(`${refCode} lost a photo`);
    }
    for (const { email } of reviewers) {
      const wasAlerted = site.mail.received.some(
        ({ to, text }) => to === email && text.includes(refCode),
      );
      if (!wasAlerted) losses.push(`${refCode} did not alert ${email}`);
    }
  }
  const [{ count }] = await site.database.query('select count(*)::int from reports');
  if (count !== submissions.length) losses.push(`${submissions.length} reports became ${count}`);
  return [...losses, ...[...orphanFiles].map((key) => `${key} belongs to no report`)];
}
