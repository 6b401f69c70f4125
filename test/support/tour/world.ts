import { deletionApi } from '@movietv/domain/account/deletion-api';
import { billingApi } from '@movietv/domain/billing/api';
import { clipsApi } from '@movietv/domain/clips/api';
import { importGuide } from '@movietv/server/features/live/guide/guides';
import { storeImage } from '@movietv/server/features/media/images';
import { addSubtitleTracks } from '@movietv/server/features/media/subtitle-tracks';
import { drawArt } from '../../../dev/demo/artwork';
import { DEMO_TITLES } from '../../../dev/demo/titles';
import { checkout, NEW_RELEASE } from '../billing';
import { publishFilm } from '../films';
import { guideOf, insertChannel, startLiveChannel } from '../live';
import { insertPass, insertTitle } from '../rows';
import { like, watch } from '../viewing';

const SERIES = '그해 겨울 우리가 마지막 배를 기다리던 항구의 불빛들';
const FILM = '겨울 등대: 북쪽 섬의 마지막 등대지기와 낯선 손님 (감독 확장판)';
export const ARTIST = '한서윤';

const insert = ({ db }, table, values) => db.insertInto(table).values(values).returningAll().execute();

const picture = async ({ services }, { scene, palette, name }, size = [960, 540]) =>
  storeImage(services, await drawArt({ scene, palette, seed: name }, ...size));

/** Puts something on every screen, under names as long as real ones get. */
export async function fillWorld(server) {
  const [catalogue, channel] = await Promise.all([addCatalogue(server), addChannels(server)]);
  const people = await addPeople(server);
  const clip = await addHistory(people.subscriber, catalogue);
  await addChat(server, channel, people);
  return { ...catalogue, channel, clip, people };
}

async function addTitle(server, demo, fields = {}, publish = insertTitle) {
  const { kind, name, year, rating, synopsis, isNewRelease, price } = demo;
  const posterKey = await picture(server, demo, [400, 600]);
  const facts = { kind, name, year, rating, synopsis, isNewRelease, price };
  const title = await publish(server, { ...facts, posterKey, ...fields });
  await insert(server, 'stills', { titleId: title.id, imageKey: await picture(server, demo) });
  return title;
}

async function addCatalogue(server) {
  const [first, second, ...rest] = DEMO_TITLES.slice(0, 6);
  const others = await Promise.all(rest.map((demo) => addTitle(server, demo)));
  const film = await addTitle(server, second, { ...NEW_RELEASE, name: FILM });
  const footage = { episodes: 2, seconds: 90, rate: 2 };
  const series = await addTitle(server, first, { name: SERIES, ...footage }, publishFilm);
  const [episode, { videoKey: trailerKey }] = series.episodes;
  await server.db.updateTable('titles').set({ trailerKey }).where('id', '=', series.id).execute();
  const cues = [
    { startMs: 0, endMs: 90_000, text: '안개가 걷히면 마지막 배가 들어올 거예요.\n그때까지만 기다려요.' },
  ];
  await addSubtitleTracks(server.services, episode.videoKey, [{ language: 'ko', cues }]);
  const moment = { titleId: series.id, episodeId: episode.id, artistName: ARTIST };
  await insert(server, 'artistMoments', [
    { ...moment, startSec: 4, endSec: 40 },
    { ...moment, startSec: 50, endSec: 80 },
    ...[film, ...others].map(({ id }) => ({ titleId: id, artistName: ARTIST, startSec: 4, endSec: 40 })),
  ]);
  const ad = { name: '봄맞이 계곡 열차 여행 특가', videoKey: film.episodes[0].videoKey, enabled: false };
  await insert(server, 'ads', { ...ad, createdAt: server.clock.now() });
  return { series, episode, film, others };
}

async function addChannels(server) {
  const [stage, stadium] = await Promise.all(DEMO_TITLES.slice(2, 4).map((demo) => picture(server, demo)));
  await insertChannel(server, { name: 'Stage 24', imageKey: stage });
  const channel = await startLiveChannel(server, { name: '스포츠 원 프리미엄 플러스', imageKey: stadium });
  const guide = guideOf(server, {
    [channel.name]: ['전국 축구 선수권 대회 결승전 후반 생중계', '경기 분석'],
  });
  const file = { channelId: channel.id, source: 'guide.xml', linked: false };
  await importGuide(server.services, file, Buffer.from(guide));
  return channel;
}

async function addPeople(server) {
  const subscriber = await server.signIn({ nickname: '민트초코좋아하는소라' });
  await server.signIn({ phone: subscriber.phone, nickname: subscriber.nickname });
  const editor = await server.signIn({ role: 'editor', nickname: '편집자' });
  await insertPass(server, editor);
  const { phone, call } = await server.signIn();
  await call(deletionApi.request);
  return {
    subscriber,
    editor,
    newcomer: await server.signIn({ nickname: 'harborfan' }),
    unnamed: await server.signIn({ nickname: null }),
    leaver: await server.signIn({ phone }),
  };
}

async function addHistory(viewer, { series, episode, film, others }) {
  await checkout(viewer);
  await checkout(viewer, others.at(-1));
  await viewer.call(billingApi.saveMembership, { body: { membershipNo: '12345678' } });
  for (const title of [series, film, ...others]) await like(viewer, title);
  await watch(viewer, others[0].episodes[0], 1200);
  await watch(viewer, episode, 20);
  const clip = { episodeId: episode.id, name: '마지막 배가 안개 속에서 뱃머리를 돌리는 장면' };
  return viewer.call(clipsApi.create, { body: { ...clip, startSec: 10, endSec: 70 } });
}

async function addChat(server, { chatRoom: room }, { subscriber, newcomer, leaver }) {
  const now = server.clock.now();
  const line = ({ id, nickname }, text) => ({ room, userId: id, nickname, text, sentAt: now });
  const [reported] = await insert(server, 'chatMessages', [
    line(newcomer, '후반 추가 시간에 역전 골 들어갑니다. 재방송이라 결과 다 알고 있어요 ㅋㅋㅋ'),
    line(subscriber, 'What a pass from midfield'),
  ]);
  const report = { messageId: reported.id, reporterId: leaver.id, reason: 'spoiler', createdAt: now };
  await insert(server, 'reports', report);
  await insert(server, 'chatMutes', { userId: leaver.id, mutedAt: now });
  await insert(server, 'blockedWords', { word: 'casino', key: 'casino' });
}
