import { IMAGE_WIDTHS } from '@movietv/domain/media/image-address';
import { UPLOADS_PATH } from '@movietv/domain/media/rules';
import { NOTIFICATION_PATH } from '@movietv/server/features/billing/orders/charge';
import fc from 'fast-check';
import { signNotification } from '../../dev/stand-ins/payment-notifications';

const idOf = (name) => async (subjects) => (await subjects[name]).id;
const playbackPart =
  (index) =>
  async ({ playback }) =>
    (await playback).sources[0].url.split('/')[index];

/** What no schema tells, by "path field". A function gets its value from the subjects. */
const REAL_VALUES = [
  [/uploads\S* id$/, idOf('unfinishedUpload')],
  [/ad-play id$/, idOf('playbackWithAd')],
  [/episodes\S*playback id$/, idOf('encoded')],
  [/checkout userId$/, idOf('caller')],
  [/(checkout|offers\S*) titleId$/, idOf('newRelease')],
  [/^\/images\S* image$/, ({ posterKey }) => posterKey.split('/')[1]],
  [/^\/images\S* file$/, `${IMAGE_WIDTHS[0]}.webp`],
  [/ signature$/, playbackPart(2)],
  [/ encode$/, playbackPart(3)],
  [/ file$/, '180p.m3u8'],
  [/playback key$/, ({ encoded }) => encoded.videoKey],
  [/ key$/, async ({ video }) => (await video).key],
  [/ room$/, async ({ channel }) => (await channel).chatRoom],
  [/ phone$/, ({ phone }) => phone],
  [/ code$/, ({ code }) => code],
  [/ streamUrl$/, ({ streamUrl }) => streamUrl],
  [/ url$/, ({ guideUrl }) => guideUrl],
  [/ tokenHash$/, 'a'.repeat(64)],
  [/ returnUrl$/, 'movietv://paid/'],
  [/ externalId$/, 'tt0000001'],
  [/trailer was$/, async ({ title }) => ({ key: (await title).trailerKey })],
  [/video was$/, async ({ episode }) => ({ key: (await episode).videoKey })],
  [/channels\S* was$/, async ({ channel }) => ({ ...(await channel), chatRoom: '' })],
  ...['title', 'episode', 'moment', 'ad', 'plan'].map((name) => [
    RegExp(`/${name}\\S* was$`),
    (subjects) => subjects[name],
  ]),
  [/ was$/, {}],
  [/ shownPrice$/, 10_000],
  [/subtitle\S* bytes$/, ({ subtitles }) => subtitles],
  [/guide\S* bytes$/, ({ guide }) => guide],
  [/ bytes$/, ({ image }) => image],
];

function realValue(path, field) {
  const subject = field === 'id' ? /(\w+)s\/\{id\}/.exec(path)[1] : /^(\w+)Id$/.exec(field)?.[1];
  return REAL_VALUES.find(([place]) => place.test(`${path} ${field}`))?.[1] ?? (subject && idOf(subject));
}

/** Numbers are mostly small, since rules that no schema shows refuse most others. */
function valuesOf(schema, path, field) {
  const {
    type,
    properties,
    required = [],
    minimum: min = 0,
    maximum: max = Number.MAX_SAFE_INTEGER,
  } = schema;
  const real = realValue(path, field);
  const choices = schema.anyOf ?? schema.oneOf;
  if (real) return fc.constant(real);
  if (choices) return fc.oneof(...choices.map((choice) => valuesOf(choice, path, field)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const small = Math.max(min, 0);
  const whole = () =>
    fc.oneof(
      { weight: 4, arbitrary: fc.integer({ min: small, max: Math.min(small + 60, max) }) },
      fc.constantFrom(min, max),
    );
  const fields = () => Object.entries(properties).map(([name, part]) => [name, valuesOf(part, path, name)]);
  return {
    null: () => fc.constant(null),
    boolean: fc.boolean,
    integer: whole,
    number: () => fc.oneof(whole(), fc.double({ min, max, noNaN: true })),
    string: () => fc.oneof(fc.constant('Sora'), fc.string(), fc.string({ unit: 'grapheme' })),
    array: () => fc.array(valuesOf(schema.items, path, field), { minLength: schema.minItems, maxLength: 3 }),
    object: () => fc.record(Object.fromEntries(fields()), { requiredKeys: required, noNullPrototype: true }),
  }[type]();
}

/** The headers and bodies of the protocols that the OpenAPI document only names. */
function protocolParts(method, path) {
  if (path === NOTIFICATION_PATH) {
    const { headers, body } = signNotification('NoSuchOrder');
    return { headers, bytes: () => Buffer.from(body) };
  }
  if (path.startsWith('/play/')) return { headers: { range: 'bytes=0-9' } };
  if (!path.startsWith(UPLOADS_PATH)) return {};
  const tus = { 'tus-resumable': '1.0.0' };
  const sending = (headers) => ({
    headers: { ...tus, 'content-type': 'application/offset+octet-stream', ...headers },
    bytes: ({ image }) => image,
  });
  return {
    post: sending({ 'upload-length': '9000', 'upload-metadata': 'filename YS5tcDQ=' }),
    patch: sending({ 'upload-offset': '0' }),
    delete: { headers: tus },
  }[method];
}

/** Requests for one operation of the OpenAPI document, as `{ params, query, headers, json or bytes }`. */
export function requestsFor({ method, path, parameters = [], requestBody }) {
  const partIn = (place) => {
    const fields = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(fields.map(({ name, schema }) => [name, schema]));
    const required = fields.filter((field) => field.required).map(({ name }) => name);
    return valuesOf({ type: 'object', properties, required }, path);
  };
  const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const part = type === 'application/json' ? 'json' : 'bytes';
  const body = content && {
    headers: fc.constant({ 'content-type': type }),
    [part]: valuesOf(content.schema, path, part),
  };
  return fc
    .record({ params: partIn('path'), query: partIn('query'), ...body })
    .map((request) => ({ ...request, ...protocolParts(method, path) }));
}
