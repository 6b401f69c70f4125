import { dropFiles, named } from '../../editor-screens';
import { hold, refuse, rewrite } from '../states';
import { clashWith, encoding, failed, keepInSight, queued } from './steps';

const TITLE = '**/api/editor/titles/*';

export const SUBTITLES = [
  '배는 새벽 다섯 시에 떠납니다. 늦지 않게 나오세요.',
  '오늘은 안개가 짙네요.',
  '섬이 보이지 않아요.',
]
  .map((line, at) => `${at + 1}\n00:00:0${at},000 --> 00:00:0${at},900\n${line}\n`)
  .join('\n');

const drop = async ({ control }, ...names) =>
  dropFiles(control('videos and subtitles'), await Promise.all(names.map((name) => named(name, SUBTITLES))));

export const NEW_TITLE_STATES = {
  async refused({ page, open, control, shown, snap }) {
    await open();
    await control('Look up metadata').click();
    await snap('lookup');
    await page.getByRole('searchbox').fill('어디에도 없는 작품');
    await shown('No record matches');
    await snap('lookup without a match');
    await page.getByRole('searchbox').fill('의');
    await shown('새벽의 우체국');
    await snap('lookup with matches');
    await control('Close').click();
    await control('Rating', 'textbox').fill('71');
    await control('New release', 'switch').click();
    await control('Save').click();
    await shown('A new release needs a price');
  },
};

export const TITLE_STATES = {
  async 'discard question'({ page, open, control, shown, snap }) {
    await open();
    await clashWith(page, { name: '항구의 불빛 (특별판)', year: 2022 });
    await control('Name', 'textbox').fill('항구의 불빛');
    await control('Save').click();
    await control('Use theirs').waitFor();
    await snap('conflict');
    await control('Back').click();
    await shown('Discard your changes?');
  },
  async withdrawn({ page, open }) {
    await rewrite(page, TITLE, (title) => ({ ...title, standing: 'withdrawn', buyers: 12 }));
    await open({ path: ({ film }) => `/editor/titles/${film.id}` });
  },
  async 'encoding and failed'({ page, open, control }) {
    await rewrite(page, TITLE, ({ episodes: [first], ...title }) => {
      const { video } = first;
      const pending = [
        ['물때', encoding(video)],
        ['안개 속에서 마지막 배가 뱃머리를 돌리던 날', failed(video, 'fog.mkv', 'video_encoder_failed')],
        ['등대', failed(video, 'lighthouse.mp3', 'video_is_sound')],
        ['첫눈', queued(video)],
        ['귀항', null],
      ].map(([name, pendingVideo], at) => ({
        id: name,
        number: at + 2,
        name,
        video: null,
        pendingVideo,
        momentCount: 0,
      }));
      return { ...title, episodes: [first, ...pending] };
    });
    await open();
    await keepInSight(control('Episodes', 'heading'));
  },
  async uploading(guide) {
    const { page, open, control, shown, snap } = guide;
    const vacate = (episode, at) => ({ ...episode, name: ['출항', '물때'][at], video: null, momentCount: 0 });
    await rewrite(page, TITLE, (title) => ({
      ...title,
      standing: 'empty',
      episodes: title.episodes.map(vacate),
    }));
    await hold(page, '**/api/editor/uploads');
    await page.route('**/api/editor/uploads', (route) => route.fulfill({ status: 413 }), { times: 1 });
    await refuse(page, /subtitle-previews.*smi/, 'subtitle_bad_time', {
      line: 14,
      fileName: '항구의.불빛.E02.물때.smi',
    });
    await open();
    await snap('not visible yet');
    await drop(
      guide,
      ...['E01.출항.mkv', 'E01.출항.srt', 'E02.물때.mkv', 'E02.물때.smi', 'txt'].map(
        (end) => `항구의.불빛.${end}`,
      ),
    );
    await shown('Check before adding');
    await snap('review');
    await control('Upload 2 videos').click();
    await shown('Upload stopped');
    await keepInSight(control('Episodes', 'heading'));
  },
};
