import { getOrCreate } from '../cache';
import { PARTS_OF_SPEECH } from '../dictionary/entry';
import { type Features, getLastPart, MEMBER, NOT_MEMBER, UNTESTED } from './features';

export type TermTest = (features: Features) => boolean;

export const matchAnyTerm: TermTest = () => true;

const THAI_WORD = /^[ก-๎.]+$/;
const isPartOfSpeech = (name: string) => PARTS_OF_SPEECH.some((pos) => pos === name);
const isExclusion = (atom: string) => atom.startsWith('!');

function compileAtom(atom: string): TermTest {
  const [atomWord = '', sense] = atom.split(':');
  if (sense !== undefined) {
    return ({ word, standardWord, senseKey, pos }) =>
      (senseKey === sense || pos === sense) &&
      (atomWord === '' || word === atomWord || standardWord === atomWord);
  }
  if (atom === 'any') return matchAnyTerm;
  if (isPartOfSpeech(atom)) return ({ pos }) => pos === atom;
  if (['name', 'number', 'unknown'].includes(atom)) return ({ kind }) => kind === atom;
  if (atom === 'year') return ({ isYear }) => isYear;
  const name = atom.replace(/^[%-]|-$/, '');
  if (atom.startsWith('%') && isPartOfSpeech(name)) {
    return ({ senses }) => senses.some(({ pos }) => pos === name);
  }
  if (THAI_WORD.test(name) && atom.endsWith('-')) return ({ parts }) => parts[0] === name;
  if (THAI_WORD.test(name) && atom.startsWith('-')) {
    return (features) => getLastPart(features) === name;
  }
  throw new Error(`unknown pattern atom "${atom}"`);
}

function matchesAny(tests: TermTest[], features: Features): boolean {
  for (const test of tests) {
    if (test(features)) return true;
  }
  return false;
}

/** Compiles "|"-separated atoms, over the word classes of data/word-classes, into tests for one term. */
export class TermTestCompiler {
  readonly classNames: string[];
  private readonly tests = new Map<string, TermTest>();
  private readonly atomSets = new Map<string, Set<string>>();
  private readonly atomTests = new Map<string, TermTest>();

  constructor(private readonly wordClasses: Record<string, string>) {
    this.classNames = Object.keys(wordClasses);
  }

  /** Returns the atoms of the "|"-separated `source`, with word classes expanded and no exclusions. */
  expandAtoms(source: string): string[] {
    return source
      .split('|')
      .filter((atom) => !isExclusion(atom))
      .flatMap((atom) => (atom.startsWith('@') ? this.expandAtoms(this.getMembers(atom)) : atom));
  }

  compileTest(source: string): TermTest {
    return getOrCreate(this.tests, source, () => {
      const words = new Set<string>();
      const inclusions: TermTest[] = [];
      const exclusions: TermTest[] = [];
      for (const atom of source.split('|')) {
        if (THAI_WORD.test(atom)) words.add(atom);
        else if (isExclusion(atom)) exclusions.push(this.compileTest(atom.slice(1)));
        else inclusions.push(this.compileAtomOrClass(atom));
      }
      if (words.size > 0) {
        inclusions.push(
          ({ word, standardWord }) =>
            words.has(word) || (standardWord !== word && words.has(standardWord)),
        );
      }
      if (inclusions.length === 1 && exclusions.length === 0) return inclusions[0]!;
      return (features) => matchesAny(inclusions, features) && !matchesAny(exclusions, features);
    });
  }

  /** A cue word also counts as a part of a compound. */
  compileCue(source: string): TermTest {
    const test = this.compileTest(source);
    return (features) =>
      test(features) || features.parts.some((part) => this.getAtomSet(source).has(part));
  }

  getAtomSet(source: string): Set<string> {
    return getOrCreate(this.atomSets, source, () => new Set(this.expandAtoms(source)));
  }

  private getMembers(wordClass: string): string {
    const members = this.wordClasses[wordClass.slice(1)];
    if (members === undefined) throw new Error(`unknown word class "${wordClass}"`);
    return members;
  }

  private compileAtomOrClass(atom: string): TermTest {
    return getOrCreate(this.atomTests, atom, () =>
      atom.startsWith('@') ? this.compileClass(atom) : compileAtom(atom),
    );
  }

  /** A class may have hundreds of atoms, so it is compiled on first use and its results are kept. */
  private compileClass(wordClass: string): TermTest {
    const members = this.getMembers(wordClass);
    const classIndex = this.classNames.indexOf(wordClass.slice(1));
    let testMembers: TermTest | undefined;
    return (features) => {
      const { classResults } = features;
      if (classResults[classIndex] === UNTESTED) {
        testMembers ??= this.compileTest(members);
        classResults[classIndex] = testMembers(features) ? MEMBER : NOT_MEMBER;
      }
      return classResults[classIndex] === MEMBER;
    };
  }
}
