import { expect, test } from 'vitest';
import { selectTracks } from './track-choice';

const korean = { language: 'ko', name: '한국어' };
const english = { language: 'en', name: 'English' };
const described = { language: 'en', name: 'English (described)' };

test('takes the same name, else the same language, else the first audio and no subtitles', () => {
  const choice = { audio: described, subtitles: described };
  const among = (...tracks) => selectTracks({ audio: tracks, subtitles: tracks }, choice);
  expect(among(korean, english, described)).toEqual({ audio: 2, subtitles: 2 });
  expect(among(korean, english)).toEqual({ audio: 1, subtitles: 1 });
  expect(among(korean)).toEqual({ audio: 0, subtitles: -1 });
});
