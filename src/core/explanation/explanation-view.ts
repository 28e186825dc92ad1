import { analyzeSelection } from '../../engine/analyze';
import type { GrammarPoint } from '../../engine/rules/find-grammar-points';
import type { Selection } from '../../engine/text/selection';
import type { Token } from '../../engine/token';
import { getWordLabels } from '../i18n/labels';
import type { Settings } from '../records/settings';
import type { Dictionary } from './dictionary-loader';
import type { ExplanationView, GrammarPointView } from './view-model';
import { createWordView } from './word-view';

/** Consecutive tokens without a chip form one inline text. Whitespace alone forms none. */
function createItems(tokens: Token[], dictionary: Dictionary, settings: Settings) {
  const items: ExplanationView['items'] = [];
  let inlineText = '';
  function flushInlineText() {
    if (inlineText.trim()) items.push({ kind: 'text', text: inlineText.trim() });
    inlineText = '';
  }
  tokens.forEach((token, tokenIndex) => {
    if (token.kind === 'text' || (token.kind === 'number' && !token.ipa)) {
      inlineText += token.surface;
      return;
    }
    flushInlineText();
    items.push(createWordView(tokens, tokenIndex, dictionary, settings));
  });
  flushInlineText();
  return items;
}

function createGrammarPointView(
  { ruleId, tokenIndexes, keyTokenIndexes }: GrammarPoint,
  tokens: Token[],
  { glossary }: Dictionary,
): GrammarPointView {
  const matchedWords: GrammarPointView['matchedWords'] = [];
  tokenIndexes.forEach((tokenIndex, index) => {
    const skippedTokens = tokens.slice((tokenIndexes[index - 1] ?? tokenIndex) + 1, tokenIndex);
    if (skippedTokens.length > 0) {
      const isWhitespace = skippedTokens.every(({ surface }) => surface.trim() === '');
      matchedWords.push({ text: isWhitespace ? ' ' : ' … ', isKey: false });
    }
    matchedWords.push({
      text: tokens[tokenIndex]!.surface,
      isKey: keyTokenIndexes.includes(tokenIndex),
    });
  });
  const { title, pattern, explanation } = glossary.getGrammarText(ruleId);
  return { ruleId, title, pattern, explanation, matchedWords };
}

export function createExplanationView(
  selection: Selection,
  dictionary: Dictionary,
  settings: Settings,
): ExplanationView {
  const { tokens, grammarPoints } = analyzeSelection(selection, dictionary.lexicon);
  return {
    selection,
    language: dictionary.language,
    items: createItems(tokens, dictionary, settings),
    grammarPoints: grammarPoints.map((point) => createGrammarPointView(point, tokens, dictionary)),
    machineNote: getWordLabels(dictionary.language).machineNote,
  };
}
