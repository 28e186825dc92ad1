import type { Entry } from './dictionary/entry';
import type { Lexicon } from './dictionary/lexicon';
import { convertToArabicDigits } from './readings/numbers';
import { findSpans } from './segmentation/find-spans';
import { findNameSenseIndex, mergeNames } from './segmentation/names';
import { normalizeText } from './text/normalize';
import type { Token } from './token';

/**
 * A misspelling that sounds like its standard form, such as เปน, is that word with all its senses
 * and rules. Slang, an abbreviation and a sense with a key of its own keep their entry.
 */
function resolveSpelling(entry: Entry, lexicon: Lexicon): Entry {
  const { ipa, key, register, standardForm } = entry.senses[0];
  if (!standardForm || key || entry.senses.length > 1) return entry;
  if (register === 'slang' || register === 'vulgar' || /[.ฯ]$/.test(entry.thai)) return entry;
  const standardEntry = lexicon.findEntry(standardForm);
  return standardEntry?.senses[0].ipa === ipa ? standardEntry : entry;
}

/** Splits `typedText` into tokens. Each word has its first sense, and no token has a reading yet. */
export function tokenize(typedText: string, lexicon: Lexicon): Token[] {
  const { text, typedOffsets } = normalizeText(typedText);
  if (text === '' && typedText !== '') {
    return [{ kind: 'text', surface: typedText, word: '', entry: null, senseIndex: 0, ipa: null }];
  }
  const spans = mergeNames(findSpans(text, lexicon), text, lexicon);
  return spans.map((span) => {
    const { kind, start, end } = span;
    const entry = span.entry && kind === 'word' ? resolveSpelling(span.entry, lexicon) : span.entry;
    const spelling = entry?.thai ?? text.slice(start, end);
    return {
      kind,
      surface: typedText.slice(typedOffsets[start], typedOffsets[end]),
      word: kind === 'number' ? convertToArabicDigits(spelling) : spelling,
      entry,
      senseIndex: kind === 'name' ? Math.max(0, findNameSenseIndex(entry)) : 0,
      ipa: null,
    };
  });
}
