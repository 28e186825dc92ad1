import type { Entry, PartOfSpeech } from '../dictionary/entry';
import type { HeadwordMatch } from '../dictionary/headword-index';
import type { Lexicon } from '../dictionary/lexicon';
import { isClusterBoundary } from '../text/clusters';
import type { Span } from './span';

/** The key of a dictionary sense that is a personal name. */
export const NAME_SENSE_KEY = 'name';

const MAX_GIVEN_NAME_LENGTH = 14;
const MAX_SURNAME_LENGTH = 22;
/** The most letters of a name that can form another headword with its title, as ก in นายก. */
const MAX_ABSORBED_LETTER_COUNT = 2;
const MAX_RARE_FREQUENCY = 8;
const FUNCTION_WORD_FREQUENCY = 13;

/**
 * Names are built from short nouns, adjectives and verbs of good omen. From these frequencies on,
 * a word belongs to the sentence instead.
 */
function getSentenceWordFrequency(pos: PartOfSpeech, isPolysyllabic: boolean): number {
  if (pos === 'adjective' || pos === 'numeral') return 13;
  if (pos === 'noun' || pos === 'classifier') return isPolysyllabic ? 9 : 14;
  if (pos === 'verb') return isPolysyllabic ? 8 : 12;
  return 10;
}

/** Returns -1 when `entry` has no sense that is a personal name. */
export const findNameSenseIndex = (entry: Entry | null) =>
  entry?.senses.findIndex(({ key }) => key === NAME_SENSE_KEY) ?? -1;

const isListedName = (entry: Entry | null) => findNameSenseIndex(entry) !== -1;
const isRareWord = ({ entry }: Span) =>
  isListedName(entry) || (entry?.frequency ?? 0) <= MAX_RARE_FREQUENCY;
const isNoun = ({ senses }: Entry) => senses[0].pos === 'noun';
const isThaiWord = (span: Span | undefined) => span?.kind === 'word' || span?.kind === 'unknown';
const getLength = (spans: Span[]) => (spans.at(-1)?.end ?? 0) - (spans[0]?.start ?? 0);

class NameMerger {
  private readonly mergedSpans: Span[] = [];
  /** The index of the first of `spans` that `mergedSpans` does not cover. */
  private nextIndex = 0;

  constructor(
    private readonly spans: Span[],
    private readonly text: string,
    private readonly lexicon: Lexicon,
  ) {}

  mergeSpans(): Span[] {
    const titles = this.lexicon.rules.getWords('@title|@kinship-title');
    while (this.nextIndex < this.spans.length) {
      const span = this.separateTitle(this.nextIndex) ?? this.spans[this.nextIndex++]!;
      this.mergedSpans.push(span);
      if (titles.has(span.entry?.thai ?? '')) this.mergeNameAfter(span);
    }
    return this.mergedSpans;
  }

  private mergeNameAfter(title: Span): void {
    const next = this.spans[this.nextIndex];
    const isNickname = next && (next.kind === 'unknown' || isListedName(next.entry));
    if (isNickname && this.isInClass(title, '@kinship-title')) {
      this.appendName(this.nextIndex, 1);
      return;
    }
    if (!this.isInClass(title, '@title')) return;

    const nameIndex = this.skipSpace(this.nextIndex);
    const givenName = this.findGivenName(nameIndex);
    if (givenName.length === 0) return;
    const nameEndIndex = nameIndex + givenName.length;
    const surnameIndex = this.skipSpace(nameEndIndex);
    const surname = surnameIndex > nameEndIndex ? this.findSurname(surnameIndex) : [];
    // นาง is also "she", so that common words after it need a surname to count as a name.
    const isSentence =
      this.isInClass(title, '@pronoun-title') &&
      !givenName.some(isRareWord) &&
      surname.length === 0;
    if (isSentence) return;
    this.appendName(nameIndex, givenName.length);
    if (surname.length > 0) this.appendName(surnameIndex, surname.length);
  }

  private isInClass(span: Span | undefined, wordClass: string): boolean {
    return this.lexicon.rules.getWords(wordClass).has(span?.entry?.thai ?? '');
  }

  /** Returns the longest title that starts at index `start` of the text. */
  private findTitleAt(start: number): HeadwordMatch | undefined {
    const titles = this.lexicon.rules.getWords('@title');
    return this.lexicon
      .findHeadwordsAt(this.text, start)
      .findLast(({ entryId }) => titles.has(this.lexicon.getEntry(entryId).thai));
  }

  private startsWithAbbreviatedTitle(span: Span | undefined): boolean {
    const title = span && this.findTitleAt(span.start);
    return title !== undefined && this.text[title.end - 1] === '.';
  }

  private isSentenceWord(span: Span): boolean {
    const { entry } = span;
    if (!entry || isListedName(entry) || this.isInClass(span, '@name-element')) return false;
    if (this.isInClass(span, '@title|@after-name')) return true;
    const isPolysyllabic = entry.senses[0].ipa.includes('.');
    return entry.frequency >= getSentenceWordFrequency(entry.senses[0].pos, isPolysyllabic);
  }

  private skipSpace(index: number): number {
    return /[ \u00A0]/.test(this.text.charAt(this.spans[index]?.start ?? -1)) ? index + 1 : index;
  }

  /** Returns the adjacent words from `index` on, up to the first that exceeds `maxLength`. */
  private getRun(index: number, maxLength: number): Span[] {
    // Titles are often stacked, as in ศ.นพ., and only the last one precedes the name.
    if (this.startsWithAbbreviatedTitle(this.spans[index])) return [];
    const run: Span[] = [];
    while (getLength(run) <= maxLength) {
      const span = this.spans[index + run.length];
      // A stray letter inside a name is text, as in โชติ|ก|เสถียร.
      const isLetter = run.length > 0 && /[ก-ฮ]/.test(this.text.charAt(span?.start ?? -1));
      if (!span || !(isThaiWord(span) || isLetter)) break;
      run.push(span);
    }
    return run;
  }

  /**
   * In a run of a name's length, a sentence word that satisfies `isTolerated` does not end the name.
   * It starts one only before an unknown word or a final name element, as บำรุง in บำรุงวงศ์.
   */
  private findName(
    index: number,
    maxLength: number,
    isTolerated: (entry: Entry) => boolean,
  ): Span[] {
    const run = this.getRun(index, maxLength);
    const isShortRun = getLength(run) <= maxLength;
    const lastUnknownIndex = run.findLastIndex(({ entry }) => !entry);
    const endsLikeName = lastUnknownIndex > 0 || this.isInClass(run.at(-1), '@name-element');
    const endIndex = run.findIndex((span, spanIndex) => {
      if (!span.entry || !this.isSentenceWord(span)) return false;
      if (!isShortRun) return true;
      if (spanIndex === 0) return !(endsLikeName && isTolerated(span.entry));
      return spanIndex > lastUnknownIndex && !isTolerated(span.entry);
    });
    const name = endIndex === -1 ? run : run.slice(0, endIndex);
    return getLength(name) <= maxLength ? name : [];
  }

  private findGivenName(index: number): Span[] {
    // The segmenter prefers common words, as in มา|นะ, to the rare headword that they spell.
    const run = this.getRun(index, MAX_GIVEN_NAME_LENGTH);
    const entry = this.lexicon.findEntry(this.text.slice(run[0]?.start ?? 0, run.at(-1)?.end ?? 0));
    const isRareHeadword = run.length > 1 && entry && entry.frequency <= MAX_RARE_FREQUENCY;
    return isRareHeadword ? run : this.findName(index, MAX_GIVEN_NAME_LENGTH, isNoun);
  }

  /** After a given name and a space, a short run is far more often a surname than a clause. */
  private findSurname(index: number): Span[] {
    const afterNameWords = this.lexicon.rules.getWords('@after-name');
    const isTolerated = (entry: Entry) =>
      isNoun(entry) ||
      (entry.frequency < FUNCTION_WORD_FREQUENCY && !afterNameWords.has(entry.thai));
    return this.findName(index, MAX_SURNAME_LENGTH, isTolerated);
  }

  /** Appends any space before `index`, and then `spanCount` spans from `index` on as one name. */
  private appendName(index: number, spanCount: number): void {
    const { start } = this.spans[index]!;
    const { end } = this.spans[index + spanCount - 1]!;
    const entry = this.lexicon.findEntry(this.text.slice(start, end));
    const spaces = this.spans.slice(this.nextIndex, index);
    this.mergedSpans.push(...spaces, { kind: 'name', start, end, entry });
    this.nextIndex = index + spanCount;
  }

  /**
   * The segmenter can put a name's first letters into its title: นายก|ฤษฎา for นาย|กฤษฎา.
   * Returns such a title, or null, and leaves the remaining letters at `index`.
   */
  private separateTitle(index: number): Span | null {
    const span = this.spans[index]!;
    const next = this.spans[index + 1];
    if (span.kind !== 'unknown' && next?.kind !== 'unknown') return null;
    const match = this.findTitleAt(span.start);
    if (!match || !isClusterBoundary(this.text, match.end) || match.end >= span.end) return null;
    if (span.entry && span.end - match.end > MAX_ABSORBED_LETTER_COUNT) return null;
    if (this.text[match.end] === 'ฯ') return null;
    const nextTitle = this.findTitleAt(match.end);
    this.spans[index] =
      nextTitle?.end === span.end
        ? this.createWordSpan(match.end, nextTitle)
        : { kind: 'unknown', start: match.end, end: span.end, entry: null };
    return this.createWordSpan(span.start, match);
  }

  private createWordSpan(start: number, { entryId, end }: HeadwordMatch): Span {
    return { kind: 'word', start, end, entry: this.lexicon.getEntry(entryId) };
  }
}

/** Returns `spans` with the words of each personal name that follows a title merged. */
export function mergeNames(spans: Span[], text: string, lexicon: Lexicon): Span[] {
  return new NameMerger([...spans], text, lexicon).mergeSpans();
}
