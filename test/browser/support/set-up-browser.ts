import { ExtensionBrowser } from './extension-browser';

/** Starts one browser for the test file, and resets it to a fresh install before each test. */
export function setUpBrowser(): ExtensionBrowser {
  const browser = new ExtensionBrowser();
  beforeAll(() => browser.start());
  beforeEach(() => browser.reset());
  afterAll(() => browser.close());
  return browser;
}
