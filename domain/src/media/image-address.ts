/**
 * An image's key is `images/<random>.<thumbhash in base64url>`, a folder with one WebP file a width.
 * The placeholder travels inside the address, so one string is all that a row or an answer needs.
 */
export const IMAGE_WIDTHS = [160, 320, 640, 1280] as const;

const LARGEST = Math.max(...IMAGE_WIDTHS);

export function imageUrl(key: string): string;
export function imageUrl(key: string | null): string | null;
export function imageUrl(key: string | null): string | null {
  return key && `/${key}/${LARGEST}.webp`;
}

/** The same image in the smallest size that fills `pixels` across. */
export function sizedImageUrl(url: string, pixels: number): string {
  return url.replace(/\d+\.webp$/, `${IMAGE_WIDTHS.find((width) => width >= pixels) ?? LARGEST}.webp`);
}

/** The image's thumbhash, in plain base64. */
export function imagePlaceholder(url: string): string | undefined {
  return /\.([\w-]+)\/\d+\.webp$/.exec(url)?.[1]?.replaceAll('-', '+').replaceAll('_', '/');
}
