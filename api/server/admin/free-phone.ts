import { parsePhone } from '@tidecall/core/phone';
import { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { findByLogin, labelOf } from './find-account';
import type { WithContext } from './with-context';

export function freePhoneCommand(withContext: WithContext): Command {
  return new Command('free-phone')
    .description('take a phone login from the account that has it, so that its owner can register')
    .argument('<phone...>')
    .action((words: string[]) =>
      withContext(async ({ db }, print) => {
        const typed = words.join(' ');
        if (!parsePhone(typed).ok) throw new OperatorError(`"${typed}" is not a phone number.`);
        const user = await findByLogin(db, words);
        await db
          .updateTable('users')
          .set({ login: null })
          .where('login', '=', user.login)
          .execute();
        print(`${user.login} is free to register.`);
        print(`${labelOf({ ...user, login: null })} keeps their reports and stays signed in.`);
        print('They get a new login by changing their number or adding an e-mail in Profile.');
      }),
    );
}
