import { Overlay } from '../overlay/overlay';
import { getVisibleBox, computePanelPlacement } from '../overlay/placement';
import type { PanelModel } from '../panel-model';
import { getFocusedElement } from '../selection/flat-tree';
import { highlightRanges } from '../selection/highlight';
import { getSelectionRects, type PageSelection } from '../selection/page-selection';
import type { GetLabel } from '../services';
import { addDismissalListeners } from './dismissal';
import { createPanelView } from './panel-view';
import { addSheetGestures, preventPageScroll } from './sheet-gestures';

/** One open explanation: its position, its focus and its lifetime. */
export class Panel {
  private readonly view: ReturnType<typeof createPanelView>;
  private readonly overlay: Overlay;
  private readonly previousFocus = getFocusedElement();
  /** For each open word, the `data-key` of the control that opened it. */
  private readonly openerKeys: (string | undefined)[] = [];
  private viewportSize = { width: 0, height: 0 };

  /** `source` is null for a selection in another frame. */
  constructor(
    readonly model: PanelModel,
    private readonly source: PageSelection | null,
    getLabel: GetLabel,
    private readonly onClosed: () => void,
  ) {
    const close = () => this.close();
    this.view = createPanelView({ model, getLabel }, close);
    const { element, header } = this.view;
    this.overlay = new Overlay('panel', source?.element ?? this.previousFocus, element);
    const { signal } = this.overlay;
    addSheetGestures(element, header, getLabel('resizePanel'), close, signal);
    preventPageScroll(element);
    addDismissalListeners(this.overlay, close);
    this.overlay.observeViewport(() => this.updatePlacement());

    this.updatePlacement();
    // Before `focus`, which forces the one style update that both need.
    highlightRanges(source?.ranges ?? [], signal);
    element.focus({ preventScroll: true });

    model.setListener(() => this.render());
    void model.detectVoice();
  }

  close(): void {
    const hadFocus = this.overlay.root.activeElement !== null;
    this.model.close();
    this.overlay.remove();
    if (hadFocus && this.previousFocus instanceof HTMLElement) {
      this.previousFocus.focus({ preventScroll: true });
    }
    this.onClosed();
  }

  private render(): void {
    const { element, wordPage } = this.view;
    const state = this.model.getState();
    const focusedElement = this.overlay.root.activeElement as HTMLElement | null;
    let focusKey = focusedElement?.dataset.key;
    const depthChange = state.details.length - this.openerKeys.length;
    if (depthChange > 0) {
      this.openerKeys.push(focusKey);
      focusKey = 'back';
    } else if (depthChange < 0) {
      focusKey = this.openerKeys.splice(state.details.length)[0];
    }

    this.view.render(state);

    if (depthChange !== 0) wordPage.scrollTop = 0;
    if (focusedElement && (depthChange !== 0 || !focusedElement.isConnected)) {
      const control = element.querySelector<HTMLElement>(`[data-key="${focusKey}"]`);
      (control ?? element).focus({ preventScroll: true });
    }
  }

  /** The panel keeps its position while the page scrolls, and moves when the viewport resizes. */
  private updatePlacement(): void {
    const size = this.overlay.getSize();
    const { width, height } = this.viewportSize;
    if (Math.abs(size.width - width) < 1 && Math.abs(size.height - height) < 1) return;
    this.viewportSize = size;
    const lines = this.source ? this.overlay.convertRects(getSelectionRects(this.source)) : [];
    const placement = computePanelPlacement(getVisibleBox(lines, size), size);
    const { style, dataset } = this.view.element;
    dataset.kind = placement.kind;
    style.cssText = `--max-height:${placement.maxHeight}px`;
    if (placement.kind === 'popover') {
      style.left = `${placement.left}px`;
      style.width = `${placement.width}px`;
      style[placement.edge] = `${placement.offset}px`;
    }
    this.render();
  }
}
