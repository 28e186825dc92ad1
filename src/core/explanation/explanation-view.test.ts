import { loadDictionary } from '../../../test/support/engine';
import { DEFAULT_SETTINGS } from '../records/settings';
import { createExplanationView } from './explanation-view';
import { createWordDetailView } from './word-detail-view';

const select = (text) => ({ text, isShortened: false });

async function listItems(text, settings = DEFAULT_SETTINGS) {
  return createExplanationView(select(text), await loadDictionary('en'), settings).items;
}

async function describeToken(text, tokenIndex = 0) {
  const reference = { selection: select(text), tokenIndex };
  return createWordDetailView(reference, await loadDictionary('en'), DEFAULT_SETTINGS);
}

describe('chips', () => {
  test('a word has katakana, IPA with tones, a meaning and a part of speech', async () => {
    expect(await listItems('แมว')).toMatchObject([
      {
        katakana: 'メーオ',
        syllables: [{ ipa: 'mɛːw', tone: 'mid' }],
        meaning: { shortText: 'cat' },
        caption: 'noun',
      },
    ]);
  });

  test('the reading switches remove both readings', async () => {
    const settings = { ...DEFAULT_SETTINGS, showKatakana: false, showIpa: false };
    expect(await listItems('แมว', settings)).toMatchObject([{ katakana: null, syllables: [] }]);
  });

  test('a word shows as it was typed', async () => {
    expect(await listItems('เเมวววว')).toMatchObject([{ surface: 'เเมวววว' }]);
  });

  test('other text stays inline and intact', async () => {
    expect((await listItems('แมว iPhone 15 👩‍👩‍👧 หมา'))[1]).toEqual({
      kind: 'text',
      text: 'iPhone 15 👩‍👩‍👧',
    });
  });

  test('an unknown word is labelled as estimated', async () => {
    expect(await listItems('เกล็อฟซ์')).toMatchObject([
      { caption: 'estimated reading', isEstimated: true },
    ]);
  });

  test.each([
    ['a name', 'น.ส.น้ำฝน', 'Name'],
    ['ๆ', 'หิวๆ', 'repeats หิว'],
    ['Thai digits', 'ราคา ๑,๒๕๐', '1,250'],
    ['a Buddhist year', 'ปี ๒๕๖๙', '2569 BE = 2026'],
  ])('%s is explained', async (_kind, text, expectedMeaning) => {
    expect((await listItems(text)).at(-1).meaning.text).toBe(expectedMeaning);
  });
});

describe('word detail', () => {
  test('names the tone of each syllable', async () => {
    const { syllables } = await describeToken('รถไฟฟ้า');
    expect(syllables.map(({ toneName }) => toneName)).toEqual(['high', 'mid', 'high']);
  });

  test('lists the parts of a compound', async () => {
    expect((await describeToken('รถไฟฟ้า')).parts.map(({ thai }) => thai)).toEqual(['รถ', 'ไฟฟ้า']);
  });

  test('gives the classifier of a noun', async () => {
    expect((await describeToken('แมว')).senses[0].classifiers).toMatchObject([{ thai: 'ตัว' }]);
  });

  test('puts the sense in context first', async () => {
    expect((await describeToken('สามคน', 1)).senses[0]).toMatchObject({
      partOfSpeech: 'classifier',
      isInContext: true,
    });
  });

  test('shows the other pronunciation of a homograph', async () => {
    expect((await describeToken('สระ')).senses.some(({ syllables }) => syllables !== null)).toBe(
      true,
    );
  });

  test('gives the standard form of an abbreviation', async () => {
    expect((await describeToken('รพ.')).senses[0].standardForm).toBe('โรงพยาบาล');
  });
});
