import type { CDPSession, Frame, Page } from 'playwright-core';

import { waitUntil } from './wait-until';

export const BUTTON = '.selection-button';
export const PANEL = '.panel';

/** Returns the selector of the panel's control with this `data-key`. */
export const getControl = (key: string) => `[data-key="${key}"]`;

/** An expression for the matching elements. Extension scripts may open a closed shadow root. */
export const createQuery = (selector: string) =>
  `[...document.querySelectorAll('[data-thai-reader]')].flatMap((host) =>
    [...chrome.dom.openOrClosedShadowRoot(host).querySelectorAll(${JSON.stringify(selector)})])`;

/** Drives one page as a user would, and reads the overlays from the content script's world. */
export class ReaderPage {
  /** The content script's execution context in each frame of the page's process. */
  private readonly contextIds = new Map<string, number>();
  private frameId = '';

  private constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {}

  /** Pass `frame` to reach the content script of a cross-origin frame. */
  static async create(page: Page, frame?: Frame): Promise<ReaderPage> {
    const reader = new ReaderPage(page, await page.context().newCDPSession(frame ?? page));
    reader.session.on('Runtime.executionContextCreated', ({ context }) => {
      if (!context.origin.startsWith('chrome-extension://')) return;
      reader.contextIds.set(context.auxData!.frameId!, context.id);
    });
    reader.session.on('Runtime.executionContextsCleared', () => reader.contextIds.clear());
    reader.frameId = (await reader.session.send('Page.getFrameTree')).frameTree.frame.id;
    await reader.session.send('Runtime.enable');
    return reader;
  }

  /** Returns a driver for the content script of the child frame with this name. */
  async openFrame(name: string): Promise<ReaderPage> {
    const { frameTree } = await this.session.send('Page.getFrameTree');
    const localFrame = frameTree.childFrames?.find(({ frame }) => frame.name === name)?.frame;
    if (!localFrame) return ReaderPage.create(this.page, this.page.frame(name)!);
    return Object.assign(await ReaderPage.create(this.page), { frameId: localFrame.id });
  }

  /** Evaluates `expression` in the content script's world. */
  async evaluate<T>(expression: string): Promise<T> {
    const contextId = await waitUntil('the content script', () =>
      this.contextIds.get(this.frameId),
    );
    const { result, exceptionDetails } = await this.session.send('Runtime.evaluate', {
      expression,
      contextId,
      awaitPromise: true,
      returnByValue: true,
      includeCommandLineAPI: true,
    });
    if (exceptionDetails) throw new Error(exceptionDetails.exception?.description);
    return result.value;
  }

  getTexts(selector: string): Promise<string[]> {
    return this.evaluate(`${createQuery(selector)}.map((element) => element.textContent)`);
  }

  getWords(): Promise<string[]> {
    return this.getTexts('.chip .word');
  }

  async countElements(selector: string): Promise<number> {
    return (await this.getTexts(selector)).length;
  }

  /** Waits for a visible match, and returns its box in CSS pixels from the visual viewport's corner. */
  waitForBox(selector: string, text = '') {
    type Box = Record<'left' | 'top' | 'right' | 'bottom' | 'width' | 'height', number>;
    return waitUntil(`${selector} ${text}`, () =>
      this.evaluate<Box | undefined>(`${createQuery(selector)}
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .filter((element) => element.textContent.includes(${JSON.stringify(text)}))
        .map((element) => element.getBoundingClientRect())
        .map(({ x, y, width, height }) =>
          new DOMRect(x - visualViewport.offsetLeft, y - visualViewport.offsetTop, width, height).toJSON())[0]`),
    );
  }

  async waitForText(text: string): Promise<void> {
    await this.waitForBox(`${PANEL} :is(p, span, button, h2, h3)`, text);
  }

  async waitForRemoval(selector: string): Promise<void> {
    await waitUntil(`no ${selector}`, async () => (await this.countElements(selector)) === 0);
  }

  /** Resolves after the page has rendered its pending changes. */
  async waitForFrame(): Promise<void> {
    await this.evaluate(
      'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    );
  }

  async getCenter(selector: string, text?: string) {
    await this.waitForBox(selector, text);
    await this.waitForFrame();
    const { left, top, width, height } = await this.waitForBox(selector, text);
    return { x: left + width / 2, y: top + height / 2 };
  }

  async tap(selector: string, text?: string): Promise<void> {
    const { x, y } = await this.getCenter(selector, text);
    await this.page.touchscreen.tap(x, y);
  }

  /** Moves one finger vertically from the center of `selector`. */
  async drag(selector: string, distance: number): Promise<void> {
    const { x, y } = await this.getCenter(selector);
    const sendTouch = (type: 'touchStart' | 'touchMove', offset: number) =>
      this.session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y + offset }] });
    await sendTouch('touchStart', 0);
    for (const fraction of [0.25, 0.5, 0.75, 1]) await sendTouch('touchMove', distance * fraction);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await this.waitForFrame();
  }

  /** An emulated long press selects nothing, so this uses the Selection API. */
  async select(selector: string): Promise<void> {
    await this.evaluate(
      `getSelection().selectAllChildren(document.querySelector(${JSON.stringify(selector)}))`,
    );
  }

  /** Taps the button and waits for the chips. With `selector`, it selects that element first. */
  async explain(selector?: string): Promise<void> {
    if (selector) await this.select(selector);
    await this.tap(BUTTON);
    await this.waitForRemoval(BUTTON);
    await this.waitForBox('.chip');
  }

  /** Playwright keeps every page visible, so this calls the content script's listener directly. */
  async returnToPage(): Promise<void> {
    await this.evaluate(
      'getEventListeners(document).visibilitychange[0].listener({ isTrusted: true })',
    );
  }

  /** Taps a control that opens the app, and returns the URL that the page would navigate to. */
  async tapAppLink(key: string): Promise<string> {
    await this.page.evaluate(`window.appUrl = null;
      navigation.onnavigate = (event) => {
        window.appUrl = event.destination.url;
        event.preventDefault();
      }`);
    await this.tap(getControl(key));
    return waitUntil('an app link', () => this.page.evaluate<string>('window.appUrl'));
  }
}
