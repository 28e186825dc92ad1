import { parseSyllable } from '../../engine/readings/ipa';
import type { SyllableView } from './view-model';

export function createSyllableViews(ipa: string): SyllableView[] {
  // Splitting on a captured separator alternates syllables and separators.
  const pieces = ipa.split(/([. ])/);
  return pieces.flatMap((piece, index) =>
    index % 2 === 0
      ? { separator: pieces[index - 1] ?? '', ipa: piece, tone: parseSyllable(piece).tone }
      : [],
  );
}
