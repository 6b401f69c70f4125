import { randomUUID } from 'node:crypto';
import { authApi } from '@movietv/domain/auth/api';
import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { uploadIdOf, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { playbackApi } from '@movietv/domain/playback/api';
import sharp from 'sharp';
import { checkout } from '../support/billing';
import { insertMessages } from '../support/chat';
import { publishFilm, sampleVideo, uploadFile } from '../support/films';
import { guideOf, insertChannel } from '../support/live';
import { livePlaylist, startMockFeed } from '../support/live-mock-feed';
import { playEpisode } from '../support/playbacks';
import { insertTitle, signInWithPass } from '../support/rows';

/** Gives a function that makes a fresh set of real things for requests to be about, each when first asked for. */
export async function prepareSubjects(server) {
  const { db, clock, standIns } = server;
  const image = await sharp({ create: { width: 8, height: 12, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const subtitles = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\n안녕하세요\n');
  const guide = Buffer.from(guideOf(server, { 'Sports One': ['News'] }));
  // A playlist that stood still would be off air before a slow run reached it.
  const onAir = (_request, response) => {
    const first = Math.floor(clock.now() / 2000);
    response.end(livePlaylist(first, [`${first}.ts`, `${first + 1}.ts`]));
  };
  const feed = await startMockFeed({ '/live.m3u8': onAir, '/guide.xml': guide });
  const [encoded] = (await publishFilm(server)).episodes;
  const editor = await server.signIn({ role: 'editor' });
  const { posterKey } = await editor.call(titlesApi.draftPoster, { file: image });
  const insert = (table, values) =>
    db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
  let phones = 0;

  const makers = {
    caller: () => signInWithPass(server, { role: 'editor' }),
    user: () => server.signIn(),
    phone: () => `+8210${50000000 + ++phones}`,
    async code({ phone }) {
      await server.call(authApi.sendCode, { body: { phone } });
      return /\d{6}/.exec(standIns.sms.texts[0].text)[0];
    },
    device: async ({ caller }) =>
      db
        .selectFrom('sessions')
        .where('userId', '=', (await caller).id)
        .select('id')
        .executeTakeFirst(),
    deletion: async ({ user }) =>
      insert('deletionRequests', { userId: (await user).id, requestedAt: clock.now() }),
    async title({ video }) {
      const title = await insertTitle(server, { durationSec: 86_400, trailerKey: (await video).key });
      const moment = {
        titleId: title.id,
        episodeId: title.episodes[0].id,
        artistName: 'Sora',
        startSec: 1,
        endSec: 9,
      };
      return { ...title, moment: await insert('artistMoments', moment) };
    },
    episode: async ({ title }) => (await title).episodes[0],
    moment: async ({ title }) => (await title).moment,
    still: async ({ title }) => insert('stills', { titleId: (await title).id, imageKey: posterKey }),
    newRelease: () => insertTitle(server, { isNewRelease: true, price: 10_000 }),
    order: async ({ caller, newRelease }) => ({
      id: (await checkout(await caller, await newRelease)).orderId,
    }),
    video: () =>
      insert('videos', {
        key: randomUUID(),
        fileName: 'a.mp4',
        status: 'ready',
        durationSec: 9,
        createdAt: clock.now(),
      }),
    ad: async () =>
      insert('ads', { name: 'Ad', videoKey: (await makers.video()).key, createdAt: clock.now() }),
    upload: async () => ({ id: await uploadFile(server, editor, await sampleVideo()) }),
    async unfinishedUpload() {
      const headers = {
        authorization: `Bearer ${editor.token}`,
        'tus-resumable': '1.0.0',
        'upload-length': '9000',
      };
      const response = await fetch(server.origin + UPLOADS_PATH, { method: 'POST', headers });
      return { id: uploadIdOf(response.headers.get('location')) };
    },
    async track({ episode }) {
      const { id, videoKey } = await episode;
      await editor.call(subtitlesApi.add, { params: { id }, query: { fileName: 'a.srt' }, file: subtitles });
      const video = await db.selectFrom('videos').where('key', '=', videoKey).selectAll().executeTakeFirst();
      return video.subtitleTracks[0];
    },
    async clip({ caller, episode }) {
      const marks = { name: 'Clip', startSec: 0, endSec: 5, createdAt: clock.now() };
      return insert('clips', { ...marks, userId: (await caller).id, episodeId: (await episode).id });
    },
    channel: ({ streamUrl }) => insertChannel(server, { streamUrl }),
    async message({ user, channel }) {
      const [message] = await insertMessages(server, await user, (await channel).chatRoom, ['Hello']);
      await insert('reports', {
        messageId: message.id,
        reporterId: editor.id,
        reason: 'spam',
        createdAt: clock.now(),
      });
      return message;
    },
    plan: () => db.selectFrom('plan').select(['name', 'price']).executeTakeFirst(),
    word: () => insert('blockedWords', { word: 'word', key: randomUUID() }),
    async playbackWithAd({ caller, title, ad }) {
      const [{ id, call }, params] = await Promise.all([caller, title, ad]);
      await db.deleteFrom('entitlements').where('userId', '=', id).execute();
      return call(playbackApi.playTrailer, { params });
    },
    playback: async ({ caller }) => playEpisode(await caller, encoded),
  };

  return () => {
    const made = {
      encoded,
      image,
      subtitles,
      guide,
      posterKey,
      streamUrl: feed.url('/live.m3u8'),
      guideUrl: feed.url('/guide.xml'),
    };
    const subjects = new Proxy(made, { get: (_, name) => (made[name] ??= makers[name](subjects)) });
    return subjects;
  };
}
