import { resolveInterfaceLanguage } from './i18n';
import { createAiQuestion } from './labels';

test.each([
  [['ja-JP'], 'ja'],
  [['zh-Hans-CN'], 'zh'],
  [['th-TH', 'de-DE'], 'de'],
  [['th-TH'], 'en'],
])('the device languages %j give the interface language %s', (languageTags, expected) => {
  expect(resolveInterfaceLanguage(languageTags)).toBe(expected);
});

test.each(['<b>ไทย</b>', '{{text}} $t(interface.close)', '$& ไทย'])(
  'the AI question holds %s as typed',
  (text) => {
    expect(createAiQuestion(text, 'en')).toBe(
      `Explain the grammar and nuance of this Thai sentence: ${text}`,
    );
  },
);
