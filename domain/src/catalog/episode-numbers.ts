/**
 * Each episode takes the number that it asks for, and one that asks for none follows the last. If a number is taken
 * or asked for twice, as by a second season, they all follow the last in their order.
 */
export function numberEpisodes<Episode extends { number?: number }>(
  episodes: Episode[],
  taken: number[],
): (Episode & { number: number })[] {
  const claimed = [...taken, ...episodes.flatMap(({ number }) => number ?? [])];
  const clash = new Set(claimed).size < claimed.length;
  let last = Math.max(0, ...(clash ? taken : claimed));
  return episodes.map((episode) => ({ ...episode, number: clash ? ++last : (episode.number ?? ++last) }));
}
