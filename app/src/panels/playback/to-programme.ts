import { playbackApi } from '@movietv/domain/playback/api';
import type { Playback, PlaybackSource } from '@movietv/domain/playback/playback';
import { call } from '@/data/call';
import { serverUrl } from '@/platform/server-address';
import type { Programme, Range, Source } from '@/player/core/programme';

/** The server's answer, as the player takes it. `extras` go on each range but the ad. */
export function toProgramme<About extends Playback>(
  playback: About,
  extras: Pick<Range, 'resumeSec' | 'onWatched'> = {},
): Programme<About> {
  const sources = playback.sources.map((source) => toSource(playback, source));
  const ranges = playback.ranges.flatMap((range) => {
    const source = sources[range.source];
    return source ? [{ ...range, ...extras, source }] : [];
  });
  return {
    about: playback,
    ranges: [...adRanges(playback), ...ranges],
    leaseSec: playback.leaseSec,
    renewLease: () => call(playbackApi.renewLease, { params: { id: playback.id } }),
  };
}

function adRanges(playback: Playback): Range[] {
  if (!playback.ad) return [];
  const source = toSource(playback, {
    ...playback.ad,
    openingUrls: [],
    rungs: [],
    thumbnails: null,
    episode: null,
  });
  // A count that is lost is no concern of the viewer's.
  const onWatched = (): void =>
    void Promise.allSettled([call(playbackApi.countAdPlay, { params: { id: playback.id } })]);
  return [{ source, startSec: 0, endSec: null, isAd: true, onWatched }];
}

function toSource({ name, artworkUrl }: Playback, source: PlaybackSource): Source {
  const { url, openingUrls, rungs, durationSec, thumbnails, episode } = source;
  return {
    url: serverUrl(url),
    openingUrls: openingUrls.map(serverUrl),
    rungs: rungs.map((rung) => ({ ...rung, url: serverUrl(rung.url) })),
    durationSec,
    thumbnails: thumbnails && { ...thumbnails, folderUrl: serverUrl(thumbnails.folderUrl) },
    nowPlaying: {
      title: name,
      artist: episode?.name,
      artwork: artworkUrl ? serverUrl(artworkUrl) : undefined,
    },
  };
}
