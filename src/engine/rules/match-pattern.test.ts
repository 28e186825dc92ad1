import type { Entry, PartOfSpeech } from '../dictionary/entry';
import type { Token, TokenKind } from '../token';
import { FeatureCache } from './features';
import { matchPattern } from './match-pattern';
import { compilePattern } from './pattern-syntax';
import { TermTestCompiler } from './term-tests';
import { createTerms } from './terms';

function createEntry(spelling: string, senses: string, standardForm: string | null = null): Entry {
  return {
    id: 0,
    thai: spelling.replaceAll('+', ''),
    source: 'core',
    frequency: 10,
    parts: spelling.includes('+') ? spelling.split('+') : [],
    senses: senses.split(' ').map((sense) => {
      const [pos, key = null] = sense.split(':');
      const fields = { ipa: '', classifiers: [], register: null };
      return { ...fields, pos: pos as PartOfSpeech, key, standardForm };
    }) as unknown as Entry['senses'],
  };
}

const ENTRIES = [
  createEntry('แมว', 'noun'),
  createEntry('ปลา', 'noun'),
  createEntry('กิน', 'verb'),
  createEntry('ดี', 'adjective'),
  createEntry('ไม่', 'adverb'),
  createEntry('แต่', 'conjunction'),
  createEntry('ถูก', 'adverb:passive adjective:cheap'),
  createEntry('มั้ย', 'particle', 'ไหม'),
  createEntry('การ+กิน', 'noun'),
  createEntry('ค่อยๆ', 'adverb'),
];
const WORD_CLASSES = { animal: 'แมว|ปลา', subject: '@animal|name', inanimate: 'noun|!@animal' };

function getKind(word: string): TokenKind {
  if (word === 'ๆ') return 'repetition';
  if (/^\d+$/.test(word)) return 'number';
  return /[ก-ฮ]/.test(word) ? 'unknown' : 'text';
}

function createToken(word: string): Token {
  const entry = ENTRIES.find(({ thai }) => thai === word) ?? null;
  const kind = entry ? 'word' : getKind(word);
  return { kind, surface: word, word, entry, senseIndex: 0, ipa: null };
}

/** The tokens of `text` are separated by "·". */
function parseTerms(text: string) {
  const featureCache = new FeatureCache(Object.keys(WORD_CLASSES).length);
  return createTerms(text.split('·').map(createToken), featureCache);
}

/** Returns the words of the first match of the pattern `source` in `text`. */
function findMatch(source: string, text: string) {
  const pattern = compilePattern(source, new TermTestCompiler(WORD_CLASSES));
  const terms = parseTerms(text);
  const match = terms.map((_, index) => matchPattern(pattern, terms, index)).find(Boolean);
  return match?.map(({ term, isKey }) => (isKey ? `[${term.token.word}]` : term.token.word));
}

describe('atoms', () => {
  test.each([
    ['แมว', 'แมว', 'ปลา'],
    ['แมว|ปลา', 'ปลา', 'กิน'],
    ['ไหม', 'มั้ย', 'ไม่'],
    ['verb', 'กิน', 'ดี'],
    ['noun', 'เกล็อฟซ์', 'กิน'],
    ['%adjective', 'ถูก', 'กิน'],
    ['ถูก:passive', 'ถูก', 'ไม่'],
    [':passive', 'ถูก', 'ไม่'],
    ['การ-', 'การกิน', 'กิน'],
    ['-กิน', 'การกิน', 'กิน'],
    ['-ๆ', 'ค่อยๆ', 'ดี'],
    ['@subject', 'ปลา', 'การกิน'],
    ['noun|!แมว', 'ปลา', 'แมว'],
    ['@inanimate', 'การกิน', 'ปลา'],
    ['number', '12', 'แมว'],
    ['year', '2567', '2024'],
    ['unknown', 'เกล็อฟซ์', 'แมว'],
  ])('%s matches %s and not %s', (atom, matchingWord, otherWord) => {
    expect(findMatch(`[${atom}]`, `${otherWord}·${matchingWord}`)).toEqual([`[${matchingWord}]`]);
  });

  test('a sense key matches the selected sense only', () => {
    expect(findMatch('[ถูก:cheap]', 'ถูก')).toBeUndefined();
  });

  test('an exclusion in a class does not apply to the atoms beside the class', () => {
    expect(findMatch('[@inanimate|แมว]', 'แมว')).toEqual(['[แมว]']);
  });

  test('ๆ has the part of speech of the word that it repeats', () => {
    expect(findMatch('adjective [แต่]', 'ดี·ๆ·แต่')).toEqual(['ๆ', '[แต่]']);
  });
});

describe('elements', () => {
  test.each([
    ['แมว [กิน] [ปลา]', 'แมว·กิน·ปลา', 'แมว [กิน] [ปลา]'],
    ['ไม่? [กิน]', 'ไม่·กิน', 'ไม่ [กิน]'],
    ['ไม่? [กิน]', 'แมว·กิน', '[กิน]'],
    ['[กิน] noun*', 'กิน·ปลา·แมว·ดี', '[กิน] ปลา แมว'],
    ['[กิน] noun* ดี', 'กิน·ดี', '[กิน] ดี'],
    ['[กิน] noun* แมว', 'กิน·ปลา·แมว', '[กิน] ปลา แมว'],
    ['!ไม่ [กิน]', 'กิน', '[กิน]'],
    ['[ไม่] .. [ดี]', 'ไม่·กิน·ปลา·ดี', '[ไม่] [ดี]'],
    ['[ไม่] ... [ดี]', 'ไม่·กิน· ·ปลา·ดี', '[ไม่] [ดี]'],
    ['^ [กิน] $', 'แมว· ·กิน·!·ปลา', '[กิน]'],
    ['แมว ^ [กิน]', 'แมว· ·กิน', 'แมว [กิน]'],
    ['[ดี] ~ปลา', 'ปลา· ·แมว·ดี', '[ดี]'],
    ['[ดี] ~กิน', 'การกิน·ดี', '[ดี]'],
  ])('"%s" matches %s as "%s"', (source, text, expectedMatch) => {
    expect(findMatch(source, text)?.join(' ')).toBe(expectedMatch);
  });

  test.each([
    ['แมว [กิน]', 'กิน·แมว'],
    ['!ไม่ [กิน]', 'ไม่·กิน'],
    ['[กิน] !ปลา noun', 'กิน·ปลา'],
    ['[กิน] noun* ดี', 'กิน·ปลา· ·ดี'],
    ['[ไม่] .. [ดี]', 'ไม่·กิน· ·ดี'],
    ['^ [กิน]', 'แมว·กิน'],
    ['[กิน] $', 'กิน·ปลา'],
    ['[ดี] ~ดี', 'ปลา·ดี'],
  ])('"%s" does not match %s', (source, text) => {
    expect(findMatch(source, text)).toBeUndefined();
  });

  test.each([
    ['[กิน] .. ดี', 12],
    ['[กิน] ... ดี', 12],
    ['[กิน] noun* ดี', 12],
    ['[กิน] ~ดี', 7],
  ])('"%s" spans at most %d words', (source, wordCount) => {
    const isMatched = (count: number) => Boolean(findMatch(source, `กิน·${'ปลา·'.repeat(count)}ดี`));
    expect([isMatched(wordCount), isMatched(wordCount + 1)]).toEqual([true, false]);
  });
});

describe('clauses', () => {
  test.each([
    ['ปลา· ·2· ·ดี', 1],
    ['กิน· ·KFC· ·ดี', 1],
    ['แมว·ๆ· ·กิน', 1],
    ['ดี·ๆ· ·มั้ย', 1],
    ['ดี·ๆ· ·แมว', 2],
    ['ปลา· ·2· ·แต่', 2],
    ['กิน· ·ปลา', 2],
    ['กิน·,·ปลา', 2],
    ['ดี· ·5555· ·แมว', 2],
  ])('%s has %d clauses', (text, expectedCount) => {
    const terms = parseTerms(text);
    expect(new Set(terms.map(({ clauseIndex }) => clauseIndex)).size).toBe(expectedCount);
  });
});
