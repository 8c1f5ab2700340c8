import type { ReceivedEmail } from './inbox.ts';

/** The sign-in code that an address received last. */
export const latestCode = (emails: ReceivedEmail[], address: string): string => {
  const email = emails.findLast(({ to, subject }) => to === address && subject.includes('code'));
  const code = email?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code reached ${address}`);
  return code;
};
