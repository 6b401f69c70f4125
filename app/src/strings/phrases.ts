export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Both languages stand side by side, so that neither can be forgotten. */
export type Phrases<Key extends string = string> = Record<Key, Record<Language, string>>;
