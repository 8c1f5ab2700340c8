export * from './account.ts';
export * from './child.ts';
export * from './family.ts';
export * from './invite.ts';
export * from './member.ts';
