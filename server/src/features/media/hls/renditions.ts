import type { Database } from '../../../infra/database';
import type { Storage } from '../../../infra/storage/storage';
import type { VideoRow } from '../tables';
import { cuesFile, MASTER_FILE, playlistFile, subtitleName, videoFile } from './files';
import { masterPlaylist } from './master-playlist';

/** Saves what plays, in the row and in the stored playlists alike. The transaction must hold the row. */
export async function saveRenditions(
  transaction: Database,
  storage: Storage,
  video: VideoRow,
): Promise<void> {
  const { key, durationSec, rungs, audioTracks, subtitleTracks } = video;
  await transaction
    .updateTable('videos')
    .set({
      durationSec,
      rungs: JSON.stringify(rungs),
      audioTracks: JSON.stringify(audioTracks),
      subtitleTracks: JSON.stringify(subtitleTracks),
    })
    .where('key', '=', key)
    .execute();
  if (durationSec === null) return;

  const put = (file: string, text: string): Promise<void> =>
    storage.put(videoFile(key, file), Buffer.from(text));
  for (const rendition of subtitleTracks.map(subtitleName)) {
    await put(playlistFile(rendition), subtitlePlaylist(rendition, durationSec));
  }
  await put(MASTER_FILE, masterPlaylist(video));
}

/** One segment holds every cue. RFC 8216 lets on-demand subtitles have a target duration of their own. */
const subtitlePlaylist = (rendition: string, durationSec: number): string => `#EXTM3U
#EXT-X-VERSION:7
#EXT-X-TARGETDURATION:${durationSec}
#EXT-X-PLAYLIST-TYPE:VOD
#EXTINF:${durationSec}.000,
${cuesFile(rendition)}
#EXT-X-ENDLIST
`;
