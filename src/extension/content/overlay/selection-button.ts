import {
  getSelectionRects,
  type PageSelection,
  readPageSelection,
} from '../selection/page-selection';
import type { GetLabel } from '../services';
import { createButton, createElement } from './dom';
import { Overlay } from './overlay';
import { getVisibleBox, computeButtonPlacement } from './placement';

/** On iOS a tap clears the selection before it activates the button, so hiding waits. */
const HIDE_DELAY_MS = 300;

interface SelectionButtonOptions {
  getLabel: GetLabel;
  onShow(): void;
  onActivate(source: PageSelection): void;
}

/** The ไทย button, which follows the selection while it has Thai text. */
export class SelectionButton {
  private shown: { overlay: Overlay; button: HTMLElement; source: PageSelection } | null = null;
  private hideTimer: ReturnType<typeof setTimeout> | undefined;
  private isPressed = false;

  constructor(private readonly options: SelectionButtonOptions) {}

  isShown(): boolean {
    return this.shown !== null;
  }

  observeSelection(): void {
    // Capturing at the window runs ahead of page handlers that stop propagation.
    window.addEventListener('selectionchange', () => this.update(), true);
    // Only one frame has the focus, so only one frame shows a button.
    window.addEventListener('blur', () => this.scheduleHide());
    window.addEventListener('pagehide', () => this.hide());
    this.update();
  }

  private update(): void {
    const source = readPageSelection();
    if (!source) return this.scheduleHide();
    clearTimeout(this.hideTimer);
    if (this.shown?.source.element === source.element && this.shown.overlay.host.isConnected) {
      this.shown.source = source;
    } else {
      this.show(source);
    }
    this.updatePosition();
  }

  private show(source: PageSelection): void {
    const wasShown = this.isShown();
    this.hide();
    const button = this.createButton();
    const overlay = new Overlay('button', source.element, button);
    overlay.observeViewport(() => this.updatePosition());
    this.shown = { overlay, button, source };
    if (!wasShown) this.options.onShow();
  }

  private createButton(): HTMLElement {
    const { getLabel } = this.options;
    const button = createButton(
      { class: 'selection-button', lang: getLabel('languageCode') },
      () => this.activate(),
      createElement('span', { lang: 'th' }, 'ไทย'),
      createElement('span', 'visually-hidden', getLabel('explainButton')),
    );
    button.addEventListener('pointerdown', () => (this.isPressed = true));
    button.addEventListener('pointerleave', () => {
      this.isPressed = false;
      if (!readPageSelection()) this.scheduleHide();
    });
    button.addEventListener('mousedown', (event) => event.preventDefault());
    // Near a selection, iOS can use a tap to dismiss its menu and then send no click.
    button.addEventListener('touchend', (event) => {
      if (!event.isTrusted || !event.cancelable) return;
      event.preventDefault();
      this.activate();
    });
    return button;
  }

  private updatePosition(): void {
    if (!this.shown) return;
    const { overlay, button, source } = this.shown;
    const viewport = overlay.getSize();
    const visibleBox = getVisibleBox(overlay.convertRects(getSelectionRects(source)), viewport);
    // Only the start of a shortened selection has rectangles, and the rest may fill the screen.
    const viewportBox = { left: 0, top: 0, right: viewport.width, bottom: viewport.height };
    const selectionBox = visibleBox ?? (source.selection.isShortened ? viewportBox : null);
    button.hidden = !selectionBox;
    if (!selectionBox) return;
    const buttonSize = { width: button.offsetWidth, height: button.offsetHeight };
    const { left, top } = computeButtonPlacement(selectionBox, buttonSize, viewport);
    Object.assign(button.style, { left: `${left}px`, top: `${top}px` });
  }

  private activate(): void {
    const source = this.shown?.source;
    this.hide();
    if (source) this.options.onActivate(source);
  }

  private scheduleHide(): void {
    if (!this.shown) return;
    clearTimeout(this.hideTimer);
    this.hideTimer = setTimeout(() => this.isPressed || this.hide(), HIDE_DELAY_MS);
  }

  private hide(): void {
    clearTimeout(this.hideTimer);
    this.shown?.overlay.remove();
    this.shown = null;
    this.isPressed = false;
  }
}
