import { PARTS_OF_SPEECH } from '../dictionary/entry';
import { getSense } from '../token';
import { memoizeByTerm } from './memoize-by-term';
import { isYear, getLastPart, getStandardWord, getTermPartOfSpeech, type Term } from './terms';

// docs/rules.md defines the pattern language.

export type TermTest = (term: Term) => boolean;

export type Element =
  | { type: 'term'; test: TermTest; isOptional: boolean; isKey: boolean }
  | { type: 'repetition'; test: TermTest }
  | { type: 'not'; test: TermTest }
  | { type: 'clauseEdge' }
  | { type: 'gap'; isAcrossClauses: boolean };

/** Matching starts at the anchor and moves outwards, so `before` lists the nearest element first. */
export interface Pattern {
  anchor: TermTest;
  before: Element[];
  after: Element[];
  /** Each must hold for some other term near the anchor. */
  cues: TermTest[];
}

const THAI_WORD = /^[ก-๎.]+$/;
const isPartOfSpeech = (name: string) => PARTS_OF_SPEECH.some((pos) => pos === name);
const isAnchor = (source: string) => source === '_' || source.startsWith('[');
const matchAnyTerm: TermTest = () => true;
const isExclusion = (atom: string) => atom.startsWith('!');
const stripBrackets = (source: string) => source.replace(/^\[(.*)\]$/, '$1');

function compileAtom(atom: string): TermTest {
  const [word = '', sense] = atom.split(':');
  if (sense !== undefined) {
    return (term) =>
      (word === '' || term.token.word === word || getStandardWord(term) === word) &&
      (getSense(term.token)?.key === sense || getTermPartOfSpeech(term) === sense);
  }
  if (atom === 'any') return matchAnyTerm;
  if (isPartOfSpeech(atom)) return (term) => getTermPartOfSpeech(term) === atom;
  if (['name', 'number', 'unknown'].includes(atom)) return ({ token }) => token.kind === atom;
  if (atom === 'year') return isYear;
  const name = atom.replace(/^[%-]|-$/, '');
  if (atom.startsWith('%') && isPartOfSpeech(name)) {
    return ({ token }) => token.entry?.senses.some(({ pos }) => pos === name) ?? false;
  }
  if (THAI_WORD.test(name) && atom.endsWith('-'))
    return ({ token }) => token.entry?.parts[0] === name;
  if (THAI_WORD.test(name) && atom.startsWith('-')) {
    return (term) => getLastPart(term) === name;
  }
  throw new Error(`unknown pattern atom "${atom}"`);
}

/** Compiles patterns over the word classes of data/word-classes. */
export class PatternCompiler {
  private readonly testsBySource = new Map<string, TermTest>();

  constructor(private readonly wordClasses: Record<string, string>) {}

  /** Returns the atoms of the "|"-separated `source`, with word classes expanded and no exclusions. */
  expandAtoms(source: string): string[] {
    return source
      .split('|')
      .filter((atom) => !isExclusion(atom))
      .flatMap((atom) => (atom.startsWith('@') ? this.expandAtoms(this.getMembers(atom)) : atom));
  }

  getAnchorAtoms(source: string): string[] {
    return this.expandAtoms(stripBrackets(source.split(' ').find(isAnchor) ?? ''));
  }

  compilePattern(source: string): Pattern {
    const isCue = (item: string) => item.startsWith('~');
    const items = source.split(' ').filter((item) => !isCue(item));
    const anchorIndex = items.findIndex(isAnchor);
    if (anchorIndex === -1) throw new Error(`pattern "${source}" has no anchor: "_" or "[…]"`);
    const anchor = items[anchorIndex]!;
    const compileElements = (sources: string[]) => sources.map((item) => this.compileElement(item));
    return {
      anchor: anchor === '_' ? matchAnyTerm : this.compileTest(stripBrackets(anchor)),
      before: compileElements(items.slice(0, anchorIndex).reverse()),
      after: compileElements(items.slice(anchorIndex + 1)),
      cues: source
        .split(' ')
        .filter(isCue)
        .map((cue) => this.compileCue(cue.slice(1))),
    };
  }

  /** Compiles the "|"-separated atoms of `source` into a test for one term. */
  compileTest(source: string): TermTest {
    let test = this.testsBySource.get(source);
    if (!test) {
      const atoms = source.split('|');
      const isIncluded = this.compileAlternatives(atoms.filter((atom) => !isExclusion(atom)));
      const isExcluded = this.compileAlternatives(
        atoms.filter(isExclusion).map((atom) => atom.slice(1)),
      );
      test = memoizeByTerm((term) => isIncluded(term) && !isExcluded(term));
      this.testsBySource.set(source, test);
    }
    return test;
  }

  private compileElement(source: string): Element {
    if (source === '^' || source === '$') return { type: 'clauseEdge' };
    if (source === '..' || source === '...')
      return { type: 'gap', isAcrossClauses: source === '...' };
    if (source.startsWith('!')) return { type: 'not', test: this.compileTest(source.slice(1)) };
    if (source.endsWith('*'))
      return { type: 'repetition', test: this.compileTest(source.slice(0, -1)) };
    const required = source.replace(/\?$/, '');
    return {
      type: 'term',
      test: this.compileTest(stripBrackets(required)),
      isOptional: required !== source,
      isKey: required.startsWith('['),
    };
  }

  /** A cue word also counts as a part of a compound. */
  private compileCue(source: string): TermTest {
    const test = this.compileTest(source);
    const atoms = new Set(this.expandAtoms(source));
    return memoizeByTerm(
      (term) => test(term) || (term.token.entry?.parts.some((part) => atoms.has(part)) ?? false),
    );
  }

  private getMembers(wordClass: string): string {
    const members = this.wordClasses[wordClass.slice(1)];
    if (members === undefined) throw new Error(`unknown word class "${wordClass}"`);
    return members;
  }

  private compileAlternatives(atoms: string[]): TermTest {
    const words = new Set(atoms.filter((atom) => THAI_WORD.test(atom)));
    const otherTests = atoms
      .filter((atom) => !words.has(atom))
      .map((atom) =>
        atom.startsWith('@') ? this.compileTest(this.getMembers(atom)) : compileAtom(atom),
      );
    return (term) =>
      words.has(term.token.word) ||
      words.has(getStandardWord(term)) ||
      otherTests.some((otherTest) => otherTest(term));
  }
}
