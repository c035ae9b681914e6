import type { Profile, Registration, SignIn } from '@tidecall/core/accounts/schemas';
import { apiClient } from './api-client';
import type { TestDatabase } from './test-database';

type Character = Partial<Registration> & { role?: Profile['role'] };

const CAST = {
  mei: { displayName: 'Mei Chan' },
  /** A fisher with no e-mail, whose login is his phone number. */
  kit: { displayName: '黃志傑', email: null, language: 'zh-Hant' },
  rosa: { displayName: 'Rosa Lam', role: 'reviewer' },
  wen: { displayName: '李文', language: 'zh-Hans', role: 'reviewer' },
} satisfies Record<string, Character>;

export type Person = Awaited<ReturnType<ReturnType<typeof castOf>>>;

/** Each call registers a new account, with an address and a number of its own, and signs it in. */
export function castOf(url: string, database: TestDatabase) {
  let count = 0;
  return async (name: keyof typeof CAST, changes: Character = {}) => {
    count += 1;
    const character: Character = { ...CAST[name], ...changes };
    const { role = 'reporter', ...registration } = {
      phone: `+852${91230000 + count}`,
      email: `${name}.${count}@example.org`,
      password: `${name} at high tide`,
      ...character,
    };
    const { status, body } = await apiClient(url).post('/auth/register', registration);
    if (status !== 201) throw new Error(`${name} could not register: ${JSON.stringify(body)}`);
    const { accessToken, refreshToken, user }: SignIn = body;
    if (role !== user.role) {
      await database.query('update users set role = $1 where id = $2', [role, user.id]);
    }
    const { password } = registration;
    return { ...user, role, password, accessToken, refreshToken, ...apiClient(url, accessToken) };
  };
}
