import type { Registration } from '@tidecall/core/accounts/schemas';

// The numbers are from the range that North America reserves for fiction, so "Call reporter" rings nobody.
export const TEST_LOGINS = {
  reporter: {
    displayName: 'Mei Chan',
    phone: '+12025550142',
    email: 'reporter@example.org',
    password: 'pink-dolphin',
    language: 'en',
  },
  reviewer: {
    displayName: 'Rosa Lam',
    phone: '+12025550178',
    email: 'reviewer@example.org',
    password: 'green-turtle',
    language: 'en',
  },
} satisfies Record<string, Registration>;
