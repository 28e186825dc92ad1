import type { Lexicon } from '../dictionary/lexicon';
import { normalizeText } from '../text/normalize';
import { getSense, type Token } from '../token';

/** The key of a sense in which a compound is only a sequence of its parts, as ที่มา in "who came". */
const PHRASE_SENSE_KEY = 'phrase';

/** A misspelled phrase stays whole, because its parts do not line up with the typed letters. */
export function isPhrase(token: Token): boolean {
  return (
    getSense(token)?.key === PHRASE_SENSE_KEY &&
    normalizeText(token.surface).text.startsWith(token.word)
  );
}

function splitToken(token: Token, parts: string[], lexicon: Lexicon): Token[] {
  const { typedOffsets } = normalizeText(token.surface);
  let length = 0;
  return parts.map((word, index) => {
    const start = typedOffsets[length];
    length += word.length;
    // The last part also takes any stretched letters.
    const end = index === parts.length - 1 ? undefined : typedOffsets[length];
    const surface = token.surface.slice(start, end);
    return { ...token, surface, word, entry: lexicon.findEntry(word), senseIndex: 0 };
  });
}

/** Replaces each phrase by its parts. Every returned word has its first sense again. */
export function splitPhrases(tokens: Token[], lexicon: Lexicon): Token[] {
  return tokens.flatMap((token) => {
    const parts = isPhrase(token) ? token.entry!.parts : [];
    if (parts.length > 0) return splitToken(token, parts, lexicon);
    return token.kind === 'word' ? { ...token, senseIndex: 0 } : token;
  });
}
