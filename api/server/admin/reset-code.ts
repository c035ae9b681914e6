import { Command } from 'commander';
import { RESET_CODE_MINUTES, issueResetCode } from '../accounts/reset-codes';
import { OperatorError } from '../operator-error';
import { findById, findByLogin, labelOf, readUserId } from './find-account';
import type { WithContext } from './with-context';

export function resetCodeCommand(withContext: WithContext): Command {
  return new Command('reset-code')
    .description('issue a password reset code for someone whom mail cannot reach')
    .argument('<login or user id...>')
    .action((words: string[]) =>
      withContext(async (context, print) => {
        const user = await (readUserId(words) ? findById : findByLogin)(context.db, words);
        if (!user.login)
          throw new OperatorError(`${labelOf(user)} has no login to use a code with.`);
        print(`Code for ${labelOf(user)}: ${await issueResetCode(context, user.id)}`);
        print(`It works once, within ${RESET_CODE_MINUTES} minutes, and opens the account.`);
        print(`Give it only by calling the account's own number, ${user.phone}.`);
      }),
    );
}
