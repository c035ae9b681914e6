import { Command } from 'commander';
import { isAnyoneReachable, readReviewers } from '../alerts/recipients';
import { findById, labelOf } from './find-account';
import type { WithContext } from './with-context';

export function grantReviewerCommand(withContext: WithContext): Command {
  return new Command('grant-reviewer')
    .description('let an account review reports and receive alerts')
    .argument('<user id...>', "the account id from the person's Profile")
    .action((words: string[]) =>
      withContext(async (context, print) => {
        const { db } = context;
        const user = await findById(db, words);
        await db.updateTable('users').set({ role: 'reviewer' }).where('id', '=', user.id).execute();
        print(`${labelOf(user)} is ${user.role === 'reviewer' ? 'already' : 'now'} a reviewer.`);
        if (!isAnyoneReachable(await readReviewers(context, user.id))) {
          print('No alert can reach them yet: they have no e-mail, and no phone that takes push.');
        }
      }),
    );
}
