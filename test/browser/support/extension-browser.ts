import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { BrowserContext, CDPSession, Page } from 'playwright-core';

import { EXTENSION_DIRECTORY } from '../../../scripts/extension/bundle';
import { launchChromium } from './chromium';
import { bundleNativeHost, FakeHandler } from './fake-handler';
import { type PageOptions, startPageServer } from './page-server';
import { ReaderPage } from './reader-page';
import { waitUntil } from './wait-until';

/** Chromium names an unpacked extension after the SHA-256 of its path, in the digits a to p. */
function getExtensionOrigin(directory: string): string {
  const digits = [...createHash('sha256').update(directory).digest('hex').slice(0, 32)];
  const id = digits.map((digit) => 'abcdefghijklmnop'[parseInt(digit, 16)]).join('');
  return `chrome-extension://${id}`;
}

/** Chromium with the packaged extension, a fake native host and a page server. */
export class ExtensionBrowser {
  context!: BrowserContext;
  server!: Awaited<ReturnType<typeof startPageServer>>;
  handler!: FakeHandler;
  private readonly directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'reader-')));
  private readonly profileDirectory = path.join(this.directory, 'profile');
  private readonly extensionDirectory = path.join(this.directory, 'extension');
  private readonly hostScriptPath = path.join(this.directory, 'native-host.js');
  readonly origin = getExtensionOrigin(this.extensionDirectory);
  /** A page of the extension's origin, from which its storage and its worker are reachable. */
  private controlPage!: Page;
  private controlSession!: CDPSession;
  private workerStatus = '';

  async start(): Promise<void> {
    // A copy, so that a build during the run does not remove the files in use.
    fs.cpSync(EXTENSION_DIRECTORY, this.extensionDirectory, { recursive: true });
    bundleNativeHost(this.hostScriptPath);
    this.context = await launchChromium(this.profileDirectory, this.extensionDirectory);
    this.server = await startPageServer();
    await waitUntil('the extension to load', () => this.context.serviceWorkers().length);
    this.controlPage = this.context.pages()[0]!;
    await this.controlPage.goto(`${this.origin}/manifest.json`);
    this.controlSession = await this.context.newCDPSession(this.controlPage);
    this.controlSession.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
      const version = versions.find(({ scriptURL }) => scriptURL.startsWith(this.origin));
      if (version?.status === 'activated') this.workerStatus = version.runningStatus;
    });
    await this.controlSession.send('ServiceWorker.enable');
    await waitUntil('the background to activate', () => this.workerStatus);
  }

  /** Returns to the state of a fresh install. */
  async reset(): Promise<void> {
    const testPages = this.context.pages().filter((page) => page !== this.controlPage);
    await Promise.all(testPages.map((page) => page.close()));
    await this.stopBackground();
    await this.controlPage.evaluate('chrome.storage.local.clear()');
    this.handler = new FakeHandler(this.profileDirectory, this.hostScriptPath, this.origin);
  }

  async stopBackground(): Promise<void> {
    await waitUntil('the background to stop', async () => {
      await this.controlSession.send('ServiceWorker.stopAllWorkers');
      return this.workerStatus === 'stopped';
    });
  }

  readExtensionStorage(): Promise<unknown> {
    return this.controlPage.evaluate('chrome.storage.local.get(null)');
  }

  async openPage(body: string, options?: PageOptions): Promise<ReaderPage> {
    const reader = await ReaderPage.create(await this.context.newPage());
    await reader.page.goto(this.server.addPage(body, options));
    return reader;
  }

  /** Opens a page whose element `#text` holds `text`. */
  openText(text: string): Promise<ReaderPage> {
    return this.openPage(`<p style="margin-top: 100px"><span id="text">${text}</span></p>`);
  }

  /** Opens a page with `text`, selects it, taps the button and waits for the chips. */
  async explainText(text: string): Promise<ReaderPage> {
    const reader = await this.openText(text);
    await reader.explain('#text');
    return reader;
  }

  async close(): Promise<void> {
    this.server?.close();
    await this.context?.close();
    fs.rmSync(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }
}
