const UUID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const OVERSIZE = Buffer.alloc(300 * 2 ** 20);

/** JSON that `JSON.stringify` cannot write, by the names that stand for it. */
const RAW_JSON = { '"<infinite>"': '1e999', '"<deep>"': '['.repeat(50_000) + ']'.repeat(50_000) };

export const toJson = (value) => JSON.stringify(value)?.replace(/"<\w+>"/, (name) => RAW_JSON[name] ?? name);

const NUMBERS = [-1, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const WRONG_TYPES = [undefined, null, true, '', ['a', 'b'], { toString: 1 }, '<infinite>', '<deep>'];

/** Text is only ever added to, so that an address still leads to the test's own feed. */
const ENDINGS = ['\0', '\ud800', `'"\\%_`, '/../..', '9'.repeat(12), '한'.repeat(900), '\u0301'.repeat(900)];

const VALUE_DAMAGE = [
  ...[...NUMBERS, ...WRONG_TYPES].map((wrong) => () => wrong),
  ...ENDINGS.map((ending) => (value) => `${value}${ending}`),
];

const BODY_DAMAGE = [
  () => undefined,
  () => OVERSIZE,
  (bytes) => bytes.subarray(0, bytes.length / 2),
  (bytes) => Buffer.from(bytes).fill(0, Math.floor(bytes.length * 0.7), Math.floor(bytes.length * 0.8)),
  (bytes) => Buffer.from(bytes).fill(0xed, Math.floor(bytes.length * 0.9)),
];

const TIMES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '2027-01-07T00:00:00+23:59',
  `2027-01-07T00:00:00.${'1'.repeat(300)}Z`,
];
const FORGED_CURSORS = [
  ...NUMBERS,
  ...[...TIMES, '\0', '\ud800', 5e-324, 1e308].map((first) => [first, UUID]),
  ...['\0', Number.MAX_SAFE_INTEGER].map((second) => [TIMES[1], second]),
  ...TIMES.map((time) => [true, time, UUID]),
].map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

const spoil = (value, damage) => async (subjects) =>
  damage(typeof value === 'function' ? await value(subjects) : value);

/** Copies of an object or array, each with one kind of damage in one place. */
function damagedWithin(whole = {}) {
  return Object.entries(whole).flatMap(([key, part]) => {
    const parts =
      part && typeof part === 'object'
        ? [...WRONG_TYPES, ...damagedWithin(part)]
        : VALUE_DAMAGE.map((damage) => spoil(part, damage));
    return parts.map((damaged) =>
      Array.isArray(whole) ? whole.with(key, damaged) : { ...whole, [key]: damaged },
    );
  });
}

export function damagedCopies(request) {
  const { params, query, headers, json, bytes } = request;
  const damaged = {
    params: damagedWithin(params),
    query: damagedWithin(query),
    headers: json ? [{}, { 'content-type': 'text/plain' }] : damagedWithin(headers),
    json: json ? [...WRONG_TYPES, { ...json, more: 'x'.repeat(300_000) }, ...damagedWithin(json)] : [],
    bytes: bytes ? BODY_DAMAGE.map((damage) => spoil(bytes, damage)) : [],
  };
  return Object.entries(damaged).flatMap(([part, values]) =>
    values.map((value) => ({ ...request, [part]: value })),
  );
}

export const withForgedCursors = (request) =>
  FORGED_CURSORS.map((cursor) => ({ ...request, query: { ...request.query, cursor } }));
