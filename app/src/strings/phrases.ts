export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Both languages stand side by side, so that neither can be forgotten. */
export type Phrases<Key extends string = string> = Record<Key, Record<Language, string>>;

export type Dictionary = Record<string, Phrases>;

/** One language's phrases by subject, as i18next takes them: `t('auth.signIn')`. */
export function inLanguage(
  dictionary: Dictionary,
  language: Language,
): Record<string, Record<string, string>> {
  const pick = (phrases: Phrases): Record<string, string> =>
    Object.fromEntries(Object.entries(phrases).map(([key, phrase]) => [key, phrase[language]]));
  return Object.fromEntries(Object.entries(dictionary).map(([subject, phrases]) => [subject, pick(phrases)]));
}
