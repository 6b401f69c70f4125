import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { videoFile } from '@movietv/server/features/media/hls/files';
import { encodeNow, queueVideo } from '@movietv/server/features/media/videos';
import { execa } from 'execa';

/** Ways to look at a stored package as a player would. */
export function packageOf({ services }, key) {
  const path = (file) => join(services.settings.MEDIA_DIR, videoFile(key, file));
  const text = (file) => readFile(path(file), 'utf8');
  const decode = async (rendition, output) => {
    const args = [
      '-loglevel',
      'error',
      '-copyts',
      '-i',
      path(`${rendition}.m3u8`),
      ...output.split(' '),
      '-',
    ];
    return (await execa('ffmpeg', args, { encoding: 'buffer', stripFinalNewline: false })).stdout;
  };
  return {
    path,
    text,
    /** The length of each segment. */
    segments: async (rendition) =>
      [...(await text(`${rendition}.m3u8`)).matchAll(/#EXTINF:([\d.]+)/g)].map(
        ([, sec]) => +Number(sec).toFixed(2),
      ),
    /** The first frame after `filter`, as red, green and blue bytes. */
    pixels: async (rendition, filter) => [
      ...(await decode(rendition, `-frames:v 1 -vf format=rgb24,${filter} -f rawvideo`)),
    ],
    /** When the picture first turns bright, to a hundredth of a second. */
    flashAt: async (rendition) =>
      (await decode(rendition, '-vf fps=100:start_time=0,scale=1:1,format=gray -f rawvideo')).findIndex(
        (brightness) => brightness > 128,
      ) / 100,
    /** When the sound first turns loud. */
    beepAt: async (rendition) =>
      (await decode(rendition, '-af aresample=8000:first_pts=0:min_hard_comp=0.001 -ac 1 -f u8')).findIndex(
        (level) => Math.abs(level - 128) > 10,
      ) / 8000,
  };
}

/** Sends a file through the pipeline. Gives the video's row, and its package. */
export async function ingest(server, path, order = {}) {
  const key = await queueVideo(server.services, { source: { path }, inline: true, ...order });
  return { ...(await encodeNow(server.services, key)), ...packageOf(server, key) };
}
