import { tidyLogin } from '@tidecall/core/accounts/login';
import type { Database } from '../db/database';
import { OperatorError } from '../operator-error';

const accounts = (db: Database) =>
  db.selectFrom('users').select(['id', 'displayName', 'login', 'phone', 'email', 'role']);

/** Takes an id as it was read out or pasted: in any case, with any spaces or dashes. */
export function readUserId(words: string[]): string | undefined {
  const digits = words
    .join('')
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  return /^[\da-f]{32}$/i.test(digits) ? digits : undefined;
}

export async function findById(db: Database, words: string[]) {
  const id = readUserId(words);
  if (!id) {
    throw new OperatorError(
      `"${words.join(' ')}" is not an account id. Ask the person to copy it from their Profile: ` +
        'anyone could have registered their address or number.',
    );
  }
  return accounts(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the id ${words.join(' ')}.`));
}

export function findByLogin(db: Database, words: string[]) {
  const login = tidyLogin(words.join(' '));
  return accounts(db)
    .where('login', '=', login)
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the login ${login}.`));
}

/** People choose their own names, so control characters are kept from the terminal. */
export function labelOf({ displayName, login }: { displayName: string; login: string | null }) {
  const name = displayName.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
  return `${name} (${login ?? 'no login'})`;
}
