import { cleanText } from '@movietv/domain/characters';
import { ApiError } from '@movietv/domain/errors';
import type { programme } from '@movietv/domain/live/api';
import type { GuideChannel } from '@movietv/domain/live/guide-api';
import { MAX_GUIDE_CHANNELS, MAX_GUIDE_PROGRAMMES } from '@movietv/domain/live/rules';
import { toSchedule } from '@movietv/domain/live/schedule';
import type { z } from 'zod';
import { forEachEntry, type Entry, type Name } from './xmltv-entries';
import { readTime } from './xmltv-time';

/** One title cut in the middle of a character is the publisher's slip. Many mean the wrong encoding. */
const MAX_GARBLED_SHARE = 0.02;

type Programme = z.output<typeof programme>;

export interface ReadGuide {
  /** Those that have programmes. */
  channels: GuideChannel[];
  /** The programmes of a channel that was asked for, or of the first in the file. */
  scheduleOf(channelId: string): Schedule;
}

export interface Schedule {
  channel: GuideChannel;
  programmes: Programme[];
  assumedUtc: boolean;
}

/** Reads an XMLTV file once, and keeps only the programmes that may be needed. */
export async function readGuide(file: Buffer, wanted: string[]): Promise<ReadGuide> {
  const declared = new Map<string, Name[]>();
  const listed = new Map<string, Entry[]>();
  const kept = new Set(wanted);

  await forEachEntry(file, (entry) => {
    const { id = '', channel = '' } = entry.attributes;
    if (entry.kind === 'channel') declared.set(id, entry.names);
    else {
      if (kept.size === 0) kept.add(channel);
      const entries = listed.get(channel) ?? [];
      if (kept.has(channel)) entries.push(entry);
      listed.set(channel, entries);
      if (entries.length > MAX_GUIDE_PROGRAMMES) throw tooLong();
    }
    if (Math.max(declared.size, listed.size) > MAX_GUIDE_CHANNELS) throw tooLong();
  });
  if (listed.size === 0) throw new ApiError('guide_empty');

  function channelOf(id: string): GuideChannel {
    const names = new Set(tidy(declared.get(id) ?? []).map(({ text }) => text));
    return { id, names: names.size > 0 ? [...names] : [cleanText(id)] };
  }
  return {
    channels: [...listed.keys()].map(channelOf),
    scheduleOf: (id) => ({ channel: channelOf(id), ...readProgrammes(listed.get(id) ?? []) }),
  };
}

const tooLong = (): ApiError =>
  new ApiError('guide_too_long', { channels: MAX_GUIDE_CHANNELS, programmes: MAX_GUIDE_PROGRAMMES });

const tidy = (names: Name[]): Name[] =>
  names
    .map(({ language, text }) => ({ language, text: cleanText(text.replace(/\s+/g, ' ')) }))
    .filter(({ text }) => text);

function readProgrammes(entries: Entry[]): Omit<Schedule, 'channel'> {
  let assumedUtc = false;
  const listings = entries.flatMap(({ attributes: { start = '', stop }, names }) => {
    const title = titleOf(tidy(names));
    if (!title) return [];
    const { time: startsAt, zoned } = readTime(start);
    assumedUtc ||= !zoned;
    return { title, startsAt, endsAt: stop?.trim() ? readTime(stop).time : undefined };
  });
  if (listings.length === 0) throw new ApiError('guide_empty');
  const garbled = listings.filter(({ title }) => (title.ko + title.en).includes('\ufffd'));
  if (garbled.length > listings.length * MAX_GARBLED_SHARE) throw new ApiError('guide_encoding');
  return { programmes: toSchedule(listings), assumedUtc };
}

function titleOf(titles: Name[]): Programme['title'] | undefined {
  const [first] = titles;
  if (!first) return undefined;
  const written = (code: RegExp): string =>
    (titles.find(({ language }) => code.test(language)) ?? first).text;
  // Korean guides often give the country's code, kr, as the language.
  return { ko: written(/^(ko|kor|kr)([-_]|$)/), en: written(/^(en|eng)([-_]|$)/) };
}
