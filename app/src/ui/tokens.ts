export const colors = {
  ground: '#0b0b10',
  /** Bars that frame the screen. */
  frame: '#111118',
  surface: '#1a1a23',
  raised: '#262631',
  line: '#33333f',
  text: '#f5f5f7',
  muted: '#9d9dae',
  accent: '#ffb02e',
  onAccent: '#1a1200',
  good: '#4fd1a5',
  /** Red as text. `live` is red as a fill under white text. */
  danger: '#ff7a76',
  live: '#d32233',
  /** Behind a sheet, and behind controls that lie on a picture. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  track: 'rgba(255, 255, 255, 0.28)',
  black: '#000000',
} as const;
export type Color = keyof typeof colors;

/** One of the `#rrggbb` colours, with an opacity from 0 to 1. */
export const translucent = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** Darkens a picture under whatever lies on it. */
export const shadow = (opacity: number): string => translucent(colors.black, opacity);

const NAME_COLORS = ['#ff6b95', '#4fd1a5', '#7f9cff', '#f6b940', '#ff9552', '#c792ff', '#5ccdf2'] as const;

/** A colour that is always the same for one name, readable on the ground and under dark text. */
export function colorOfName(name: string): string {
  const sum = [...name].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
  return NAME_COLORS[sum % NAME_COLORS.length] ?? colors.accent;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 12, xl: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

/** How wide a column of fields or text may grow. */
export const COLUMN = 560;

export const centredColumn = { width: '100%', maxWidth: COLUMN, alignSelf: 'center' } as const;

export const card = { borderRadius: radius.lg, backgroundColor: colors.surface } as const;

export const typeScale = {
  banner: { fontSize: 52, lineHeight: 64, fontWeight: '700' },
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
} as const;
