import type { catalogErrors } from '@movietv/domain/catalog/errors';
import type { Phrases } from './phrases';

export const catalog = {
  newTitle: { en: 'New title', ko: '새 작품' },
  searchTitles: { en: 'Search titles', ko: '작품 검색' },
  filter: { en: 'Filter by kind', ko: '종류별로 보기' },
  allKinds: { en: 'All', ko: '전체' },
  noTitles: { en: 'No titles yet', ko: '아직 작품이 없어요' },
  noTitlesHint: {
    en: 'Choose New title to add a film or a series.',
    ko: '새 작품을 눌러 영화나 시리즈를 등록해 보세요.',
  },
  noneOfKind: { en: 'No titles of this kind', ko: '이 종류의 작품이 없어요' },
  episodeCount_one: { en: '{{count}} episode', ko: '{{count}}개 회차' },
  episodeCount_other: { en: '{{count}} episodes', ko: '{{count}}개 회차' },

  visible: { en: 'Published', ko: '공개 중' },
  draft: { en: 'Draft', ko: '비공개' },
  unsaved: { en: 'Not saved', ko: '저장 전' },
  withdrawn: { en: 'Withdrawn', ko: '제공 종료' },
  notVisible: { en: 'Not visible yet', ko: '공개 대기' },
  hidden_empty: {
    en: 'Viewers cannot see this title yet, because it has no video. Add one below.',
    ko: '영상이 없어서 아직 시청자에게 보이지 않아요. 아래에서 영상을 추가해 주세요.',
  },
  hidden_encoding: {
    en: 'Viewers will see this title as soon as its first video is encoded.',
    ko: '첫 영상의 인코딩이 끝나면 바로 시청자에게 보여요.',
  },
  hidden_failed: {
    en: 'Viewers cannot see this title, because its video failed. The reason is below.',
    ko: '영상 처리에 실패해서 시청자에게 보이지 않아요. 아래에서 이유를 확인해 주세요.',
  },
  hidden_withdrawn: {
    en: 'This title is withdrawn. Only the viewers who bought it can still watch it.',
    ko: '제공이 종료된 작품이에요. 구매한 시청자만 계속 볼 수 있어요.',
  },
  restore: { en: 'Restore', ko: '다시 제공' },

  name: { en: 'Name', ko: '제목' },
  kind: { en: 'Kind', ko: '종류' },
  year: { en: 'Year', ko: '연도' },
  rating: { en: 'Rating', ko: '평점' },
  synopsis: { en: 'Synopsis', ko: '줄거리' },
  posterKey: { en: 'Poster', ko: '포스터' },
  choosePoster: { en: 'Choose a poster', ko: '포스터 선택' },
  published: { en: 'Publish', ko: '공개' },
  publishedHint: { en: 'Viewers see it once a video is ready', ko: '영상이 준비되면 시청자에게 보여요' },
  isNewRelease: { en: 'New release', ko: '최신 개봉작' },
  isNewReleaseHint: {
    en: 'Sold singly, and not part of the pass',
    ko: '이용권에 포함되지 않고 따로 판매해요',
  },
  price: { en: 'Price in won', ko: '가격(원)' },
  discountEligible: { en: 'Membership discount', ko: '멤버십 할인' },
  discountHint: {
    en: '{{percent}}% off for partner members',
    ko: '제휴 멤버십 회원은 {{percent}}% 할인돼요',
  },
  membersPay: { en: 'Partner members pay {{price}}', ko: '제휴 멤버십 회원가 {{price}}' },
  saveFirst: {
    en: 'Save the title to add its videos, trailer and stills.',
    ko: '작품을 저장하면 영상, 예고편, 스틸컷을 추가할 수 있어요.',
  },

  lookUp: { en: 'Look up metadata', ko: '작품 정보 찾기' },
  lookUpBy: { en: 'Title or IMDb id', ko: '제목 또는 IMDb ID' },
  lookUpHint: {
    en: 'A match fills in the name, kind, year, rating, synopsis and poster.',
    ko: '작품을 고르면 제목, 종류, 연도, 평점, 줄거리, 포스터를 채워 드려요.',
  },
  noMatch: {
    en: 'No record matches. Fill in the form by hand.',
    ko: '일치하는 정보가 없어요. 직접 입력해 주세요.',
  },

  episodes: { en: 'Episodes', ko: '회차' },
  video: { en: 'Video', ko: '영상' },
  searchEpisodes: { en: 'Search episodes', ko: '회차 검색' },
  noEpisodeFound: { en: 'No episode has that name or number.', ko: '그런 이름이나 번호의 회차가 없어요.' },
  showEarlier: { en: 'Show earlier episodes', ko: '이전 회차 더 보기' },
  chooseEpisodeFiles: { en: 'Choose videos and subtitles', ko: '영상과 자막 선택' },
  dropEpisodeFiles: { en: 'Drop videos and subtitles here', ko: '영상과 자막을 여기에 끌어다 놓으세요' },
  review: { en: 'Check before adding', ko: '추가하기 전에 확인해 주세요' },
  leftovers: {
    en: 'Left out, being neither a video nor subtitles named after one: {{names}}',
    ko: '영상도 아니고 영상과 이름이 같은 자막도 아니어서 제외했어요: {{names}}',
  },
  repeats: {
    en: 'Already in this title, so not uploaded again: {{names}}. To change a video, open it and choose Replace. To add a different one, rename its file.',
    ko: '이미 있는 영상이라 다시 올리지 않아요: {{names}}. 바꾸려면 해당 영상을 열고 교체를 눌러 주세요. 다른 영상이라면 파일 이름을 바꿔 주세요.',
  },
  manyInMovie: {
    en: 'This title is saved as a movie. If these are the episodes of a drama, change its kind to Series.',
    ko: '이 작품은 영화로 저장돼 있어요. 드라마의 회차라면 종류를 시리즈로 바꿔 주세요.',
  },
  withoutSubtitles: {
    en: 'These videos come without a subtitle file: {{names}}',
    ko: '자막 파일이 없는 영상: {{names}}',
  },
  uploadVideos_one: { en: 'Upload {{count}} video', ko: '영상 {{count}}개 올리기' },
  uploadVideos_other: { en: 'Upload {{count}} videos', ko: '영상 {{count}}개 올리기' },
  noVideo: { en: 'No video yet', ko: '아직 영상이 없어요' },
  chooseVideo: { en: 'Choose a video', ko: '영상 선택' },
  replace: { en: 'Replace', ko: '교체' },
  oldVideoPlays: { en: 'Viewers still get the earlier video', ko: '시청자에게는 이전 영상이 나와요' },
  dropReplacement: { en: 'Delete the new video', ko: '새 영상 삭제' },
  dropReplacementWarning: {
    en: '{{name}} will be deleted, and the earlier video stays.',
    ko: '{{name}} 파일을 삭제하고 이전 영상을 그대로 둬요.',
  },
  momentCount_one: { en: '{{count}} artist moment', ko: '아티스트 구간 {{count}}개' },
  momentCount_other: { en: '{{count}} artist moments', ko: '아티스트 구간 {{count}}개' },
  editEpisode: { en: 'Rename or renumber', ko: '제목·회차 수정' },
  number: { en: 'Number', ko: '회차 번호' },
  numberHint: {
    en: 'If it is taken, the episodes between move over.',
    ko: '이미 있는 번호라면 사이의 회차가 한 칸씩 밀려요.',
  },
  previousEpisode: { en: 'Previous episode', ko: '이전 회차' },
  nextEpisode: { en: 'Next episode', ko: '다음 회차' },

  subtitles: { en: 'Subtitles', ko: '자막' },
  subtitlesIn: { en: '{{names}} subtitles', ko: '{{names}} 자막' },
  subtitlesLeftOut: {
    en: 'Subtitles that could not be kept: {{names}}. Use SRT, WebVTT, ASS or SMI.',
    ko: '가져오지 못한 자막: {{names}}. SRT, WebVTT, ASS, SMI 자막을 사용해 주세요.',
  },
  chooseSubtitles: { en: 'Choose subtitle files', ko: '자막 파일 선택' },
  dropSubtitles: {
    en: 'Drop SRT, WebVTT, ASS or SMI files here',
    ko: 'SRT, WebVTT, ASS, SMI 파일을 여기에 끌어다 놓으세요',
  },
  saveSubtitles: { en: 'Save subtitles', ko: '자막 저장' },
  cueCount_one: { en: '{{count}} cue', ko: '대사 {{count}}개' },
  cueCount_other: { en: '{{count, number}} cues', ko: '대사 {{count, number}}개' },
  embedded: { en: 'From the video file', ko: '영상 파일에 포함됨' },

  trailer: { en: 'Trailer', ko: '예고편' },
  chooseTrailer: { en: 'Choose a trailer', ko: '예고편 선택' },
  dropTrailer: { en: 'Drop a trailer here', ko: '예고편을 여기에 끌어다 놓으세요' },
  stills: { en: 'Stills', ko: '스틸컷' },
  addStills: { en: 'Add stills', ko: '스틸컷 추가' },
  deleteStill: { en: 'Delete still {{number}}', ko: '{{number}}번째 스틸컷 삭제' },

  deleteNamed: { en: 'Delete {{name}}', ko: '{{name}} 삭제' },
  noUndo: { en: 'This cannot be undone.', ko: '삭제하면 되돌릴 수 없어요.' },
  deleteEpisode: { en: 'Delete episode', ko: '회차 삭제' },
  deleteEpisodeWarning: {
    en: 'Its video, subtitles and moments go with it, and so do viewers’ clips of it. This cannot be undone.',
    ko: '영상, 자막, 아티스트 구간과 시청자가 만든 클립까지 함께 삭제돼요. 되돌릴 수 없어요.',
  },
  deleteTitle: { en: 'Delete title', ko: '작품 삭제' },
  deleteTitleWarning: {
    en: 'Its videos, pictures and moments go with it, and so do viewers’ likes and clips. This cannot be undone.',
    ko: '영상, 이미지, 아티스트 구간과 시청자의 찜, 클립까지 함께 삭제돼요. 되돌릴 수 없어요.',
  },
  withdrawWarning_one: {
    en: 'A viewer has bought this title and keeps it. It will be withdrawn from everyone else.',
    ko: '이 작품을 구매한 {{count}}명은 계속 볼 수 있고, 다른 시청자에게는 제공이 종료돼요.',
  },
  withdrawWarning_other: {
    en: '{{count}} viewers have bought this title and keep it. It will be withdrawn from everyone else.',
    ko: '이 작품을 구매한 {{count}}명은 계속 볼 수 있고, 다른 시청자에게는 제공이 종료돼요.',
  },
  withdraw: { en: 'Withdraw', ko: '제공 종료' },
  titleDeleted: { en: 'The title was deleted', ko: '작품을 삭제했어요' },
  titleWithdrawn: {
    en: 'Withdrawn. Those who bought it can still watch it.',
    ko: '제공을 종료했어요. 구매한 시청자는 계속 볼 수 있어요.',
  },
} as const satisfies Phrases;

export const catalogRefusals: Phrases<keyof typeof catalogErrors> = {
  price_required: { en: 'A new release needs a price', ko: '최신 개봉작은 가격을 입력해야 해요' },
  new_release_not_movie: {
    en: 'Only a movie can be a new release',
    ko: '영화만 최신 개봉작으로 지정할 수 있어요',
  },
  range_backwards: {
    en: 'Mark a start, and an end that comes after it.',
    ko: '시작을 표시하고, 그보다 뒤에 끝을 표시해 주세요.',
  },
  range_past_end: { en: 'That is past the end of the video.', ko: '영상 길이를 벗어난 위치예요.' },
  poster_expired: {
    en: 'The picture was left unsaved for too long. Choose it again.',
    ko: '이미지를 저장하지 않은 채 시간이 너무 지났어요. 다시 선택해 주세요.',
  },
  poster_unavailable: {
    en: 'The record’s poster could not be fetched. The other fields are filled in.',
    ko: '포스터를 가져오지 못했어요. 나머지 정보는 채워 두었어요.',
  },
  episode_bought: {
    en: 'Viewers have bought this title, so its video can be replaced but not deleted.',
    ko: '구매한 시청자가 있어서 삭제할 수 없어요. 영상을 교체할 수는 있어요.',
  },
  title_full: {
    en: 'A title can have up to {{limit, number}} episodes.',
    ko: '회차는 작품마다 {{limit, number}}개까지 만들 수 있어요.',
  },
  too_many_stills: {
    en: 'A title can have up to {{limit}} stills.',
    ko: '스틸컷은 작품마다 {{limit}}장까지 올릴 수 있어요.',
  },
  too_many_episodes: {
    en: 'Add up to {{limit}} videos at a time.',
    ko: '영상은 한 번에 {{limit}}개까지 추가할 수 있어요.',
  },
};
