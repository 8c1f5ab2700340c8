import { fakeReceiptChecker } from '../../../dev/standIns/receipts.ts';
import { foundFamily, TRIAL_END } from '../../../tests/support/riveras.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { noStoreBilling } from './receiptChecker.ts';

const receiptChecker = { ...fakeReceiptChecker };
const world = setUpWorld({ receiptChecker });

beforeEach(() => {
  receiptChecker.check = fakeReceiptChecker.check;
});

const familyAfterTrial = async () => {
  const { familyId, alex, changesFor } = await foundFamily(world);
  world.clock.set(TRIAL_END);
  return {
    sendReceipt: receipt => alex.put(`/families/${familyId}/subscription`, { receipt }),
    addChild: () => alex.post('/children', { familyId, name: 'Ada' }),
    entitlement: async () => (await changesFor(alex)).family.entitlement,
  };
};

test('a receipt that the store vouches for opens the family again', async () => {
  const { sendReceipt, addChild } = await familyAfterTrial();

  await sendReceipt('active');

  expect((await addChild()).status).toBe(201);
});

test('a receipt that the store does not know opens nothing', async () => {
  const { sendReceipt, addChild } = await familyAfterTrial();

  expect((await sendReceipt('made up')).status).toBe(400);
  expect((await addChild()).status).toBe(402);
});

test('a lapsed subscription makes the family read-only', async () => {
  const { sendReceipt, addChild } = await familyAfterTrial();
  await sendReceipt('active');

  await sendReceipt('expired');

  expect((await addChild()).status).toBe(402);
});

test('a store that is down leaves the last known entitlement', async () => {
  const { sendReceipt, entitlement } = await familyAfterTrial();
  await sendReceipt('active');
  receiptChecker.check = () => Promise.reject(new Error('The store does not answer'));

  expect((await sendReceipt('expired')).status).toBe(503);
  expect(await entitlement()).toBe('active');
});

test('a server without store billing says that purchases are unavailable', async () => {
  const { sendReceipt } = await familyAfterTrial();
  receiptChecker.check = noStoreBilling.check;

  expect((await sendReceipt('active')).body.message).toBe('Purchases are unavailable.');
});
