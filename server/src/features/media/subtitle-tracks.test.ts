import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { madeByFfmpeg, sampleVideo } from '../../../../test/support/films';
import { ingest, packageOf } from '../../../../test/support/packages';
import { requireVideo } from './find-videos';
import { addSubtitleTracks, removeSubtitleTrack } from './subtitle-tracks';
import { encodeNow, queueVideo } from './videos';

const cues = [{ startMs: 1000, endMs: 2000, text: '안녕' }];

test.concurrent.for([
  ['srt', 'mkv'],
  ['ass', 'mkv'],
  ['mov_text', 'mp4'],
])(
  '%s subtitles and two sound tracks inside an %s become renditions',
  async ([codec, extension], { server }) => {
    const srt = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\n안녕\n').toString('base64');
    const path = await madeByFfmpeg(
      `-f lavfi -i testsrc2=160x90:d=3 -f lavfi -i sine=d=3 -f srt -i data:text/plain;base64,${srt}
     -map 0 -map 1 -map 1 -map 2 -c:a alac -c:s ${codec} -metadata:s:s language=kor
     -metadata:s:a:0 language=ger -metadata:s:a:1 language=kor -disposition:a:0 0 -disposition:a:1 default`,
      extension,
    );
    const video = await ingest(server, path);
    expect(video.audioTracks).toMatchObject([
      { name: '한국어', language: 'ko' },
      { name: 'Deutsch', language: 'de' },
    ]);
    expect(video.subtitleTracks).toMatchObject([
      { name: '한국어', language: 'ko', cueCount: 1, embedded: true },
    ]);
    expect(await video.text(`subtitles-${video.subtitleTracks[0].id}.vtt`)).toContain(
      '00:00:01.000 --> 00:00:02.000\n안녕\n',
    );
  },
);

test('subtitles can be added before and after encoding, and removed', async ({ server }) => {
  const { services, db } = server;
  const key = await queueVideo(services, { source: { path: await sampleVideo() } });
  const { text } = packageOf(server, key);
  const listed = async () => (await text('master.m3u8')).match(/(?<=TYPE=SUBTITLES.*NAME=")[^"]+/g);

  await addSubtitleTracks(services, key, [{ language: 'ko', cues }]);
  await encodeNow(services, key);
  await Promise.all([1, 2].map(() => addSubtitleTracks(services, key, [{ language: 'en', cues }])));
  expect(await listed()).toEqual(['한국어', 'English', 'English 2']);

  const [{ id }] = (await requireVideo(db, key)).subtitleTracks;
  expect(await text(`subtitles-${id}.m3u8`)).toContain(`#EXTINF:6.000,\nsubtitles-${id}.vtt\n`);
  await removeSubtitleTrack(services, key, id);
  expect(await listed()).toEqual(['English', 'English 2']);
  expect(await outcomeOf(removeSubtitleTrack(services, key, id))).toBe('not_found');
});
