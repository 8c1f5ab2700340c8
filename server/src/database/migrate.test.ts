import { createThrowawayDatabase, dropDatabase } from '../../../dev/server/postgres.ts';
import { migrate } from './migrate.ts';

test('several processes can migrate an empty database at once', async () => {
  const url = await createThrowawayDatabase();

  const outcomes = await Promise.allSettled([migrate(url), migrate(url), migrate(url)]);
  await dropDatabase(url);

  expect(outcomes.filter(({ status }) => status === 'rejected')).toEqual([]);
});
