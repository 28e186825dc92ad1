import type {
  ExplanationView,
  GrammarPointView,
  WordView,
} from '../../../core/explanation/view-model';
import { type Child, createButton, createElement } from '../overlay/dom';
import {
  createIpa,
  createKatakana,
  createMeaning,
  createSection,
  createThaiText,
  type PanelContext,
} from './parts';

const PLACEHOLDER_CHIP_COUNT = 3;

function createChip({ model }: PanelContext, word: WordView): HTMLElement {
  const { tokenIndex, meaning } = word;
  return createButton(
    { class: word.isEstimated ? 'chip estimated' : 'chip', 'data-key': `word-${tokenIndex}` },
    () => model.openWord({ selection: model.selection, tokenIndex }),
    createThaiText('word', word.surface),
    createKatakana(word.katakana),
    createIpa(word.syllables),
    ...createMeaning(meaning, meaning.shortText),
    createElement('span', 'caption', word.caption),
  );
}

function createGrammarPoint({ pattern, title, matchedWords, explanation }: GrammarPointView) {
  const words = matchedWords.map(({ text, isKey }) =>
    isKey ? createElement('b', {}, text) : text,
  );
  return createElement(
    'li',
    'card grammar-point',
    createElement(
      'h4',
      {},
      createElement('span', 'tag', pattern),
      createElement('span', {}, title),
    ),
    createThaiText('matched-words', ...words),
    createElement('p', 'explanation', explanation),
  );
}

export function createLoadingContent({ getLabel }: PanelContext): Child[] {
  const chips = Array.from({ length: PLACEHOLDER_CHIP_COUNT }, () =>
    createElement('span', 'skeleton'),
  );
  const attributes = { class: 'chips', role: 'img', 'aria-label': getLabel('loading') };
  return [createSection(getLabel('words'), createElement('div', attributes, ...chips))];
}

/** The word chips and the grammar points. */
export function createSentenceContent(context: PanelContext, view: ExplanationView): Child[] {
  const { getLabel } = context;
  const { items, grammarPoints, language: lang } = view;
  const chips = items.map((item) =>
    item.kind === 'word'
      ? createChip(context, item)
      : createElement('span', 'inline-text', item.text),
  );
  const points = grammarPoints.map(createGrammarPoint);
  return [
    createSection(getLabel('words'), createElement('div', { class: 'chips', lang }, ...chips)),
    points.length > 0 &&
      createSection(getLabel('grammar'), createElement('ul', { lang }, ...points)),
  ];
}
