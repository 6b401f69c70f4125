import type { Phrases } from './phrases';

export const channels = {
  new: { en: 'New channel', ko: '새 채널' },
  empty: { en: 'No channels yet', ko: '아직 채널이 없어요' },
  search: { en: 'Search channels', ko: '채널 검색' },
  emptyHint: {
    en: 'Add one with the address of a broadcaster’s feed.',
    ko: '방송 피드 주소로 채널을 추가해 보세요.',
  },
  hidden: { en: 'Hidden from viewers', ko: '시청자에게 숨김' },
  noProgramme: { en: 'Nothing in the guide now', ko: '지금 편성 정보 없음' },
  name: { en: 'Name', ko: '이름' },
  streamUrl: { en: 'Feed address', ko: '피드 주소' },
  streamUrlHint: {
    en: 'An HLS playlist. Viewers never see it.',
    ko: 'HLS 재생목록 주소예요. 시청자에게는 보이지 않아요.',
  },
  chatRoom: { en: 'Shared chat room', ko: '함께 쓰는 채팅방' },
  chatRoomHint: {
    en: 'Channels with the same name here share one chat. Leave it empty for a room of its own.',
    ko: '같은 이름을 적은 채널끼리 채팅방을 함께 써요. 비워 두면 전용 채팅방을 써요.',
  },
  isLive: { en: 'Show to viewers', ko: '시청자에게 공개' },
  isLiveHint: { en: 'On Home and in the Live tab', ko: '홈과 라이브 탭에 표시돼요' },
  picture: { en: 'Picture', ko: '대표 이미지' },
  choosePicture: { en: 'Choose a picture', ko: '대표 이미지 선택' },
  delete: { en: 'Delete channel', ko: '채널 삭제' },
  deleteWarning: {
    en: 'Its picture and guide go too, and it stops for anyone who is watching.',
    ko: '대표 이미지와 편성표도 함께 삭제되고, 시청 중인 방송은 중단돼요.',
  },
  deleted: { en: 'Channel deleted', ko: '채널을 삭제했어요' },

  feed: { en: 'Feed', ko: '피드' },
  checking: { en: 'Checking', ko: '확인 중' },
  healthy: { en: 'Healthy', ko: '정상' },
  down: { en: 'Off air', ko: '송출 중단' },
  closePreview: { en: 'Close preview', ko: '미리 보기 닫기' },

  guide: { en: 'Guide', ko: '편성표' },
  guideHint: {
    en: 'An XMLTV guide tells viewers what is on now and next.',
    ko: 'XMLTV 편성표를 넣으면 지금 방송과 다음 방송이 표시돼요.',
  },
  guideUrl: { en: 'Guide address', ko: '편성표 주소' },
  guideUrlHint: { en: 'It is fetched again every hour.', ko: '한 시간마다 새로 가져와요.' },
  link: { en: 'Link', ko: '연결' },
  chooseGuide: { en: 'Or choose an XMLTV file', ko: '또는 XMLTV 파일 선택' },
  dropGuide: { en: 'Or drop an XMLTV file here', ko: '또는 XMLTV 파일을 여기에 끌어다 놓으세요' },
  whichChannel: { en: 'Which channel of the guide is this?', ko: '편성표의 어느 채널인가요?' },
  searchGuide: { en: 'Search by name', ko: '이름으로 검색' },
  noMatch: { en: 'The guide has no channel of that name.', ko: '편성표에 그런 이름의 채널이 없어요.' },
  moreMatches: { en: 'Search to see the other {{count}}.', ko: '나머지 {{count}}개는 검색해서 찾아 주세요.' },
  guideSaved: { en: 'Guide saved', ko: '편성표를 저장했어요' },
  guideUntil: { en: 'Runs until {{time}}', ko: '{{time}}까지 편성' },
  fetchedAt: { en: 'Fetched {{time}}', ko: '{{time}}에 가져옴' },
  uploadedAt: { en: 'Uploaded {{time}}', ko: '{{time}}에 올림' },
  assumedUtc: {
    en: 'Times in this guide have no offset, so they are read as UTC. If they are Korean time, add +0900 to them.',
    ko: '시간대가 없는 시각은 UTC로 읽었어요. 한국 시간이라면 시각 뒤에 +0900을 붙여 주세요.',
  },
  refreshFailed: { en: 'The last refresh failed. {{reason}}', ko: '새로 가져오지 못했어요. {{reason}}' },
  removeGuide: { en: 'Remove guide', ko: '편성표 삭제' },
  removeGuideWarning: {
    en: 'Viewers will see only the channel’s name.',
    ko: '시청자에게는 채널 이름만 표시돼요.',
  },
} as const satisfies Phrases;
