import { PARTS_OF_SPEECH } from '../dictionary/entry';
import { getSense } from '../token';
import { getOrCreate } from './get-or-create';
import { memoizeByTerm } from './memoize-by-term';
import { getLastPart, getStandardWord, getTermPartOfSpeech, isYear, type Term } from './terms';

export type TermTest = (term: Term) => boolean;

export const matchAnyTerm: TermTest = () => true;

const THAI_WORD = /^[ก-๎.]+$/;
const isPartOfSpeech = (name: string) => PARTS_OF_SPEECH.some((pos) => pos === name);
const isExclusion = (atom: string) => atom.startsWith('!');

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

function compileWords(words: Set<string>): TermTest {
  return (term) => {
    const standardWord = getStandardWord(term);
    return (
      words.has(standardWord) || (standardWord !== term.token.word && words.has(term.token.word))
    );
  };
}

/** Compiles "|"-separated atoms, over the word classes of data/word-classes, into tests for one term. */
export class TermTestCompiler {
  private readonly tests = new Map<string, TermTest>();
  private readonly classTests = new Map<string, TermTest>();
  private readonly cueTests = new Map<string, TermTest>();

  constructor(private readonly wordClasses: Record<string, string>) {}

  /** Returns the atoms of the "|"-separated `source`, with word classes expanded and no exclusions. */
  expandAtoms(source: string): string[] {
    return source
      .split('|')
      .filter((atom) => !isExclusion(atom))
      .flatMap((atom) => (atom.startsWith('@') ? this.expandAtoms(this.getMembers(atom)) : atom));
  }

  compileTest(source: string): TermTest {
    return getOrCreate(this.tests, source, () => {
      const atoms = source.split('|');
      const isIncluded = this.compileAlternatives(atoms.filter((atom) => !isExclusion(atom)));
      const exclusions = atoms.filter(isExclusion).map((atom) => atom.slice(1));
      if (exclusions.length === 0) return isIncluded;
      const isExcluded = this.compileAlternatives(exclusions);
      return (term) => isIncluded(term) && !isExcluded(term);
    });
  }

  /** A cue word also counts as a part of a compound. */
  compileCue(source: string): TermTest {
    return getOrCreate(this.cueTests, source, () => {
      const test = this.compileTest(source);
      const atoms = new Set(this.expandAtoms(source));
      return (term) =>
        test(term) || (term.token.entry?.parts.some((part) => atoms.has(part)) ?? false);
    });
  }

  private getMembers(wordClass: string): string {
    const members = this.wordClasses[wordClass.slice(1)];
    if (members === undefined) throw new Error(`unknown word class "${wordClass}"`);
    return members;
  }

  /** Many rules share a class, and it may have hundreds of atoms, so its results are cached. */
  private compileClass(wordClass: string): TermTest {
    return getOrCreate(this.classTests, wordClass, () =>
      memoizeByTerm(this.compileTest(this.getMembers(wordClass))),
    );
  }

  private compileAlternatives(atoms: string[]): TermTest {
    const words = new Set(atoms.filter((atom) => THAI_WORD.test(atom)));
    const tests = atoms
      .filter((atom) => !words.has(atom))
      .map((atom) => (atom.startsWith('@') ? this.compileClass(atom) : compileAtom(atom)));
    if (words.size > 0) tests.unshift(compileWords(words));
    return tests.length === 1 ? tests[0]! : (term) => tests.some((test) => test(term));
  }
}
