import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares Node's four threads with photos and files, and a ferry registers all at once.
const inTurn = pLimit(2);

// A Chinese keyboard may type the same password in full-width forms.
const tidy = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(tidy(password)));
}

/** Takes as long with no hash as with one, so its speed does not tell who has an account. */
export async function isPasswordOf(passwordHash: string | undefined, password: string) {
  if (passwordHash) return inTurn(() => verify(passwordHash, tidy(password)));
  await hashPassword(password);
  return false;
}
