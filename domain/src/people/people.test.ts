import { codeAfterTyping } from './account.ts';
import { ageOn } from './child.ts';
import { entitlementAfter, entitlementAt, newFamilySchema, trialDaysLeft } from './family.ts';
import { inviteTokenIn } from './invite.ts';
import { coloursOpenTo } from './member.ts';

test.each([
  ['a code pasted with a space is read whole', '', '123 456', '123456'],
  ['a code in Arabic digits is read as the same code', '', '١٢٣٤٥٦', '123456'],
  ['a code pasted after a wrong one takes its place', '111111', '111111654321', '654321'],
  ['a code pasted after a false start takes its place', '65', '65654321', '654321'],
  ['a digit typed after a whole code begins a new one', '111111', '1111116', '6'],
])('%s', (_, before, typed, code) => {
  expect(codeAfterTyping(before, typed)).toBe(code);
});

describe('an invite link', () => {
  const token = 'q1W-e2R_t3Y4u5I6o7P8a9S0d1F2g3H4j5K6l7Z8x9C';

  test.each([
    ['from the web', `https://twinporch.example/invite/${token}`],
    ['for the app', `twinporch://invite/${token}`],
    ['with spaces around it', `  https://twinporch.example/invite/${token}\n`],
    ['inside a message', `Join us: https://twinporch.example/invite/${token} see you Friday`],
    ['with a tracker added', `https://twinporch.example/invite/${token}?utm_source=chat`],
    [
      'wrapped over two lines',
      `https://twinporch.example/invite/${token.slice(0, 9)}\n${token.slice(9)}`,
    ],
  ])('%s gives its token', (_, text) => {
    expect(inviteTokenIn(text)).toBe(token);
  });

  test('is not found in other text', () => {
    expect(inviteTokenIn('Did you get my invite?')).toBeNull();
  });
});

describe('a trial', () => {
  const family = { entitlement: 'trial', trialEndsAt: '2027-02-06T14:00:00.000Z' } as const;

  test.each([
    ['2027-01-07T13:59Z', 30],
    ['2027-01-14T14:00Z', 23],
    ['2027-02-06T13:59Z', 1],
    ['2027-03-01T00:00Z', 0],
  ])('at %s has %i days left', (now, days) => {
    expect(trialDaysLeft(family, Date.parse(now))).toBe(days);
  });

  test('is over at the instant it ends', () => {
    expect(entitlementAt(family, Date.parse('2027-02-06T14:00Z'))).toBe('expired');
  });

  test('goes on when a subscription lapses during it', () => {
    expect(entitlementAfter('expired', family, Date.parse('2027-01-20T00:00Z'))).toBe('trial');
  });
});

test.each([
  ['2018-05-12', '2027-05-11', 8],
  ['2018-05-12', '2027-05-12', 9],
  ['2024-02-29', '2027-02-28', 2],
  ['2024-02-29', '2027-03-01', 3],
])('a child born on %s is, on %s, %i years old', (birthDate, today, age) => {
  expect(ageOn(birthDate, today)).toBe(age);
});

test("a member may keep their colour, but not take another member's", () => {
  const members = [
    { userId: 'alex', colour: '#6459F8' },
    { userId: 'sam', colour: '#FF8000' },
    { userId: 'rosa', colour: '#008770' },
  ];

  expect(coloursOpenTo('alex', members).slice(0, 3)).toEqual(['#6459F8', '#C21DB7', '#238EEB']);
});

const readZone = zone => newFamilySchema.shape.timezone.safeParse(zone);

test('a zone in lower case is stored in its proper case', () => {
  expect(readZone('america/new_york').data).toBe('America/New_York');
});

test('a zone keeps its current name', () => {
  expect(readZone('Asia/Kolkata').data).toBe('Asia/Kolkata');
});

test('an unknown zone is refused', () => {
  expect(readZone('Mars/Olympus').error.issues[0].message).toBe('This time zone is not known');
});
