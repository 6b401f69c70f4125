import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { formatDuration } from '@/strings/format';
import { chooseLanguage, restoreLanguage } from '@/strings/language';
import { sendSystemEvent } from './support/system-events';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

test("the app follows a change in the system's settings, unless its own language was chosen", async () => {
  await restoreLanguage();
  expect(formatDuration(300)).toBe('5 min');

  getLocales.mockReturnValue([{ languageCode: 'ko' }]);
  await sendSystemEvent(AppState, 'change', 'active');
  expect(formatDuration(300)).toBe('5분');

  await chooseLanguage('en');
  await sendSystemEvent(AppState, 'change', 'active');
  expect(formatDuration(300)).toBe('5 min');
});
