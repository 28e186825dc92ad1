import type { SaveState } from '../../../core/explanation/session';
import { type Child, createButton, createElement } from '../overlay/dom';
import { createIcon, type IconName } from '../overlay/icons';
import type { PanelState } from '../panel-model';
import type { LabelKey } from '../services';
import type { PanelContext } from './parts';

const SAVE_LABELS: Record<SaveState['status'], LabelKey> = {
  idle: 'savePhrase',
  failed: 'savePhrase',
  limitReached: 'savePhrase',
  saving: 'saving',
  saved: 'saved',
  alreadySaved: 'alreadySaved',
};

export function createHeaderContent(
  { model, getLabel }: PanelContext,
  { details, canSpeak }: PanelState,
  onClose: () => void,
): Child[] {
  const createIconButton = (key: LabelKey, icon: IconName, onActivate: () => void) =>
    createButton(
      { class: 'icon-button', 'aria-label': getLabel(key), 'data-key': key },
      onActivate,
      createIcon(icon),
    );
  const title =
    details.length === 0
      ? createElement(
          'h2',
          'title',
          createElement(
            'span',
            'translation-title',
            createIcon('translate'),
            getLabel('referenceTranslation'),
          ),
          createElement('span', 'panel-title', getLabel('title')),
        )
      : createButton(
          { class: 'title back', 'data-key': 'back' },
          () => model.session.closeWord(),
          createIcon('back'),
          getLabel(details.length === 1 ? 'sentence' : 'back'),
        );
  return [
    title,
    canSpeak && createIconButton('speak', 'speaker', () => model.speak()),
    createIconButton('close', 'close', onClose),
  ];
}

export function createFooterContent({ model, getLabel }: PanelContext, state: PanelState): Child[] {
  const { status } = state.save;
  const isSaved = status === 'saved' || status === 'alreadySaved';
  const hasView = state.view !== null;
  const canSave = hasView && !isSaved && status !== 'saving';
  return [
    createButton(
      {
        class: isSaved ? 'command saved' : 'command primary',
        'data-key': 'savePhrase',
        'aria-disabled': String(!canSave),
      },
      () => canSave && model.session.savePhrase(),
      createIcon(isSaved ? 'check' : 'bookmark'),
      getLabel(SAVE_LABELS[status]),
    ),
    createButton(
      { class: 'command', 'data-key': 'askAi', 'aria-disabled': String(!hasView) },
      () => model.askAi(),
      createIcon('share'),
      getLabel('askAi'),
    ),
  ];
}
