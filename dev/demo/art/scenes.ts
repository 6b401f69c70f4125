import { place, repeat, type Canvas } from './canvas';
import { beam, clouds, crowd, pines, ridge, sea, skyline, stars, sun } from './landscape';
import {
  ferry,
  figure,
  floodlight,
  lighthouse,
  pavilion,
  pitch,
  ringedPlanet,
  tent,
  trainOnBridge,
} from './subjects';

/** Stars, a sun or moon `x` from the middle, and clouds. */
const heavens = (c: Canvas, x = c.between(-140, 140)): string =>
  stars(c) + sun(c, x, c.between(290, 400), c.between(60, 115)) + clouds(c);

function coast(c: Canvas): string {
  const x = c.between(-190, -60);
  return heavens(c, x) + ridge(c, 570, 90, c.far) + sea(c, 570, x);
}

/** Each gives its layers, from the back to the front. */
export const SCENES = {
  harbor: (c) => [coast(c), place(c, c.between(20, 110), 650, ferry(c), c.between(0.9, 1.15))],
  lighthouse: (c) => [coast(c), beam(c, 130, 352, c.between(172, 200)), place(c, 130, 650, lighthouse(c))],
  mountains: (c) => [
    heavens(c),
    ridge(c, 610, 220, c.far),
    ridge(c, 760, 170, c.middle),
    place(
      c,
      c.between(-90, 90),
      640,
      `<path d="M-420 400-130 110-44 0H38L150 130 440 400Z" fill="${c.near}"/>${figure(c.near)}`,
      1.2,
    ),
  ],
  city: (c) => [heavens(c), skyline(c, 640, 290, c.far), skyline(c, 720, 260, c.near), sea(c, 720, 0)],
  train: (c) => [
    heavens(c),
    ridge(c, 680, 170, c.far),
    ridge(c, 840, 130, c.middle),
    place(c, c.between(-40, 40), 560, trainOnBridge(c)),
    pines(c, 930, 1.4, c.near),
  ],
  palace: (c) => [
    heavens(c),
    ridge(c, 640, 190, c.far),
    pines(c, 730, 1.1, c.middle),
    place(c, 0, 690, pavilion(c), 1.2),
  ],
  camp: (c) => [
    heavens(c),
    ridge(c, 590, 170, c.far),
    pines(c, 680, 1.7, c.middle),
    place(c, c.between(-70, 50), 730, tent(c)),
  ],
  space: (c) => [
    stars(c, 640),
    place(c, c.between(-30, 50), 330, ringedPlanet(c), c.between(0.8, 1.05)),
    ridge(c, 690, 70, c.far),
    place(
      c,
      c.between(-130, 130),
      730,
      `<ellipse cy="296" rx="1500" ry="300" fill="${c.near}"/>${figure(c.near)}`,
    ),
  ],
  stage: (c) => [
    sun(c, 0, 470, c.between(150, 200)),
    repeat(7, (index) => beam(c, (index - 3) * 230, -20, 90 + (index - 3) * c.between(6, 20))),
    stars(c, 600),
    `<rect y="620" width="${c.width}" height="400" fill="${c.far}"/>`,
    repeat(3, (index) => place(c, (index - 1) * 95, 622, figure(c.near), index === 1 ? 1.9 : 1.65)),
    crowd(c, 740, 1, c.middle),
    crowd(c, 840, 1.6, c.near),
  ],
  stadium: (c) => [
    stars(c),
    repeat(4, (index) => place(c, (index - 1.5) * 430, 230, floodlight(c))),
    repeat(5, (row) => crowd(c, 430 + row * 30, 0.4, row % 2 ? c.near : c.middle)),
    place(c, 0, 580, pitch(c)),
    repeat(c.width / 110, () =>
      place(c, c.between(-0.45, 0.45) * c.width, c.between(650, 800), figure(c.near), 0.9),
    ),
    place(c, c.between(-90, 90), 770, '<circle r="10" fill="#fff"/>'),
  ],
} satisfies Record<string, (canvas: Canvas) => string[]>;
