import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

let seen;

// Vite cannot be loaded inside Jest, so the story runs in a process of its own.
beforeAll(async () => {
  const story = ['--import', 'tsx', 'tests/browser/mainJob.mts'];
  // With Jest's NODE_ENV, Reanimated would put its mock timers into the real browser.
  const env = { ...process.env, NODE_ENV: 'development' };
  const { stdout } = await promisify(execFile)(process.execPath, story, { env });
  seen = JSON.parse(stdout.trim().split('\n').at(-1));
}, 300_000);

test('an invited co-parent is shown the family before joining', () => {
  expect(seen.invite).toBe('Join Rivera Family');
});

test("one parent's custody block shades the other's open calendar", () => {
  expect(seen.nights).toContain('2 nights');
});

test('a block that overlaps it is refused', () => {
  expect(seen.overlap).toContain('Overlaps custody block with Alex');
});

test("one parent's dose appears in the other's open history", () => {
  expect(seen.history).toBe("Alex · Alex's home");
});

test('a second dose warns of the first', () => {
  expect(seen.warning).toMatch(/^Dose already logged at 9:0\d AM by Alex$/);
});

test('the second dose is logged once it is confirmed', () => {
  expect(seen.count).toBe('2 doses in the last 24 hours');
});

test('the app prints no error or warning', () => {
  expect(seen.complaints).toEqual([]);
});
