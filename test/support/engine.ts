import { builtDictionaryFiles } from '../../scripts/built-dictionary';
import { createDictionaryLoader } from '../../src/core/explanation/dictionary-loader';
import { analyzeSelection } from '../../src/engine/analyze';

export const loadDictionary = createDictionaryLoader(builtDictionaryFiles);

/** Runs the engine on the built dictionary. */
export async function analyzeText(text: string) {
  const { lexicon } = await loadDictionary('en');
  return analyzeSelection({ text, isShortened: false }, lexicon);
}

/** Returns the normalized words of `text`, without whitespace, joined by "·". */
export async function segmentText(text: string) {
  const { tokens } = await analyzeText(text);
  return tokens
    .map(({ word }) => word.trim())
    .filter(Boolean)
    .join('·');
}

export async function findToken(text: string, word: string) {
  return (await analyzeText(text)).tokens.find((token) => token.word === word);
}

export async function listRuleIds(text: string) {
  return (await analyzeText(text)).grammarPoints.map(({ ruleId }) => ruleId);
}
