import { DEFAULT_SETTINGS, getEffectiveSettings } from './settings';

test.each([
  ['ko', true, 'ko'],
  ['ko', false, 'ja'],
  ['en', false, 'en'],
])('language %s with plusOwned %s is effectively %s', (explanationLang, plusOwned, expected) => {
  const settings = getEffectiveSettings(
    { ...DEFAULT_SETTINGS, explanationLang },
    { plusOwned, verifiedAt: null },
  );
  expect(settings.explanationLang).toBe(expected);
});
