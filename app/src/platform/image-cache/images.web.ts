// The browser's own cache keeps images, since their addresses never change content.

export function clearImageCache(): void {}

export const useCachedImage = (url: string): string => url;
