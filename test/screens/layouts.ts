const SMALL = { width: 320, height: 568, insets: { top: 20 } };
const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const TURNED = { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } };
const DESK = { width: 1280, height: 800, insets: {} };

const frame = (window, text, left, top, zoom) => ({
  ...window,
  name: `${window.width}×${window.height} ${text}%`,
  text,
  left,
  top,
  zoom,
});

/** Where each window stands on a contact sheet. The second language stands one `step` further. */
export const EVERY_SIZE = {
  width: 2000,
  height: 1500,
  step: { left: 0, top: 750 },
  frames: [
    frame(PHONE, 100, 570, 22, 0.85),
    frame(PHONE, 200, 912, 22, 0.85),
    frame(SMALL, 200, 288, 22, 0.85),
    frame(SMALL, 100, 6, 22, 0.85),
    frame(TURNED, 200, 6, 528, 0.54),
    frame(TURNED, 100, 1256, 502, 0.61),
    frame(DESK, 100, 1256, 22, 0.57),
  ],
};

const height = 2000;

export const WHOLE_LENGTH = {
  width: 2000,
  height: 1530,
  step: { left: 1000, top: 0 },
  frames: [
    frame({ ...PHONE, height }, 100, 6, 22, 0.75),
    frame({ ...SMALL, height }, 200, 308, 22, 0.75),
    frame({ ...DESK, height }, 100, 558, 22, 0.34),
  ],
};
