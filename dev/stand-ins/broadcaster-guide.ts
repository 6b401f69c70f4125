import { addHours } from 'date-fns/addHours';

export interface Listing {
  channel: string;
  title: { ko: string; en: string };
  startsAt: Date;
  endsAt: Date;
}

const stamp = (time: Date): string => `${time.toISOString().replace(/\D/g, '').slice(0, 14)} +0000`;

/** An XMLTV guide in which each channel's name is its id too. Names and titles must need no escaping. */
export function writeGuide(listings: Listing[]): string {
  const channels = [...new Set(listings.map(({ channel }) => channel))];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<tv>',
    ...channels.map((name) => `<channel id="${name}"><display-name>${name}</display-name></channel>`),
    ...listings.flatMap(({ channel, title, startsAt, endsAt }) => [
      `<programme channel="${channel}" start="${stamp(startsAt)}" stop="${stamp(endsAt)}">`,
      `<title lang="ko">${title.ko}</title><title lang="en">${title.en}</title>`,
      '</programme>',
    ]),
    '</tv>',
  ].join('\n');
}

/** Hour-long programmes, one after another from `start`. */
export const hourly = (channel: string, start: Date, titles: Listing['title'][]): Listing[] =>
  titles.map((title, hour) => ({
    channel,
    title,
    startsAt: addHours(start, hour),
    endsAt: addHours(start, hour + 1),
  }));
