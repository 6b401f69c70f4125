import { hash } from 'node:crypto';

/** Sky from top to horizon, the light, and land from far to near. */
export const PALETTES = {
  dusk: ['#141c3a', '#7a3f62', '#f7a154', '#ffe6b0', '#5d3a5a', '#2f2444', '#0d1226'],
  winter: ['#0a1033', '#33479c', '#9db4f5', '#f3f6ff', '#4b5ca6', '#232c63', '#0c1130'],
  ember: ['#21060c', '#8f1d2c', '#f2683c', '#ffdcae', '#741c2b', '#430f20', '#19060e'],
  noon: ['#1c6f9c', '#63b7cf', '#fbe7a8', '#fffbe8', '#c9974f', '#85562f', '#33200f'],
  jade: ['#05262b', '#14705f', '#8fe3b4', '#f0fff2', '#21806b', '#0f4a45', '#041f21'],
  neon: ['#12062e', '#5a1d86', '#f0529c', '#ffe0f1', '#5c2480', '#2f1155', '#100522'],
  dawn: ['#40458f', '#d082a8', '#ffd2a6', '#fff6e6', '#9a6c9f', '#59487f', '#221f47'],
  night: ['#02040f', '#0b2447', '#2b7a99', '#fff0c2', '#17456b', '#0c2745', '#030a18'],
} as const;

export type Palette = keyof typeof PALETTES;

/** What a scene is drawn with. It is 1,000 units high, and the subject stands in the middle of any width. */
export interface Canvas extends Record<
  'zenith' | 'sky' | 'horizon' | 'light' | 'far' | 'middle' | 'near',
  string
> {
  width: number;
  /** Seeded, so one name always gives one picture. */
  between: (low: number, high: number) => number;
}

export function createCanvas(palette: Palette, seed: string, width: number): Canvas {
  const [zenith, sky, horizon, light, far, middle, near] = PALETTES[palette];
  let draws = 0;
  const between = (low: number, high: number): number =>
    low + (hash('md5', `${seed} ${draws++}`, 'buffer').readUInt16BE() / 0xffff) * (high - low);
  return { zenith, sky, horizon, light, far, middle, near, width, between };
}

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: Math.ceil(count) }, (_, index) => draw(index)).join('');

/** Puts a drawing's origin `x` from the middle, at height `y`. */
export const place = ({ width }: Canvas, x: number, y: number, drawing: string, scale = 1): string =>
  `<g transform="translate(${width / 2 + x} ${y}) scale(${scale})">${drawing}</g>`;

export const toSvg = ({ width, zenith, sky, horizon, light, near }: Canvas, drawing: string): string => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 1000">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${zenith}"/><stop offset=".34" stop-color="${sky}"/><stop offset=".62" stop-color="${horizon}"/>
    </linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".8" stop-color="${near}"/></linearGradient>
    <linearGradient id="beam">
      <stop stop-color="${light}" stop-opacity=".75"/><stop offset="1" stop-color="${light}" stop-opacity="0"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${light}" stop-opacity=".6"/><stop offset="1" stop-color="${horizon}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${width}" height="1000" fill="url(#sky)"/>
    ${drawing}
  </svg>`;
