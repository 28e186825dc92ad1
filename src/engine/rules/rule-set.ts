import type { Entry } from '../dictionary/entry';
import type { PackedRules } from '../dictionary/packed-format';
import { getOrCreate } from './get-or-create';
import { memoizeByTerm } from './memoize-by-term';
import { compilePattern, type Pattern } from './pattern-syntax';
import { type TermTest, TermTestCompiler } from './term-tests';
import { getLastPart, getStandardWord, getTermPartOfSpeech, type Term } from './terms';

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

/** Returns the keys under which grammar rules for `term` may be filed. */
function getAnchorKeys(term: Term): Set<string> {
  const { word, kind, entry } = term.token;
  const partKeys = [`${entry?.parts[0] ?? ''}-`, `-${getLastPart(term) ?? ''}`];
  const wordKeys = entry ? [word, getStandardWord(term), ...partKeys] : [kind];
  return new Set([...wordKeys, getTermPartOfSpeech(term)]);
}

/** The sense and grammar rules. Each is compiled when a text first needs it. */
export class RuleSet {
  private readonly compiler: TermTestCompiler;
  private readonly wordSets = new Map<string, Set<string>>();
  private readonly patterns = new Map<string, Pattern>();
  private readonly senseRules = new Map<Entry, SenseRule[]>();

  constructor(private readonly packed: PackedRules) {
    this.compiler = new TermTestCompiler(packed.wordClasses);
  }

  /** Returns the entry's own rules, then the general rules for its parts of speech. */
  getSenseRules(entry: Entry): SenseRule[] {
    return getOrCreate(this.senseRules, entry, () => this.compileSenseRules(entry));
  }

  /** Returns the grammar rules whose anchor matches `term`. */
  readonly getGrammarRules = memoizeByTerm((term): GrammarRule[] =>
    [...getAnchorKeys(term)]
      .flatMap((anchorKey) => this.packed.grammarRules[anchorKey] ?? [])
      .map(([ruleId, rank, source]) => ({ ruleId, rank, pattern: this.getPattern(source) }))
      .filter(({ pattern }) => pattern.anchor(term)),
  );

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
    return getOrCreate(this.patterns, source, () => compilePattern(source, this.compiler));
  }

  private compileSenseRules(entry: Entry): SenseRule[] {
    const { senseRules } = this.packed;
    const rules = [...(senseRules[entry.thai] ?? []), ...(senseRules[ANY_HEADWORD] ?? [])]
      .map(([sense, source]) => ({ senseIndex: findSenseIndex(entry, sense), source }))
      .filter(({ senseIndex }) => senseIndex !== -1);
    // The first sense is the default, so the last rules that select it need not run.
    while (rules.at(-1)?.senseIndex === 0) rules.pop();
    return rules.map(({ senseIndex, source }) => ({
      senseIndex,
      pattern: this.getPattern(source),
    }));
  }
}
