import fc from 'fast-check';

import { furnishFamily, requestTo, ROUTES } from '../../tests/support/routes.ts';
import { setUpWorld } from '../../tests/support/world.ts';

const world = setUpWorld();

/** After one success these stop the same request early, so the next one needs a new family. */
const SPENT_BY_SUCCESS = [
  'POST /doses',
  'POST /families',
  'POST /invites/accept',
  'PUT /events/:id',
  'DELETE /events/:id',
  'PUT /tasks/:id/status',
];

// prettier-ignore
const TRIED_EVERYWHERE = [
  undefined, null, {}, -1, 1e308, '', 'a\0b', ['\0'], '00000000-0000-0000-0000-000000000000',
  '9999-12-31', '9999-12-31T23:59:59Z',
];

// prettier-ignore
const ODD_VALUES = [
  ...TRIED_EVERYWHERE,
  true, [], [null], [['nested']], { toString: 1 }, 0, 0.5, 2 ** 31, 2 ** 53 - 1, [2 ** 31],
  ' ', '\ud800', '😀', "'; select 1; --", '%zz', '__proto__', 'x'.repeat(5000), ['"{,}\\'],
  'NaN', '1e999', ['00000000-0000-0000-0000-000000000000'],
  '0000-01-01', '1980-01-01', '2027-02-30', '2099-12-31', ['9999-12-31'], '24:00',
  '0000-01-01T00:00:00Z', '1980-01-01T00:00:00+23:59', '2027-01-07T23:59:60Z',
  '2099-12-31T23:59:59.999999999-23:59',
  'FREQ=WEEKLY;INTERVAL=0', `FREQ=WEEKLY;INTERVAL=${'9'.repeat(400)}`,
];

const anyValue = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.constantFrom(...ODD_VALUES));

const NOT_JSON = [
  ...['', '{', '\0', '{"__proto__":{}}', '['.repeat(20_000)].map(payload => ({ payload })),
  ...['text/plain', 'application/xml', ';'].map(type => ({ type, payload: '<hello/>' })),
];

const asText = value => (typeof value === 'string' ? value : String(JSON.stringify(value)));
const asSegment = value => encodeURIComponent(asText(value).toWellFormed()).replace('%25', '%');

/** For each field, query parameter and id of a route, a way to put another value in its place. */
const spoilersOf = (route, { body = {}, query = {} }) => {
  const inBody = name => (request, value) => ({ body: { ...request.body, [name]: value } });
  const inQuery = name => (request, value) => ({
    query: { ...request.query, [name]: asText(value) },
  });
  const inPath = name => (request, value) => {
    const place = route.split('/').indexOf(name);
    return { path: request.path.split('/').with(place, asSegment(value)).join('/') };
  };
  return [
    ...Object.keys(body).map(inBody),
    ...Object.keys(query).map(inQuery),
    ...(route.match(/:\w+/g) ?? []).map(inPath),
  ];
};

let requestCount = 0;

const answerTo = ({ token }, { method, path, query, body, payload = JSON.stringify(body), type }) =>
  world.server.inject({
    method,
    url: `${path}?${new URLSearchParams(query)}`,
    headers: {
      authorization: `Bearer ${token}`,
      ...(payload !== undefined && { 'content-type': type ?? 'application/json' }),
    },
    payload,
    // Each from an address of its own, so that no sign-in limit answers in the route's place.
    remoteAddress: `2001:db8:${(++requestCount).toString(16)}::1`,
  });

describe.each(ROUTES)('%s', route => {
  let family;
  let caller;
  const startAfresh = async () => {
    family = await furnishFamily(world);
    caller = route.startsWith('POST /invites/') ? await world.signIn() : family.alex;
  };
  beforeAll(startAfresh);

  /** Sends the route's request with some parts replaced. Null for success or an explained 4xx. */
  const faultWith = async parts => {
    const { statusCode, body } = await answerTo(caller, { ...requestTo(route, family), ...parts });
    if (statusCode < 300 && SPENT_BY_SUCCESS.includes(route)) await startAfresh();
    const isExplained = statusCode < 500 && /^{"code":"[a-z_]+","message":"[^"]/.test(body);
    return statusCode < 300 || isExplained ? null : { sent: parts, statusCode, body };
  };

  test('copes with wrong types, NUL and the year 9999 in each field, parameter and id', async () => {
    for (const spoil of spoilersOf(route, requestTo(route, family))) {
      for (const value of TRIED_EVERYWHERE) {
        expect(await faultWith(spoil(requestTo(route, family), value))).toBeNull();
      }
    }
  });

  test('copes with any JSON in place of its body, or of up to three of its parts', async () => {
    const asBody = (_, body) => ({ body });
    const aSpoiler = fc.constantFrom(asBody, ...spoilersOf(route, requestTo(route, family)));
    const someDamage = fc.array(fc.tuple(aSpoiler, anyValue), { minLength: 1, maxLength: 3 });

    const property = fc.asyncProperty(someDamage, async damage => {
      const request = requestTo(route, family);
      for (const [spoil, value] of damage) Object.assign(request, spoil(request, value));
      expect(await faultWith(request)).toBeNull();
    });

    await fc.assert(property, { seed: 20270107, numRuns: 20 });
  });

  test('copes with a body that is not JSON', async () => {
    for (const parts of NOT_JSON) expect(await faultWith(parts)).toBeNull();
  });
});
