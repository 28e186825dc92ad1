import { matchAnyTerm, type TermTest, type TermTestCompiler } from './term-tests';

// docs/rules.md defines the pattern language.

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

const isAnchor = (source: string) => source === '_' || source.startsWith('[');
const stripBrackets = (source: string) => source.replace(/^\[(.*)\]$/, '$1');

export function getAnchorAtoms(source: string, compiler: TermTestCompiler): string[] {
  return compiler.expandAtoms(stripBrackets(source.split(' ').find(isAnchor) ?? ''));
}

export function compilePattern(source: string, compiler: TermTestCompiler): Pattern {
  const isCue = (item: string) => item.startsWith('~');
  const items = source.split(' ').filter((item) => !isCue(item));
  const anchorIndex = items.findIndex(isAnchor);
  if (anchorIndex === -1) throw new Error(`pattern "${source}" has no anchor: "_" or "[…]"`);
  const anchor = items[anchorIndex]!;
  const compileElements = (sources: string[]) =>
    sources.map((item) => compileElement(item, compiler));
  return {
    anchor: anchor === '_' ? matchAnyTerm : compiler.compileTest(stripBrackets(anchor)),
    before: compileElements(items.slice(0, anchorIndex).reverse()),
    after: compileElements(items.slice(anchorIndex + 1)),
    cues: source
      .split(' ')
      .filter(isCue)
      .map((cue) => compiler.compileCue(cue.slice(1))),
  };
}

function compileElement(source: string, compiler: TermTestCompiler): Element {
  if (source === '^' || source === '$') return { type: 'clauseEdge' };
  if (source === '..' || source === '...')
    return { type: 'gap', isAcrossClauses: source === '...' };
  if (source.startsWith('!')) return { type: 'not', test: compiler.compileTest(source.slice(1)) };
  if (source.endsWith('*'))
    return { type: 'repetition', test: compiler.compileTest(source.slice(0, -1)) };
  const required = source.replace(/\?$/, '');
  return {
    type: 'term',
    test: compiler.compileTest(stripBrackets(required)),
    isOptional: required !== source,
    isKey: required.startsWith('['),
  };
}
