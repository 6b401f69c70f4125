import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { stored } from '@/platform/device-storage';
import { dictionary } from './dictionary';
import { inLanguage, LANGUAGES, type Dictionary, type Language } from './phrases';

export type LanguageChoice = Language | 'device';

const storedChoice = stored('language', z.enum([...LANGUAGES, 'device']));

export const useLanguageChoice = create<LanguageChoice>(() => 'device');

export function addPhrases(phrases: Dictionary): void {
  for (const language of LANGUAGES)
    i18next.addResourceBundle(language, 'translation', inLanguage(phrases, language), true);
}

// React never reads text as markup.
void i18next.use(initReactI18next).init({ resources: {}, interpolation: { escapeValue: false } });
addPhrases(dictionary);

function languageFor(choice: LanguageChoice): Language {
  if (choice !== 'device') return choice;
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return spoken[0] ?? 'en';
}

async function apply(choice: LanguageChoice): Promise<void> {
  useLanguageChoice.setState(choice);
  await i18next.changeLanguage(languageFor(choice));
  // eslint-disable-next-line no-restricted-globals -- only in a browser
  if (Platform.OS === 'web') document.documentElement.lang = i18next.language;
}

// Android does not restart an app when its language is changed in the system's settings.
AppState.addEventListener('change', () => {
  const choice = useLanguageChoice.getState();
  if (languageFor(choice) !== i18next.language) void apply(choice);
});

export async function restoreLanguage(): Promise<void> {
  await apply((await storedChoice.load()) ?? 'device');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await apply(choice);
  await storedChoice.save(choice);
}
