import { listDetailMeanings } from '../../../core/explanation/machine-meanings';
import type {
  RelatedWordView,
  SenseView,
  WordDetailView,
} from '../../../core/explanation/view-model';
import { TONE_CONTOUR_VIEW_BOX, TONE_CONTOURS } from '../../../core/theme';
import type { Language } from '../../../engine/language';
import { type Child, createButton, createElement } from '../overlay/dom';
import { createIcon, createPathImage } from '../overlay/icons';
import type { LabelKey } from '../services';
import {
  createAttribution,
  createIpa,
  createKatakana,
  createMeaning,
  createSection,
  createThaiText,
  type PanelContext,
} from './parts';

function createSyllable({ ipa, tone, toneName }: WordDetailView['syllables'][number]) {
  return createElement(
    'li',
    `tone-${tone}`,
    createPathImage(TONE_CONTOURS[tone], TONE_CONTOUR_VIEW_BOX, 'contour'),
    createElement('b', {}, ipa),
    createElement('span', 'caption', toneName),
  );
}

function createWordLink(
  { model }: PanelContext,
  { entryId, thai, syllables }: RelatedWordView,
  className: string,
  ...children: Child[]
) {
  return createButton(
    { class: className, 'data-key': `entry-${entryId}` },
    () => model.openWord({ entryId }),
    createThaiText('related-word', thai),
    createIpa(syllables),
    ...children,
  );
}

function createSense(context: PanelContext, sense: SenseView): HTMLElement {
  const { getLabel } = context;
  const lang = getLabel('languageCode');
  const createField = (key: LabelKey, ...values: Child[]) =>
    createElement('p', 'field', createElement('span', { lang }, getLabel(key)), ...values);
  const classifiers = sense.classifiers.map((word) => createWordLink(context, word, 'classifier'));
  return createElement(
    'li',
    'sense',
    sense.isInContext &&
      createElement('p', { class: 'in-context', lang }, getLabel('inThisSentence')),
    createElement(
      'p',
      'sense-heading',
      sense.partOfSpeech && createElement('span', 'tag', sense.partOfSpeech),
      ...createMeaning(sense.meaning, sense.meaning.text),
      sense.register && createElement('span', 'tag register', sense.register),
      createIpa(sense.syllables ?? []),
    ),
    sense.standardForm &&
      createField('standardForm', createThaiText('related-word', sense.standardForm)),
    classifiers.length > 0 && createField('classifier', ...classifiers),
  );
}

function createPart(context: PanelContext, part: RelatedWordView): HTMLElement {
  const meaning = createElement(
    'span',
    'part-meaning',
    ...createMeaning(part.meaning, part.meaning.shortText),
  );
  const link = createWordLink(context, part, 'part', meaning, createIcon('forward'));
  return createElement('li', {}, link);
}

/** One word's tones, senses and parts. `lang` is the explanation language. */
export function createWordContent(context: PanelContext, detail: WordDetailView, lang: Language) {
  const { getLabel } = context;
  const createList = (className: string, items: HTMLElement[]) =>
    createElement('ul', { class: `card ${className}`, lang }, ...items);
  const senses = detail.senses.map((sense) => createSense(context, sense));
  const parts = detail.parts.map((part) => createPart(context, part));
  const hasMachineMeaning = listDetailMeanings(detail).some((item) => item.isMachineTranslated);
  return [
    createElement(
      'div',
      'pronunciation',
      createElement(
        'div',
        { class: 'headword', lang },
        createKatakana(detail.katakana),
        createElement('h2', { lang: 'th' }, detail.thai),
        detail.estimateNote && createElement('span', 'caption', detail.estimateNote),
      ),
      detail.syllables.length > 0 && createList('syllables', detail.syllables.map(createSyllable)),
    ),
    createSection(getLabel('meaning'), createList('rows', senses)),
    parts.length > 0 && createSection(getLabel('madeOf'), createList('rows', parts)),
    hasMachineMeaning && createAttribution(context),
  ];
}
