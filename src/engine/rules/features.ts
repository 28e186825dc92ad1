import { getOrCreate } from '../cache';
import type { PartOfSpeech, Sense } from '../dictionary/entry';
import { getPartOfSpeech, getSense, type Token, type TokenKind } from '../token';

/** Everything about a term that a pattern atom can test. */
export interface Features {
  kind: TokenKind;
  /** Empty for a token without an entry. */
  word: string;
  /** A chat spelling or an abbreviation also matches as its standard form. */
  standardWord: string;
  pos: PartOfSpeech;
  senseKey: string | null;
  senses: Sense[];
  parts: string[];
  isYear: boolean;
  /** For each word class, UNTESTED or the result of its test. */
  classResults: Uint8Array;
}

export const UNTESTED = 0;
export const MEMBER = 1;
export const NOT_MEMBER = 2;

const isYear = ({ kind, word }: Token) => kind === 'number' && /^2[3-6]\d\d$/.test(word);

/** A headword such as ค่อยๆ has no listed parts, but ๆ counts as its last part. */
export function getLastPart({ word, parts }: Features): string | undefined {
  return word.endsWith('ๆ') ? 'ๆ' : parts.at(-1);
}

/** Gives equal terms the same Features object, so that a word class tests each of them once. */
export class FeatureCache {
  private readonly featuresByKey = new Map<Sense | string, Features>();

  constructor(private readonly classCount: number) {}

  /** ๆ passes the part of speech of the word that it repeats as `repeatedPos`. */
  getFeatures(token: Token, repeatedPos?: PartOfSpeech): Features {
    const { kind, entry } = token;
    const sense = getSense(token);
    const key =
      kind === 'word' && sense ? sense : `${kind} ${entry?.id} ${repeatedPos} ${isYear(token)}`;
    return getOrCreate(this.featuresByKey, key, () => {
      const word = entry || kind === 'repetition' ? token.word : '';
      return {
        kind,
        word,
        standardWord: sense?.standardForm ?? word,
        // A word without an entry, Thai or foreign, is most often a noun.
        pos: repeatedPos ?? getPartOfSpeech(token) ?? 'noun',
        senseKey: sense?.key ?? null,
        senses: entry?.senses ?? [],
        parts: entry?.parts ?? [],
        isYear: isYear(token),
        classResults: new Uint8Array(this.classCount),
      };
    });
  }
}
