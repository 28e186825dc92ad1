import type { Entry } from '../dictionary/entry';
import type { PackedRules } from '../dictionary/packed-format';
import { type Pattern, PatternCompiler, type TermTest } from './pattern-syntax';

/** Stands for every headword in a sense rule. */
export const ANY_HEADWORD = '*';

export interface SenseRule {
  senseIndex: number;
  pattern: Pattern;
}

export interface GrammarRule {
  ruleId: string;
  /** The rule's position in order of usefulness, 0 first. */
  rank: number;
  pattern: Pattern;
}

/** Returns the index of the sense with the key `sense`, else of the first with a listed part of speech. */
function findSenseIndex({ senses }: Entry, sense: string): number {
  const keyIndex = senses.findIndex(({ key }) => key === sense);
  const partsOfSpeech = sense.split('|');
  return keyIndex === -1 ? senses.findIndex(({ pos }) => partsOfSpeech.includes(pos)) : keyIndex;
}

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  if (!cache.has(key)) cache.set(key, create());
  return cache.get(key)!;
}

/** The sense and grammar rules. Each is compiled when a text first needs it. */
export class RuleSet {
  private readonly compiler: PatternCompiler;
  private readonly wordSets = new Map<string, Set<string>>();
  private readonly patterns = new Map<string, Pattern>();
  private readonly senseRules = new Map<string, SenseRule[]>();
  private readonly grammarRules = new Map<string, GrammarRule[]>();

  constructor(private readonly packed: PackedRules) {
    this.compiler = new PatternCompiler(packed.wordClasses);
  }

  /** Returns the entry's own rules, then the general rules for its parts of speech. */
  getSenseRules(entry: Entry): SenseRule[] {
    const { senseRules } = this.packed;
    return getOrCreate(this.senseRules, entry.thai, () =>
      [...(senseRules[entry.thai] ?? []), ...(senseRules[ANY_HEADWORD] ?? [])].flatMap(
        ([sense, source]) => {
          const senseIndex = findSenseIndex(entry, sense);
          return senseIndex === -1 ? [] : { senseIndex, pattern: this.getPattern(source) };
        },
      ),
    );
  }

  /** Returns the rules whose anchor names `anchorKey`: a word, a part of speech or a token kind. */
  getGrammarRules(anchorKey: string): GrammarRule[] {
    const packedRules = this.packed.grammarRules[anchorKey];
    if (!packedRules) return [];
    return getOrCreate(this.grammarRules, anchorKey, () =>
      packedRules.map(([ruleId, rank, source]) => ({
        ruleId,
        rank,
        pattern: this.getPattern(source),
      })),
    );
  }

  getWords(wordClass: string): Set<string> {
    return getOrCreate(
      this.wordSets,
      wordClass,
      () => new Set(this.compiler.expandAtoms(wordClass)),
    );
  }

  getTermTest(source: string): TermTest {
    return this.compiler.compileTest(source);
  }

  getPattern(source: string): Pattern {
    return getOrCreate(this.patterns, source, () => this.compiler.compilePattern(source));
  }
}
