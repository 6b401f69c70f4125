import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { chooseLanguage, restoreLanguage } from '@/strings/language';
import { sendSystemEvent } from './support/system-events';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

test("the app follows a change in the system's settings, unless its own language was chosen", async () => {
  await restoreLanguage();
  expect(t('common.save')).toBe('Save');

  getLocales.mockReturnValue([{ languageCode: 'ko' }]);
  await sendSystemEvent(AppState, 'change', 'active');
  expect(t('common.save')).toBe('저장');

  await chooseLanguage('en');
  await sendSystemEvent(AppState, 'change', 'active');
  expect(t('common.save')).toBe('Save');
});
