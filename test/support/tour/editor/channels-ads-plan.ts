import { dropFiles, named } from '../../editor-screens';
import { guideOf } from '../../live';
import { expectFramesToAdvance } from '../../video';
import { hold, rewrite } from '../states';
import { LIST_STATES } from './lists';
import { clashWith, encoding, failed, keepInSight } from './steps';

export const CHANNELS_STATES = {
  ...LIST_STATES,
  async refused({ page, open, control }) {
    await open();
    await control('New channel').click();
    await control('Feed address', 'textbox').fill('live.m3u8');
    await control('Save').click();
    await page.getByRole('alert').first().waitFor();
  },
};

export const CHANNEL_STATES = {
  async 'guide pick'({ page, open, control, shown, snap, world }) {
    const problem = { code: 'address_failed', details: { status: 404 } };
    await rewrite(page, '**/api/editor/channels/*', (channel) => ({
      ...channel,
      guide: { ...channel.guide, problem },
    }));
    await rewrite(page, '**/api/editor/channels/*/health', () => ({
      state: 'down',
      problem: { code: 'feed_stalled', details: {} },
    }));
    await open();
    await shown('Off air');
    await keepInSight(control('Feed', 'heading'));
    await snap('off air');
    const guide = guideOf(world.server, {
      [`${world.channel.name} HD`]: ['결승전'],
      'Stage 24': ['Encore'],
      '뉴스 온': ['뉴스'],
    });
    await dropFiles(control('an XMLTV file'), [await named('epg.xml', guide)]);
    await shown('Which channel of the guide is this?');
  },
  async preview({ page, open, control }) {
    await open();
    await control('Preview').click();
    await expectFramesToAdvance(page);
    await keepInSight(control('Feed', 'heading'));
  },
};

export const AD_STATES = {
  ...LIST_STATES,
  async preview({ page, open, control, snap, world }) {
    await rewrite(page, /api\/editor\/ads\?/, ({ items: [ad] }) => ({
      next: null,
      items: [
        {
          ...ad,
          enabled: true,
          plays: 12_345,
          video: { ...ad.video, key: world.episode.videoKey, durationSec: 30 },
        },
        {
          ...ad,
          id: 'long',
          name: '여름 세일',
          video: failed(ad.video, '여름 세일.mp4', 'video_too_long', { seconds: 45, maxSeconds: 30 }),
        },
        { ...ad, id: 'new', name: '가을 신상품', video: encoding(ad.video) },
      ],
    }));
    await hold(page, '**/api/editor/uploads');
    await open();
    await dropFiles(control('videos of up to'), [await named('겨울 한정 눈꽃 열차 30초.mp4', 'A video')]);
    await snap('refused and uploading');
    await page.getByText('봄맞이').click();
    await snap('menu');
    await control('Preview').click();
    await expectFramesToAdvance(page);
  },
};

export const PLAN_STATES = {
  async conflict({ page, open, control }) {
    await open();
    await clashWith(page, { price: 12_900 });
    await page.getByRole('textbox').last().fill('10,900');
    await control('Save').click();
    await keepInSight(control('Use theirs'), 'center');
  },
};
