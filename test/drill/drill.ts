import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { castOf } from '../support/cast';
import { getPeakMegabytes, PEAK_MEMORY_ARGUMENTS } from '../support/peak-memory';
import { makeJpeg } from '../support/samples';
import { startServerProcess } from '../support/server-process';
import { startDatabaseRelay } from '../support/silent-relay';
import { createTestSite } from '../support/test-site';
import { until } from '../support/until';
import { createDrillPhone } from './drill-phone';
import { findLosses } from './find-losses';
import { hangDisk } from './hang-disk';

const MAX_MEGABYTES = 512;
/** From a phone's first attempt until the last reviewer's mail is confirmed. */
const MAX_ALERT_DELAY_MS = 30 * SECOND_MS;
const QUICK_TIME_STEP_MS = 200;
const REQUESTS_PER_PHONE = 5;
const TIMEOUT_MS = 10 * MINUTE_MS;
const EXPECTED_STATUSES = ['200', '201', '503', 'none'];

interface DrillOptions {
  /** In the first phase. Each later phase has a quarter as many. */
  phoneCount: number;
  photo: Buffer;
  nodeArguments: string[];
  /** Kills once with no restart, and shortens the timeouts and retry delays. */
  isQuick?: boolean;
}

interface Phase {
  startPhones: (options?: { signInFirst?: boolean }) => void;
  /** Resolves once `ratio` of the phase's requests have succeeded. */
  waitForRequests: (ratio: number) => Promise<unknown>;
  /** Resolves once all of the phase's alerts have arrived, or are late. */
  waitForAlerts: () => Promise<unknown>;
}

/** Phones report at once to two servers, in three phases with a fault each. */
export async function runDrill({ phoneCount, photo, nodeArguments, isQuick }: DrillOptions) {
  const site = await createTestSite();
  const relay = await startDatabaseRelay(site.database.url);
  const environment = {
    ...site.environment,
    DATABASE_URL: relay.url,
    ...(isQuick && { DATABASE_TIMEOUT_SECONDS: '2' }),
  };
  const startServer = () =>
    startServerProcess(environment, [...PEAK_MEMORY_ARGUMENTS, ...nodeArguments]);
  const servers = await Promise.all([startServer(), startServer()]);
  const getServerUrls = () =>
    servers.filter(({ child }) => child.signalCode === null).map(({ url }) => url);
  let requestIndex = 0;
  const getNextUrl = () => getServerUrls().at(requestIndex++ % 2 ? 0 : -1)!;
  const statusCounts: Record<string, number> = { 200: 0, 201: 0 };
  const countSuccesses = () => statusCounts[200] + statusCounts[201];
  const recordStatus = (status: number | string) =>
    (statusCounts[status] = (statusCounts[status] ?? 0) + 1);

  try {
    const signUp = castOf(servers[0].url, site.database);
    const reviewers = [await signUp('rosa'), await signUp('wen')];
    const jpegs = { preview: await makeJpeg(), full: photo };
    const allPhones: Awaited<ReturnType<typeof createDrillPhone>>[] = [];

    /** Returns the delay of the phase's slowest alert. */
    async function runPhase(size: number, injectFault: (phase: Phase) => Promise<void>) {
      const phones = await Promise.all(
        Array.from({ length: Math.ceil(size) }, () => createDrillPhone(getNextUrl, recordStatus)),
      );
      allPhones.push(...phones);
      const listAlertTimes = () =>
        phones.flatMap(({ report }) =>
          reviewers.map(({ email }) => {
            const mails = site.mail.received.filter(({ to }) => to === email);
            return mails.find(({ text }) => text.includes(report.refCode))?.at ?? Infinity;
          }),
        );

      const initialSuccessCount = countSuccesses();
      let sending: Promise<unknown> | undefined;
      let startTime = 0;
      const phase: Phase = {
        startPhones({ signInFirst } = {}) {
          startTime = performance.now();
          sending = Promise.all(
            phones.map(async (phone) => {
              if (signInFirst) await phone.signIn();
              await phone.sendReport(jpegs);
            }),
          );
        },
        waitForRequests(ratio) {
          const target = initialSuccessCount + phones.length * REQUESTS_PER_PHONE * ratio;
          return until('enough requests succeed', () => countSuccesses() >= target, TIMEOUT_MS);
        },
        waitForAlerts: () =>
          until('the alerts arrive or are late', async () => {
            if (isQuick) await site.hurry(QUICK_TIME_STEP_MS);
            const isLate = performance.now() - startTime > MAX_ALERT_DELAY_MS;
            return isLate || listAlertTimes().every(Number.isFinite);
          }),
      };
      await injectFault(phase);
      await sending;
      await phase.waitForAlerts();
      return Math.round(Math.max(...listAlertTimes()) - startTime);
    }

    const alertDelaysMs = {
      'killed process': await runPhase(phoneCount, async (phase) => {
        phase.startPhones();
        // The first kill interrupts the records and alerts, the second the full photos.
        for (const ratio of isQuick ? [0.5] : [0.05, 0.7]) {
          await phase.waitForRequests(ratio);
          await Promise.all([
            servers.at(-1)!.stop('SIGKILL'),
            site.database.terminateConnections(),
          ]);
          if (isQuick) await site.expireHeartbeats();
          else servers.push(await startServer());
        }
      }),
      'silent database': await runPhase(phoneCount / 4, async (phase) => {
        phase.startPhones();
        await phase.waitForRequests(0.05);
        relay.silenceConnections();
      }),
      'hung disk': await runPhase(phoneCount / 4, async (phase) => {
        const restoreDisk = await hangDisk(site, getServerUrls(), reviewers[0]);
        // Password hashing needs the threads that a hung disk blocks.
        phase.startPhones({ signInFirst: true });
        await phase.waitForAlerts();
        await restoreDisk();
      }),
    };
    await site.jobsSettled();
    await site.hurry(MINUTE_MS);
    await site.jobsSettled();

    const megabytes = servers.map(getPeakMegabytes);
    const reports = allPhones.map(({ report }) => report);
    const failures = await findLosses(site, reviewers, reports);
    for (const [fault, delayMs] of Object.entries(alertDelaysMs)) {
      if (delayMs > MAX_ALERT_DELAY_MS) {
        failures.push(`With a ${fault}, an alert took over ${MAX_ALERT_DELAY_MS} ms`);
      }
    }
    for (const status of Object.keys(statusCounts)) {
      if (!EXPECTED_STATUSES.includes(status))
        failures.push(`Unexpected response status ${status}`);
    }
    if (!megabytes.every((peak) => peak <= MAX_MEGABYTES)) {
      failures.push(`Peak RSS of ${megabytes.join(', ')} MB exceeds ${MAX_MEGABYTES} MB`);
    }
    const mailCount = site.mail.received.length;
    return { failures, statusCounts, alertDelaysMs, megabytes, mailCount };
  } finally {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    relay.close();
    await site.close();
  }
}
