import * as fc from 'fast-check';

import { analyzeText, findToken, loadDictionary, segmentText } from '../../test/support/engine';
import { analyzeSelection } from './analyze';
import { Lexicon } from './dictionary/lexicon';
import { isClusterBoundary } from './text/clusters';

describe('segmentation', () => {
  test.each([
    ['the longest word when it leaves no fragment', 'โรงพยาบาล', 'โรงพยาบาล'],
    ['a shorter word when the longest leaves a fragment', 'มากรุงเทพฯ', 'มา·กรุงเทพฯ'],
    ['an unknown word as one token', 'ฉันชอบเกล็อฟซ์มาก', 'ฉัน·ชอบ·เกล็อฟซ์·มาก'],
    ['a run of short everyday words', 'โรยงาบนขนม', 'โรย·งา·บน·ขนม'],
    ['a compound as one word where it is one', 'เขียนที่อยู่', 'เขียน·ที่อยู่'],
    ['the same letters as two words in a clause', 'ขอโทษที่มาสาย', 'ขอโทษ·ที่·มา·สาย'],
    ['a misspelling as its standard word', 'เขาเปนครู', 'เขา·เป็น·ครู'],
    ['slang as a word of its own', 'หนังมันส์', 'หนัง·มันส์'],
    ['mistyped text like clean text', 'เเมว\u200Bท\u0E48\u0E35รัก', 'แมว·ที่รัก'],
    ['a stretched letter as its word', 'อร่อยมากกกกก', 'อร่อย·มาก'],
    ['a stretched letter before a word that starts with it', 'ชอบมากกกกินอีก', 'ชอบ·มาก·กิน·อีก'],
    ['three equal letters that belong to two words', 'แบบบริษัท', 'แบบ·บริษัท'],
    ['one extra letter at the end of a run', 'ดีมากก', 'ดี·มาก'],
    ['adjacent abbreviations', 'ผอ.รร.บอก', 'ผอ.·รร.·บอก'],
    ['further ๆ as part of a word that ends in one', 'จริงๆๆๆ', 'จริงๆ'],
    ['dotted abbreviations', 'ตร.จับ 12 ม.ค.', 'ตร.·จับ·12·ม.ค.'],
    ['an abbreviation without its final dot', '12 ม.ค', '12·ม.ค.'],
    ['ฯลฯ', 'ผัก ฯลฯ', 'ผัก·ฯลฯ'],
    ['ฯ as part of the word that it shortens', 'แมวฯ', 'แมว'],
    ['repeated ๆ as one mark', 'หิวๆๆ', 'หิว·ๆ'],
    ['Thai digits with separators', '๐๙.๓๐น. ๑,๒๕๐', '09.30·น.·1,250'],
    ['other scripts intact', 'ตลก555+👩‍👩‍👧ซื้อiPhone(ใหม่)', 'ตลก·555·+👩👩👧·ซื้อ·iPhone(·ใหม่·)'],
  ])('reads %s', async (_case, text, expectedWords) => {
    expect(await segmentText(text)).toBe(expectedWords);
  });
});

describe('readings', () => {
  test('ๆ repeats the reading of its word', async () => {
    expect((await findToken('หิว ๆ', 'ๆ')).ipa).toBe('hǐw');
  });

  test('an unknown word has an estimated reading', async () => {
    expect((await findToken('เกล็อฟซ์', 'เกล็อฟซ์')).ipa).toMatch(/^kl/);
  });

  test('Arabic digits have no reading', async () => {
    expect((await findToken('ราคา 555 บาท', '555')).ipa).toBeNull();
  });
});

describe('Buddhist years', () => {
  test.each(['พ.ศ. ๒๕๖๙', 'ปี๒๕๖๙', '๑ ม.ค. ๒๕๖๙', '๒๕๖๙'])('%s is 2026', async (text) => {
    expect((await findToken(text, '2569')).westernYear).toBe(2026);
  });

  test.each(['ราคา ๒๕๖๙ บาท', 'ค.ศ. ๒๕๖๙'])('%s is not converted', async (text) => {
    expect((await findToken(text, '2569')).westernYear).toBeUndefined();
  });
});

describe('unknown words', () => {
  test('are listed once each', async () => {
    expect((await analyzeText('เกล็อฟซ์และเกล็อฟซ์')).unknownWords).toEqual(['เกล็อฟซ์']);
  });

  test.each(['ๆ', 'ฯ', '\u0E49\u0E48', '๑๒๓', 'ฟ', 'ฆฆฆฆ', 'เ', 'iPhone'])(
    'exclude "%s"',
    async (text) => {
      expect((await analyzeText(text)).unknownWords).toEqual([]);
    },
  );

  test('exclude the fragment at the end of a shortened selection', async () => {
    const { lexicon } = await loadDictionary('en');
    const selection = { text: 'ฉันชอบเกล็อฟ', isShortened: true };
    expect(analyzeSelection(selection, lexicon).unknownWords).toEqual([]);
  });
});

describe('for any text', () => {
  const character = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.integer({ min: 0x0e01, max: 0x0e5b }).map((code) => String.fromCharCode(code)),
    },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'นาย',
        'น.ส.',
        'มาก',
        'ไม่ได้',
        'ที่',
        'พ.ศ.',
        'ร์',
        'ๆ',
        'constructor',
      ),
    },
    {
      weight: 3,
      arbitrary: fc.constantFrom(...' .\n\u200B\u200D\uF70A\uF700a5😀', '\uD83D', '\uDE00'),
    },
  );
  const checkProperty = (check) =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: character, maxLength: 30 }), async (text) =>
        check(text, (await analyzeText(text)).tokens),
      ),
      { seed: 1, numRuns: 2000 },
    );

  test('the surfaces concatenate to the text', () =>
    checkProperty((text, tokens) => {
      expect(tokens.map(({ surface }) => surface).join('')).toBe(text);
    }));

  test('no surface is empty', () =>
    checkProperty((_text, tokens) => {
      expect(tokens.map(({ surface }) => surface)).not.toContain('');
    }));

  test('no token starts inside the cluster of a consonant', () =>
    checkProperty((text, tokens) => {
      let start = 0;
      for (const { surface } of tokens) {
        const isAtConsonant = /[ก-ฮ][ะ-ฺ็-๎]*$/.test(text.slice(0, start)) && /^[ะ-ฺ็-๎]/.test(surface);
        const isAfterLeadingVowel =
          /^[ก-ฮ]/.test(surface) && !isClusterBoundary(text, start) && text[start - 1] !== '\u200D';
        expect(isAtConsonant || isAfterLeadingVowel).toBe(false);
        start += surface.length;
      }
    }));
});

test.each(['ก', 'อ', 'นาย', '\u0E49', '\uD83D'])(
  'dictionary work grows linearly for repeats of "%s"',
  async (unit) => {
    const lookup = jest.spyOn(Lexicon.prototype, 'findHeadwordsAt');
    const countLookups = async (repeatCount) => {
      lookup.mockClear();
      await analyzeText(`มา${unit.repeat(repeatCount)}`);
      return lookup.mock.calls.length;
    };
    const [shortCount, longCount] = [await countLookups(50), await countLookups(500)];
    lookup.mockRestore();
    expect(longCount).toBeLessThanOrEqual(11 * shortCount);
  },
);

test('reads a run of more words than a call can take as arguments', async () => {
  expect((await analyzeText('แมว'.repeat(150_000))).tokens.length).toBe(150_000);
});
