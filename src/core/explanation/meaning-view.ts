import type { Language } from '../../engine/language';
import type { MeaningView } from './view-model';

/** Returns the text before the first ";" outside parentheses. */
function getFirstSynonym(gloss: string): string {
  return /^(?:[^;(（]|[(（][^)）]*[)）]?)+/.exec(gloss)?.[0].trim() ?? gloss;
}

export function createMeaningView(
  text: string,
  language: Language,
  overrides?: Partial<MeaningView>,
): MeaningView {
  return {
    text,
    shortText: getFirstSynonym(text),
    language,
    note: null,
    isMachineTranslated: false,
    machineRequest: null,
    ...overrides,
  };
}
