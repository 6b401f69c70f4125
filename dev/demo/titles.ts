import type { TitleFields } from '@movietv/domain/catalog/title-fields';
import type { Art } from './artwork';

export interface DemoTitle extends Partial<TitleFields>, Omit<Art, 'seed'> {
  kind: TitleFields['kind'];
  name: string;
  year: number;
  /** Their names. A film or a match has none. */
  episodes?: string[];
  artists?: string[];
  minutes?: number;
}

/** All invented. They load in this order, so that Home has something of every kind early. */
// prettier-ignore
export const DEMO_TITLES: DemoTitle[] = [
  { kind: 'series', name: 'Harbor Lights', year: 2021, rating: 7.1, scene: 'harbor', palette: 'dusk',
    synopsis: 'A ferry captain keeps the last island route alive through one hard winter.',
    episodes: ['Departure', 'Slack water', 'Fog'], artists: ['한서윤', '도하준', '임나래'] },
  { kind: 'movie', name: '겨울 등대', year: 2026, rating: 8.2, scene: 'lighthouse', palette: 'winter',
    synopsis: '배가 끊긴 밤, 북쪽 섬의 마지막 등대지기가 낯선 손님을 맞는다.',
    isNewRelease: true, price: 10_000, discountEligible: true, artists: ['한서윤', '도하준'] },
  { kind: 'entertainment', name: 'Friday Countdown', year: 2026, rating: 7.8, scene: 'stage', palette: 'neon',
    synopsis: "The week's ten biggest songs, sung live, with the winner decided in the final minute.",
    episodes: ['Comeback night', 'Encore'], artists: ['AURORA9', '임나래'] },
  { kind: 'sports', name: 'Cup Semi-final', year: 2026, scene: 'stadium', palette: 'night',
    synopsis: 'Two goals down at half time, Harbor City have forty-five minutes to save their season.' },
  { kind: 'movie', name: 'Noon Train', year: 2024, rating: 7.4, scene: 'train', palette: 'noon',
    synopsis: 'Six strangers share a carriage, and one of them has no intention of arriving.' },
  { kind: 'movie', name: 'Red Ridge', year: 2026, rating: 7.9, scene: 'mountains', palette: 'ember',
    synopsis: 'A fire lookout sees smoke where her map shows no forest.', isNewRelease: true, price: 11_000 },
  { kind: 'movie', name: '달빛 도둑', year: 2019, rating: 7.6, scene: 'palace', palette: 'night',
    synopsis: '보름달이 뜰 때만 움직이는 도둑이 궁궐 서고에서 책 한 권을 노린다.', artists: ['도하준'] },
  { kind: 'series', name: '등대지기의 여름', year: 2023, rating: 8.0, scene: 'lighthouse', palette: 'noon',
    synopsis: '할아버지의 등대를 물려받은 번역가가 섬에서 보내는 한 계절.', episodes: ['첫 배', '장마'] },
  { kind: 'entertainment', name: '오늘 밤은 숲에서', year: 2025, rating: 7.9, scene: 'camp', palette: 'jade',
    synopsis: '텐트 하나, 냄비 하나. 네 친구가 휴대폰 없이 하룻밤을 보낸다.', episodes: ['불 피우기'] },
  { kind: 'sports', name: '한강 나이트 마라톤', year: 2026, scene: 'city', palette: 'dusk',
    synopsis: '해 질 녘에 출발해 다리 열두 개를 지나는 42.195km.' },
  { kind: 'movie', name: 'The Ninth Orbit', year: 2025, rating: 8.1, scene: 'space', palette: 'neon',
    synopsis: 'A surveyor wakes to find that her ship has circled the planet once more than it should have.' },
  { kind: 'series', name: '새벽의 궁', year: 2025, rating: 8.0, scene: 'palace', palette: 'dawn',
    synopsis: '물시계를 지키는 말단 관원이 왕의 하루에서 사라진 한 시간을 발견한다.', episodes: ['파루', '사라진 시각'] },
  { kind: 'series', name: 'Neon District', year: 2026, rating: 7.7, scene: 'city', palette: 'neon',
    synopsis: 'A night courier delivers a parcel to a floor that the building does not have.', episodes: ['Last stop'] },
  { kind: 'entertainment', name: '완행열차 맛기행', year: 2024, rating: 7.5, scene: 'train', palette: 'dawn',
    synopsis: '내리고 싶은 역에서 내려, 역 앞 첫 식당에 들어간다.', episodes: ['간이역 국수'] },
  { kind: 'sports', name: 'Summit Trail Final', year: 2025, scene: 'mountains', palette: 'dawn',
    synopsis: 'Fifty kilometres and three peaks settle the trail running season.' },
  { kind: 'movie', name: '마지막 야영', year: 2022, rating: 6.9, scene: 'camp', palette: 'ember',
    synopsis: '폐장을 하루 앞둔 야영장에 이십 년 전 예약 손님이 찾아온다.' },
  { kind: 'series', name: 'Far Station', year: 2024, rating: 8.1, scene: 'space', palette: 'jade',
    synopsis: 'Letters from home take nine hours to arrive. Today one came from tomorrow.', episodes: ['Delay'] },
  { kind: 'entertainment', name: '전국 합창 대전', year: 2026, rating: 7.2, scene: 'stage', palette: 'winter',
    synopsis: '동네 합창단 열여섯 팀이 한 곡으로 겨룬다.', episodes: ['예선'] },
  { kind: 'sports', name: '여자 리그 개막전', year: 2026, scene: 'stadium', palette: 'ember',
    synopsis: '지난 시즌 결승에서 만난 두 팀이 첫 경기에서 다시 맞붙는다.' },
  { kind: 'movie', name: 'The Long Crossing', year: 2020, rating: 7.3, scene: 'harbor', palette: 'night',
    synopsis: 'Twenty quiet minutes at sea: long enough to fall asleep to, with the sleep timer set.', minutes: 20 },
];
