import { place, repeat, type Canvas } from './canvas';

export const stars = ({ width, between, light }: Canvas, depth = 380): string =>
  repeat(
    width / 12,
    () =>
      `<circle cx="${between(0, width)}" cy="${between(0, depth)}" r="${between(0.6, 2)}" fill="${light}" opacity="${between(0.2, 0.9)}"/>`,
  );

export const sun = (c: Canvas, x: number, y: number, radius: number): string =>
  place(c, x, y, `<circle r="${radius * 3.6}" fill="url(#glow)"/><circle r="${radius}" fill="${c.light}"/>`);

export const clouds = ({ width, between, horizon }: Canvas): string =>
  repeat(
    width / 110,
    () =>
      `<rect x="${between(-100, width)}" y="${between(150, 460)}" width="${between(120, 340)}" height="${between(8, 18)}" rx="9" fill="${horizon}" opacity="${between(0.15, 0.45)}"/>`,
  );

export function ridge({ width, between }: Canvas, y: number, height: number, fill: string): string {
  const [phase, stretch] = [between(0, 6), between(90, 150)];
  const points = repeat(width / 36 + 1, (step) => {
    const rise = Math.abs(Math.sin(phase + (step * 18) / stretch)) + between(0, 0.16);
    return `L${step * 36} ${y - height + height * rise}`;
  });
  return `<path d="M0 1000${points}V1000Z" fill="${fill}"/>`;
}

/** Water from `y` down, with the glitter of a light that stands `x` from the middle. */
export function sea(c: Canvas, y: number, x: number): string {
  const glitter = repeat(24, (row) => {
    const length = c.between(50, 130) + row * 5;
    return `<rect x="${c.between(-24, 24) - length / 2}" y="${6 + row * (8 + row / 4)}" width="${length}" height="3.5" rx="2" fill="${c.light}" opacity="${0.6 - row / 42}"/>`;
  });
  return `<rect y="${y}" width="${c.width}" height="${1000 - y}" fill="url(#water)"/>${place(c, x, y, glitter)}`;
}

export function pines({ width, between }: Canvas, y: number, size: number, fill: string): string {
  const shape = 'M0-100 13-68H6L21-38H10L29-4H3V20H-3V-4H-29L-10-38H-21L-6-68H-13Z';
  const trees = repeat(
    width / (size * 30) + 1,
    (index) =>
      `<path d="${shape}" transform="translate(${index * size * 30 + between(-12, 12)} ${y}) scale(${size * between(0.6, 1.2)})"/>`,
  );
  return `<g fill="${fill}">${trees}<rect y="${y - 6 * size}" width="${width}" height="1000"/></g>`;
}

export const skyline = (
  { width, between, light }: Canvas,
  y: number,
  tallest: number,
  fill: string,
): string =>
  repeat(width / 62, (index) => {
    const height = between(0.3, 1) * tallest;
    const windows = repeat(Math.floor(height / 22 - 1) * 4, (pane) =>
      between(0, 1) < 0.68
        ? ''
        : `<rect x="${9 + (pane % 4) * 13}" y="${14 + Math.floor(pane / 4) * 22}" width="6" height="9" fill="${light}" opacity="${between(0.25, 0.9)}"/>`,
    );
    return `<g transform="translate(${index * 62 - between(0, 12)} ${y - height})"><rect width="74" height="1000" fill="${fill}"/>${windows}</g>`;
  });

export const crowd = ({ width, between, light }: Canvas, y: number, size: number, fill: string): string =>
  repeat(width / (size * 44) + 1, (index) => {
    const wand = `<g transform="rotate(${between(-18, 18)})" stroke-linecap="round"><path d="M22 40 26-30" stroke="${fill}" stroke-width="9"/><path d="M26-38V-62" stroke="${light}" stroke-width="5"/></g>`;
    return `<g fill="${fill}" transform="translate(${index * size * 44} ${y + between(-14, 14)}) scale(${size})"><circle r="14"/><rect x="-26" y="16" width="52" height="400" rx="20"/>${between(0, 1) < 0.45 ? wand : ''}</g>`;
  });

export const beam = (c: Canvas, x: number, y: number, angle: number): string =>
  place(c, x, y, `<path d="M0-5 760-95V95L0 5Z" fill="url(#beam)" transform="rotate(${angle})"/>`);
