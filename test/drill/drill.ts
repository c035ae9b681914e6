import { MINUTE_MS } from '@tidecall/core/time';
import { castOf } from '../support/cast';
import { getPeakMegabytes, PEAK_MEMORY_ARGUMENTS } from '../support/peak-memory';
import { makeJpeg } from '../support/samples';
import { startServerProcess } from '../support/server-process';
import { createTestSite } from '../support/test-site';
import { until } from '../support/until';
import { createDrillPhone } from './drill-phone';
import { findLosses } from './find-losses';

const MAX_MEGABYTES = 512;
const REQUESTS_PER_PHONE = 5;
const TIMEOUT_MS = 10 * MINUTE_MS;
const EXPECTED_STATUSES = ['200', '201', '503', 'none'];

interface DrillOptions {
  phoneCount: number;
  photo: Buffer;
  nodeArguments: string[];
}

/** Phones report at once to two servers, while one is killed and all connections are cut, twice. */
export async function runDrill({ phoneCount, photo, nodeArguments }: DrillOptions) {
  const site = await createTestSite();
  const startServer = () =>
    startServerProcess(site.environment, [...PEAK_MEMORY_ARGUMENTS, ...nodeArguments]);
  const servers = await Promise.all([startServer(), startServer()]);
  let requestIndex = 0;
  const getNextUrl = () => servers.at(requestIndex++ % 2 ? 0 : -1)!.url;
  const statusCounts: Record<string, number> = { 200: 0, 201: 0 };
  const recordStatus = (status: number | string) =>
    (statusCounts[status] = (statusCounts[status] ?? 0) + 1);

  async function injectFaultAt(progressRatio: number) {
    const successCount = phoneCount * REQUESTS_PER_PHONE * progressRatio;
    await until(
      'enough requests have succeeded',
      () => statusCounts[200] + statusCounts[201] >= successCount,
      TIMEOUT_MS,
    );
    await Promise.all([servers.at(-1)!.stop('SIGKILL'), site.database.terminateConnections()]);
    servers.push(await startServer());
  }

  try {
    const signUp = castOf(servers[0].url, site.database);
    const reviewers = [await signUp('rosa'), await signUp('wen')];
    const phones = await Promise.all(
      Array.from({ length: phoneCount }, () => createDrillPhone(getNextUrl, recordStatus)),
    );
    const jpegs = { preview: await makeJpeg(), full: photo };

    // The first fault interrupts the records and alerts, the second the full photos.
    const faultInjections = injectFaultAt(0.05).then(() => injectFaultAt(0.7));
    await Promise.all([faultInjections, ...phones.map((phone) => phone.sendReport(jpegs))]);
    await site.jobsSettled();
    await site.hurry(MINUTE_MS);
    await site.jobsSettled();

    const megabytes = servers.map(getPeakMegabytes);
    const failures = await findLosses(
      site,
      reviewers,
      phones.map(({ report }) => report),
    );
    for (const status of Object.keys(statusCounts)) {
      if (!EXPECTED_STATUSES.includes(status))
        failures.push(`Unexpected response status ${status}`);
    }
    if (!megabytes.every((peak) => peak <= MAX_MEGABYTES)) {
      failures.push(`Peak RSS of ${megabytes.join(', ')} MB exceeds ${MAX_MEGABYTES} MB`);
    }
    return { failures, statusCounts, megabytes, mailCount: site.mail.received.length };
  } finally {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await site.close();
  }
}
