import { Command } from 'commander';
import { isAnyoneReachable, readReviewers } from '../alerts/recipients';
import { NOBODY_REACHABLE } from '../alerts/warnings';
import { OperatorError } from '../operator-error';
import { findById, labelOf } from './find-account';
import type { WithContext } from './with-context';

export function revokeReviewerCommand(withContext: WithContext): Command {
  return new Command('revoke-reviewer')
    .description("end a reviewer's access and alerts at once")
    .argument('<user id...>', 'the account id, as list-reviewers shows it')
    .action((words: string[]) =>
      withContext(async (context, print) => {
        const { db } = context;
        const user = await findById(db, words);
        if (user.role !== 'reviewer')
          throw new OperatorError(`${labelOf(user)} is not a reviewer.`);
        await db.updateTable('users').set({ role: 'reporter' }).where('id', '=', user.id).execute();
        print(`${labelOf(user)} is no longer a reviewer.`);
        if (!isAnyoneReachable(await readReviewers(context))) print(NOBODY_REACHABLE);
      }),
    );
}
