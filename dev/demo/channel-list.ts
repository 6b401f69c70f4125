import type { Listing } from '../stand-ins/broadcaster-guide';
import type { Art } from './artwork';

export interface DemoChannel {
  /** Fixed, so that a later run finds the channel even if it was renamed. */
  id: string;
  name: string;
  art: Art;
  /** An hour each, round and round. A channel without them has no guide. */
  programmes?: Listing['title'][];
}

export const DEMO_CHANNELS: DemoChannel[] = [
  {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Sports One',
    art: { scene: 'stadium', palette: 'jade', seed: 'Sports One' },
    programmes: [
      { en: 'Cup final, second half', ko: '컵 대회 결승 후반전' },
      { en: 'Match review', ko: '경기 다시 보기' },
      { en: 'Harbor derby', ko: '항구 더비' },
      { en: 'Goals of the week', ko: '이 주의 골' },
    ],
  },
  {
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Stage 24',
    art: { scene: 'stage', palette: 'neon', seed: 'Stage 24' },
    programmes: [
      { en: 'Chart countdown', ko: '차트 카운트다운' },
      { en: 'Encore stage', ko: '앵콜 무대' },
      { en: 'Backstage', ko: '무대 뒤 이야기' },
    ],
  },
  {
    id: '00000000-0000-4000-8000-000000000003',
    name: '서울 라이브캠',
    art: { scene: 'city', palette: 'dusk', seed: 'Seoul' },
  },
];
