import { Command } from 'commander';
import { isAnyoneReachable, readReviewers, type Channel } from '../alerts/recipients';
import { NOBODY_REACHABLE } from '../alerts/warnings';
import { wordTestAlert, type AlertMessage } from '../alerts/wording';
import { OperatorError } from '../operator-error';
import { findById, labelOf } from './find-account';
import type { WithContext } from './with-context';

/** Sends at once and not by a job, and returns the reason if that fails. */
async function sendTestAlert(channel: Channel, message: AlertMessage): Promise<string | undefined> {
  try {
    const outcome = await channel.send(message);
    if (outcome.result === 'sent') return undefined;
    return outcome.result === 'dead_token' ? 'the app is no longer on this phone' : outcome.reason;
  } catch (error) {
    return error instanceof Error ? error.message : String(error);
  }
}

export function testAlertCommand(withContext: WithContext): Command {
  return new Command('test-alert')
    .description('send a test to every reviewer, or to one, and show what became of it')
    .argument('[user id...]')
    .action((words: string[]) =>
      withContext(async (context, print) => {
        const user = words.length > 0 ? await findById(context.db, words) : undefined;
        const reviewers = await readReviewers(context, user?.id);
        if (reviewers.length === 0) {
          throw new OperatorError(user ? `${labelOf(user)} is not a reviewer.` : NOBODY_REACHABLE);
        }

        let failures = 0;
        const report = (subject: string, fault?: string) => {
          print(`${subject}: ${fault ? `FAILED (${fault})` : 'sent'}`);
          if (fault) failures += 1;
        };
        for (const reviewer of reviewers) {
          const label = labelOf(reviewer);
          const message = wordTestAlert(reviewer.language);
          if (!isAnyoneReachable([reviewer])) report(label, 'no e-mail and no push');
          for (const channel of reviewer.channels) {
            report(`${label}, ${channel.medium}`, await sendTestAlert(channel, message));
          }
        }
        if (failures > 0) throw new OperatorError(`${failures} of the test alerts did not go.`);
      }),
    );
}
