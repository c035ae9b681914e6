import { makeJpeg } from '../support/samples';
import { buildServer } from '../support/server-process';
import { runDrill } from './drill';

const PHONE_COUNT = 200;

console.log(
  `${PHONE_COUNT} phones, then twice ${PHONE_COUNT / 4}, each send an incident with two 1 MB photos to two reviewers.`,
);
const { failures, statusCounts, alertDelaysMs, megabytes, mailCount } = await runDrill({
  phoneCount: PHONE_COUNT,
  photo: await makeJpeg({ width: 2048, height: 1536, grain: 13 }),
  nodeArguments: await buildServer(),
});
console.log('Answers by status:', statusCounts);
console.log('Slowest alert under each fault, in ms:', alertDelaysMs);
console.log(`Mails sent: ${mailCount}`);
console.log(`Peak memory of each process: ${megabytes.join(', ')} MB`);
console.log(
  failures.join('\n') || 'Every report is stored once, with its photos, and was alerted in time.',
);
process.exitCode = failures.length > 0 ? 1 : 0;
