/** The explanation languages, in the order of the dictionary's gloss columns. */
export const LANGUAGES = ['ja', 'en', 'zh', 'ko', 'fr', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
