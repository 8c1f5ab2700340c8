export const TEST_LOGINS = {
  alex: { name: 'Alex', role: 'owner', email: 'alex@example.com' },
  sam: { name: 'Sam', role: 'coparent', email: 'sam@example.com' },
  rosa: { name: 'Rosa', role: 'caregiver', email: 'rosa@example.com' },
} as const;

export type TestLogin = (typeof TEST_LOGINS)[keyof typeof TEST_LOGINS];
