import { sql } from 'kysely';

import { createThrowawayDatabase, dropDatabase } from '../../../dev/server/postgres.ts';
import { connect } from './connect.ts';

let url;
let database;

beforeAll(async () => {
  url = await createThrowawayDatabase();
});
beforeEach(() => {
  database = connect(url, () => {});
});
afterEach(() => database.destroy());
afterAll(() => dropDatabase(url));

const rowsOf = async query => (await query.execute(database)).rows;
const prepared = () => rowsOf(sql`select statement from pg_prepared_statements`);

test('a statement that runs twice is prepared once, and takes new values', async () => {
  await rowsOf(sql`select ${'Mia'} as name`);

  expect(await rowsOf(sql`select ${'Leo'} as name`)).toEqual([{ name: 'Leo' }]);
  expect(await prepared()).toEqual([{ statement: 'select $1 as name' }]);
});

test('a statement with a long list is not kept', async () => {
  await rowsOf(sql`select 1 in (${sql.join(Array(301).fill(1))})`);

  expect(await prepared()).toEqual([]);
});

test('after a migration adds a column, a statement fails once and then gives the column', async () => {
  const findRex = sql`select * from pets where name = ${'Rex'}`;
  await rowsOf(sql`create table pets as select 'Rex' as name`);
  await rowsOf(findRex);

  await rowsOf(sql`alter table pets add column age integer default 3`);

  await expect(rowsOf(findRex)).rejects.toMatchObject({ code: '0A000' });
  expect(await rowsOf(findRex)).toEqual([{ name: 'Rex', age: 3 }]);
});
