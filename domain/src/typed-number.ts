const WON = /^(₩|\\|krw)|(원|won|krw)$/gi;

/**
 * A number as people type it: `10,000`, `₩10 000`, `１００００원`. Null for no text, and NaN for no number.
 * Only with `decimals` may a comma be the decimal mark (`7,1`), and only without may dots group thousands.
 */
export function readTypedNumber(typed: string, { decimals = false } = {}): number | null {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (text === '') return null;
  const figure = text.replace(WON, '').trim();
  if (!decimals && /^[1-9]\d{0,2}([,. ]\d{3})+$/.test(figure)) return Number(figure.replace(/\D/g, ''));
  const plain = decimals ? figure.replace(',', '.') : figure;
  return /^-?(\d+\.?|\d*\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
