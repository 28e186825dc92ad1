import { createElement, createRegion } from '../overlay/dom';
import type { PanelState } from '../panel-model';
import { createNotices } from './notices';
import type { PanelContext } from './parts';
import { createLoadingContent, createSentenceContent } from './sentence-page';
import { createFooterContent, createHeaderContent } from './toolbars';
import {
  addExpandButton,
  createTranslationCard,
  createTranslationContent,
} from './translation-card';
import { createWordContent } from './word-page';

/** Less of the translation card than this is only its padding. */
const MIN_VISIBLE_RATIO = 0.05;

/** Builds the panel's elements. `render` rebuilds only the regions whose state changed. */
export function createPanelView(context: PanelContext, onClose: () => void) {
  const { model, getLabel } = context;
  const header = createElement('div', 'header');
  const translationCard = createTranslationCard(context);
  const sentence = createElement('div', {});
  const sentencePage = createElement(
    'div',
    'page',
    model.selection.isShortened && createElement('p', 'note', getLabel('selectionShortened')),
    translationCard,
    sentence,
  );
  const wordPage = createElement('div', { class: 'page word-page', tabindex: '0' });
  const notices = createElement('div', { class: 'notices', role: 'status' });
  const footer = createElement('div', 'footer');
  const element = createElement(
    'div',
    {
      class: 'panel',
      role: 'dialog',
      tabindex: '-1',
      lang: getLabel('languageCode'),
      'aria-label': getLabel('title'),
    },
    header,
    createElement('div', 'pages', sentencePage, wordPage),
    notices,
    footer,
  );

  // "Reference translation" would mislabel the dictionary data once the card is out of view.
  new IntersectionObserver(
    (entries) =>
      header.classList.toggle(
        'translation-hidden',
        entries.at(-1)!.intersectionRatio < MIN_VISIBLE_RATIO,
      ),
    { root: sentencePage, threshold: MIN_VISIBLE_RATIO },
  ).observe(translationCard);

  const renderHeader = createRegion(header);
  const renderTranslation = createRegion(translationCard);
  const renderSentence = createRegion(sentence);
  const renderWord = createRegion(wordPage);
  const renderNotices = createRegion(notices);
  const renderFooter = createRegion(footer);

  function render(state: PanelState): void {
    const { view, details, translation, save, hasLoadFailed } = state;
    const detail = details.at(-1);
    // The sentence keeps its layout under a word, so its scroll position survives.
    sentencePage.inert = Boolean(detail);
    sentencePage.hidden = !view && hasLoadFailed;
    wordPage.hidden = !detail;

    renderHeader([details.length, state.canSpeak], () =>
      createHeaderContent(context, state, onClose),
    );
    renderTranslation([translation, state.modelDownload], () =>
      createTranslationContent(context, state),
    );
    renderSentence([view], () =>
      view ? createSentenceContent(context, view) : createLoadingContent(context),
    );
    renderWord([detail], () =>
      detail && view ? createWordContent(context, detail, view.language) : [],
    );
    renderNotices([save, hasLoadFailed, state.hasHistoryFailed, state.linkFailure], () =>
      createNotices(context, state),
    );
    renderFooter([save, view === null], () => createFooterContent(context, state));
    if (translation.status === 'ok') addExpandButton(context, translationCard);
  }

  return { element, header, wordPage, render };
}
