import { findAncestor } from '../selection/flat-tree';
import { createElement } from './dom';
import type { Box, Size } from './placement';
import { getStyleSheet } from './style-sheet';

/** Outside these, an element is inert, or a tap on it dismisses them. */
const TOP_LAYER_SELECTOR = ':is(:modal, :fullscreen, :popover-open)';

/** A page's handlers would take these for a tap outside its dialog, or for a shortcut key. */
const CONTAINED_EVENT_TYPES = [
  'click',
  'mousedown',
  'mouseup',
  'pointerdown',
  'pointerup',
  'touchstart',
  'touchend',
  'keydown',
];

/**
 * A transparent layer above the page, in a closed shadow root. It covers the visual viewport and
 * cancels its zoom, so that one CSS pixel inside it is one point on the screen.
 */
export class Overlay {
  readonly host: HTMLElement;
  readonly root: ShadowRoot;
  private readonly layer = createElement('div', { class: 'layer', popover: 'manual' });
  private readonly controller = new AbortController();
  /** Aborts when the overlay is removed. */
  readonly signal = this.controller.signal;

  /** `anchor` is the page element that the overlay belongs to. */
  constructor(name: 'button' | 'panel', anchor: Element | null, content: HTMLElement) {
    this.host = createElement('div', { 'data-thai-reader': name });
    this.root = this.host.attachShadow({ mode: 'closed' });
    this.root.adoptedStyleSheets = [getStyleSheet()];
    this.root.append(this.layer);
    this.layer.append(content);
    for (const type of CONTAINED_EVENT_TYPES) {
      this.root.addEventListener(type, (event) => event.stopPropagation());
    }
    const container = findAncestor(anchor, (element) => element.matches(TOP_LAYER_SELECTOR));
    (container?.shadowRoot ?? container ?? document.documentElement).append(this.host);
    this.layer.showPopover();
    this.fitViewport();
  }

  /** Calls `listener` after the page scrolls, zooms or resizes. */
  observeViewport(listener: () => void): void {
    const options = { signal: this.signal, capture: true, passive: true };
    const handleChange = () => {
      this.fitViewport();
      listener();
    };
    visualViewport!.addEventListener('resize', handleChange, options);
    visualViewport!.addEventListener('scroll', handleChange, options);
    window.addEventListener('scroll', handleChange, options);
  }

  getSize(): Size {
    const { width, height, scale } = visualViewport!;
    return { width: width * scale, height: height * scale };
  }

  /** Converts client rectangles, whose origin under zoom differs between browsers, to the layer. */
  convertRects(rects: DOMRect[]): Box[] {
    const origin = this.layer.getBoundingClientRect();
    const { scale } = visualViewport!;
    return rects.map(({ left, right, top, bottom }) => ({
      left: (left - origin.left) * scale,
      right: (right - origin.left) * scale,
      top: (top - origin.top) * scale,
      bottom: (bottom - origin.top) * scale,
    }));
  }

  remove(): void {
    this.controller.abort();
    this.host.remove();
  }

  private fitViewport(): void {
    const { offsetLeft, offsetTop, scale } = visualViewport!;
    const { width, height } = this.getSize();
    Object.assign(this.layer.style, {
      width: `${width}px`,
      height: `${height}px`,
      transform: `translate(${offsetLeft}px, ${offsetTop}px) scale(${1 / scale})`,
    });
  }
}
