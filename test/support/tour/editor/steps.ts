/** Another editor has saved `theirs` first. */
export const clashWith = (page, theirs) =>
  page.route('**/api/editor/**', (route, request) =>
    request.method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status: 409, json: { code: 'edit_conflict', details: { theirs } } }),
  );

/** Scrolls to it, and again whenever the window changes. */
export const keepInSight = (locator, block = 'start') =>
  locator.evaluate((element, block) => {
    function follow() {
      element.scrollIntoView({ block });
      if (element.isConnected && window.followed === element) requestAnimationFrame(follow);
    }
    window.followed = element;
    follow();
  }, block);

const UNPLAYABLE = { previewQuality: null, stillUrl: null, subtitleTracks: [] };

export const failed = (video, fileName, code, details = {}) => ({
  ...video,
  ...UNPLAYABLE,
  fileName,
  status: 'failed',
  failure: { code, details },
});

export const queued = (video) => ({
  ...video,
  ...UNPLAYABLE,
  status: 'queued',
  fileName: '항구의 불빛 E05 1080p.mkv',
});

export const encoding = (video) => ({
  ...video,
  status: 'encoding',
  progress: 0.62,
  previewQuality: 360,
  secondsLeft: 180,
});
