import { repeat, type Canvas } from './canvas';

// Each stands on its origin.

export const figure = (fill: string): string =>
  `<g fill="${fill}"><circle cy="-92" r="9"/><path d="M-4-83H4L13-77 17-32H9L8 0H2L0-32-2 0H-8L-9-32H-17L-13-77Z"/></g>`;

export const lighthouse = ({ near, light, far }: Canvas): string => `
  <path d="M-230 400-170 150-120 110-84 14-40-4H70L130 40 190 150 300 400Z" fill="${near}"/>
  <path d="M-38 0-22-270H22L38 0Z" fill="${light}"/><path d="M8 0 5-270H22L38 0Z" fill="${far}" opacity=".45"/>
  <path d="M-35-50-32-100H32L35-50ZM-29-155-26-205H26L29-155Z" fill="#c8434b"/>
  <circle cy="-298" r="130" fill="url(#glow)"/><rect x="-16" y="-316" width="32" height="38" fill="#fffbe0"/>
  <path d="M-33-268V-281H33V-268ZM-25-314 0-344 25-314Z" fill="${near}"/>`;

export const ferry = ({ near, light }: Canvas): string => `
  <path d="M-150 0-166-40H-128V-72H-92V-100H-52L-56-132H-26L-20-100H36V-156H40V-100H64L76-72H100L116-44 190-52 146 0Z" fill="${near}"/>
  ${repeat(11, (index) => `<rect x="${-116 + index * 19}" y="-62" width="11" height="10" rx="2" fill="${light}"/>`)}
  ${repeat(7, (index) => `<rect x="${-78 + index * 19}" y="-91" width="11" height="9" rx="2" fill="${light}"/>`)}`;

export const trainOnBridge = ({ near, light }: Canvas): string => `
  ${repeat(16, (index) => `<path d="M${index * 150 - 1200} 0h151V500h-17V90a58 58 0 0 0-117 0V500h-17Z" fill="${near}"/>`)}
  <path d="M-290-3V-52H170Q236-48 262-3Z" fill="${near}"/>
  ${repeat(20, (index) => (index % 7 === 6 ? '' : `<rect x="${-278 + index * 22}" y="-40" width="15" height="14" rx="2" fill="${light}"/>`))}`;

export const pavilion = ({ near, light }: Canvas): string => `
  <rect x="-120" y="-100" width="240" height="100" fill="${light}" opacity=".55"/>
  <g fill="${near}">
    ${repeat(5, (index) => `<rect x="${-126 + index * 60}" y="-110" width="12" height="112"/>`)}
    <path d="M-215-132Q-130-122-84-166V-196Q-140-200-172-236-100-228-62-280H62Q100-228 172-236 140-200 84-196V-166Q130-122 215-132 180-94 120-94H-120Q-180-94-215-132Z"/>
    <path d="M-150-26H150V-20H-150ZM-165 0H165L180 50H1200V400H-1200V50H-180Z"/>
  </g>`;

export const ringedPlanet = ({ light, horizon, sky }: Canvas): string => `
  <circle r="420" fill="url(#glow)"/>
  <g transform="rotate(-18)" fill="none" stroke="${light}" stroke-width="14">
    <ellipse rx="280" ry="54" opacity=".5"/><circle r="160" fill="${horizon}" stroke="none"/>
    <path d="M0-160A160 160 0 0 1 0 160 220 220 0 0 0 0-160Z" fill="${sky}" stroke="none" opacity=".55"/>
    <path d="M-280 0A280 54 0 0 0 280 0" opacity=".85"/>
  </g>`;

export const floodlight = ({ near, light }: Canvas): string => `
  <circle r="190" fill="url(#glow)"/><path d="M-46-26H46V26H5V400H-5V26H-46Z" fill="${near}"/>
  ${repeat(8, (index) => `<circle cx="${-33 + (index % 4) * 22}" cy="${index < 4 ? -11 : 11}" r="8" fill="${light}"/>`)}`;

export const pitch = ({ light }: Canvas): string => `
  ${repeat(8, (row) => `<rect x="-1200" y="${row * (24 + row * 5)}" width="2400" height="200" fill="${row % 2 ? '#17734a' : '#1c8455'}"/>`)}
  <g fill="none" stroke="${light}" stroke-width="4" opacity=".7"><path d="M-1200 14H1200M0 14V500"/><ellipse cy="170" rx="250" ry="74"/></g>`;

export const tent = ({ light, near }: Canvas): string => `
  <circle cy="-40" r="240" fill="url(#glow)"/><path d="M-120 0-30-124 60 0Z" fill="#ffb02e"/>
  <path d="M-30-124 62-112 146 0H60Z" fill="#d9791f"/><path d="M-62 0-30-88 2 0Z" fill="${light}"/>
  <rect x="-1200" width="2400" height="400" fill="${near}"/>`;
