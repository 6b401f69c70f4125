import { toJson } from './damage';

/** Replaces each function in a request with the value that it gives. */
export async function fill(value, subjects) {
  if (typeof value === 'function') return value(subjects);
  if (!value || typeof value !== 'object') return value;
  const filled = Array.isArray(value) ? [] : {};
  for (const [key, part] of Object.entries(value)) filled[key] = await fill(part, subjects);
  return filled;
}

/** A lone surrogate becomes the bytes that a careless encoder makes of it. */
const escape = (value) =>
  (typeof value === 'object' ? JSON.stringify(value) : String(value))
    .split('\ud800')
    .map((text) => encodeURIComponent(text.toWellFormed()))
    .join('%ED%A0%80');

const givenIn = (values = {}) => Object.entries(values).filter(([, value]) => value !== undefined);

/** Gives the status, and a line that tells what was sent. */
export async function send({ http }, { method, path }, request, subjects) {
  const { params, query, headers, json, bytes } = await fill(request, subjects);
  const pairs = givenIn(query).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${escape(each)}`),
  );
  const url = `${path.replace(/\{(\w+)\}/g, (_, name) => escape(params[name]))}?${pairs.join('&')}`;
  const text = toJson(json);
  const fields = givenIn(headers).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.replace(/[^ -~]/gu, escape) : escape(value),
  ]);
  const { statusCode } = await http.inject({
    method,
    url,
    headers: { authorization: `Bearer ${(await subjects.caller).token}`, ...Object.fromEntries(fields) },
    body: bytes ?? text,
  });
  const sent = [url, fields.join(' '), text ?? `${bytes?.length ?? 0} bytes`].map((part) =>
    part.slice(0, 250),
  );
  return { status: statusCode, line: `${statusCode} ${method} ${sent.join(' ')}` };
}
