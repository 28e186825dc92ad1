import { APP_LOCALES } from './app-locales';

/** Returns each key with the placeholders of its string. */
const listSignatures = (locale) =>
  Object.entries(locale).flatMap(([group, strings]) =>
    Object.entries(strings).map(
      ([key, text]) => `${group}.${key} ${text.match(/{{.*?}}/g)?.sort()}`,
    ),
  );

test.each(Object.keys(APP_LOCALES))('%s has every key, with the same placeholders', (language) => {
  expect(listSignatures(APP_LOCALES[language]).sort()).toEqual(
    listSignatures(APP_LOCALES.en).sort(),
  );
});
