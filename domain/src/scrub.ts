const SECRETS: [pattern: RegExp, replacement: string][] = [
  [/mtv_[\w-]+/g, '[token]'],
  [/\b(Bearer|Basic) [\w.~+/=-]{8,}/g, '$1 [token]'],
  [/\/play\/[^/\s]+/g, '/play/[signature]'],
  [/:\/\/[^/\s@]+@/g, '://[credentials]@'],
  [/(?:\+|%2B)\d(?:[ .-]?\d){7,14}/gi, '[phone]'],
  // Not inside an id, and not a column in a stack trace.
  [/(?<![\w-])(?:82|0)10[ .-]?\d{3,4}[ .-]?\d{4}(?![\w-])/g, '[phone]'],
  [/(?<![\w-]|\d[:.])\d{6}(?![\w-])/g, '[code]'],
];

const SECRET_FIELD = /^(phone|token|authorization|cookies?|membership_?no|billing_?key)$/i;

function scrubField(name: string, value: unknown): unknown {
  if (SECRET_FIELD.test(name)) return '[removed]';
  if (typeof value !== 'string') return value;
  return SECRETS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), value);
}

/** Parses a log line or a monitoring event, leaving out phone numbers, sign-in codes and tokens at any depth. */
export const parseScrubbed = <Value>(json: string): Value => JSON.parse(json, scrubField) as Value;
