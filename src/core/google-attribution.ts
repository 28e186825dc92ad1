/** Google's terms require the "powered by Google Translate" label to link here. */
export const GOOGLE_TRANSLATE_URL = 'https://translate.google.com/';
