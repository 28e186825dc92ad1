import { parseSyllable } from '../../engine/readings/ipa';
import type { SyllableView } from './view-model';

export function createSyllableViews(ipa: string): SyllableView[] {
  return ipa.split(/(?=[. ])/).map((text, index) => {
    const separator = index === 0 ? '' : text.charAt(0);
    const syllable = text.slice(separator.length);
    return { separator, ipa: syllable, tone: parseSyllable(syllable).tone };
  });
}
