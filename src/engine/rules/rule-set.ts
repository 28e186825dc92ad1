import { getOrCreate } from '../cache';
import type { ByteTable } from '../dictionary/byte-table';
import type { Entry } from '../dictionary/entry';
import type { PackedRules, PackedSenseRule } from '../dictionary/packed-format';
import { FeatureCache, type Features, getLastPart } from './features';
import { compilePattern, type Pattern } from './pattern-syntax';
import { type TermTest, TermTestCompiler } from './term-tests';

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

/** Returns the keys under which the grammar rules for a term may be indexed. */
function getAnchorKeys(features: Features): string[] {
  const { word, standardWord, parts, kind, pos } = features;
  const partKeys = [`${parts[0] ?? ''}-`, `-${getLastPart(features) ?? ''}`];
  return [...new Set([word, standardWord, ...partKeys, kind, pos])];
}

/** The sense and grammar rules. Each is compiled when a text first needs it. */
export class RuleSet {
  readonly featureCache: FeatureCache;
  private readonly compiler: TermTestCompiler;
  private readonly patterns = new Map<string, Pattern>();
  private readonly senseRules = new Map<Entry, SenseRule[]>();
  private readonly grammarRules = new Map<Features, GrammarRule[]>();

  constructor(
    private readonly packed: PackedRules,
    private readonly senseRuleTable: ByteTable,
  ) {
    this.compiler = new TermTestCompiler(packed.wordClasses);
    this.featureCache = new FeatureCache(this.compiler.classNames.length);
  }

  /** Returns the entry's own rules, then the general rules for its parts of speech. */
  getSenseRules(entry: Entry): SenseRule[] {
    return getOrCreate(this.senseRules, entry, () => this.compileSenseRules(entry));
  }

  /** Returns the grammar rules whose anchor matches `features`. */
  getGrammarRules(features: Features): GrammarRule[] {
    return getOrCreate(this.grammarRules, features, () =>
      getAnchorKeys(features)
        .flatMap((anchorKey) => this.packed.grammarRules[anchorKey] ?? [])
        .map(([ruleId, rank, source]) => ({ ruleId, rank, pattern: this.getPattern(source) }))
        .filter(({ pattern }) => pattern.anchor(features)),
    );
  }

  getWords(wordClass: string): Set<string> {
    return this.compiler.getAtomSet(wordClass);
  }

  getTermTest(source: string): TermTest {
    return this.compiler.compileTest(source);
  }

  getPattern(source: string): Pattern {
    return getOrCreate(this.patterns, source, () => compilePattern(source, this.compiler));
  }

  private compileSenseRules(entry: Entry): SenseRule[] {
    const ownRules: PackedSenseRule[] = JSON.parse(this.senseRuleTable.getText(entry.id) || '[]');
    const rules = [...ownRules, ...this.packed.generalSenseRules]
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
