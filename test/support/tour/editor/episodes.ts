import { dropFiles, named } from '../../editor-screens';
import { rewrite } from '../states';
import { ARTIST } from '../world';
import { failed, keepInSight, queued } from './steps';
import { SUBTITLES } from './titles';

const EPISODE = '**/api/editor/episodes/*';

export const EPISODE_STATES = {
  async 'moment form'({ page, open, control, snap }) {
    await rewrite(page, EPISODE, (episode) => ({
      ...episode,
      intro: { startSec: 0, endSec: 4 },
      creditsStartSec: 84,
      moments: [
        ...episode.moments,
        { id: 'own', artistName: ARTIST, startSec: 70, endSec: 84 },
        { id: 'other', artistName: '크리스토퍼 남궁민수', startSec: 72, endSec: 78 },
      ],
    }));
    await open();
    await keepInSight(control('Artist moments, intro and credits', 'heading'));
    await snap('overlap');
    await page.getByText('0:04 – 0:40').dispatchEvent('click');
    await control('Artist', 'textbox').fill('');
    await control('Artist', 'textbox').press('Enter');
    await keepInSight(control('Play'));
  },
  async 'not playable yet'({ page, open }) {
    await rewrite(page, EPISODE, (episode) => ({
      ...episode,
      video: null,
      pendingVideo: queued(episode.video),
    }));
    await open();
  },
  async 'subtitle preview'({ page, open, control, shown, snap }) {
    await rewrite(page, EPISODE, ({ video, ...episode }) => ({
      ...episode,
      video: { ...video, subtitleTracks: [{ id: 'ko', name: '한국어', cueCount: 1204, embedded: true }] },
      pendingVideo: failed(video, '항구의 불빛 E01 재편집.mkv', 'video_encoder_failed'),
    }));
    await open();
    await keepInSight(control('Video', 'heading'));
    await snap('failed replacement');
    await dropFiles(control('Choose subtitle files'), [await named('항구의.불빛.E01.출항.srt', SUBTITLES)]);
    await shown('Check before adding');
  },
};
