import { at, NEW_YORK } from './time.ts';

/** Of a family that was founded when the test's clock started. */
export const TRIAL_END = at('2027-02-06 09:00');

export const tokenOf = ({ link }) => link.split('/').at(-1);

/** A family with only its owner, Alex. */
export const foundFamily = async world => {
  const alex = await world.signIn('alex');
  const family = { name: 'Rivera Family', displayName: 'Alex', timezone: NEW_YORK };
  const { id: familyId } = await alex.create('/families', family);

  const changesFor = async (caller, since = 0) =>
    (await caller.get(`/families/${familyId}/changes?since=${since}`)).body;

  const welcome = async (displayName: string, role: string, childIds = []) => {
    const invite = await alex.create('/invites', { familyId, role, childIds });
    const member = await world.signIn(displayName.toLowerCase());
    await member.create('/invites/accept', { token: tokenOf(invite), displayName });
    return member;
  };
  return { familyId, alex, changesFor, welcome };
};

/** Alex (owner), Sam (co-parent), their children Mia and Leo, and Rosa, who cares for Leo alone. */
export const gatherRiveras = async world => {
  const family = await foundFamily(world);
  const { familyId, alex, welcome } = family;
  const mia = await alex.create('/children', {
    familyId,
    name: 'Mia',
    birthDate: '2018-05-12',
    allergies: 'peanuts',
  });
  const leo = await alex.create('/children', { familyId, name: 'Leo', birthDate: '2021-09-03' });
  const sam = await welcome('Sam', 'coparent');
  const rosa = await welcome('Rosa', 'caregiver', [leo.id]);
  return { ...family, mia, leo, sam, rosa };
};
