import { BUTTON, createQuery, getControl, PANEL } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';
import { waitUntil } from './support/wait-until';

const browser = setUpBrowser();

test('the page cannot read the panel', async () => {
  browser.handler.installModel('ja');
  const reader = await browser.explainText('แมว');
  await reader.waitForText('[ja]');
  const visibleData = await reader.page.evaluate(() => {
    const host = document.querySelector('[data-thai-reader]');
    document.execCommand('selectAll');
    const allText = getSelection().toString();
    window.find('[ja]');
    const foundText = getSelection().toString();
    return [
      host.shadowRoot,
      host.innerText,
      host.getHTML(),
      allText.trim(),
      foundText.includes('['),
    ];
  });
  expect(visibleData).toEqual([null, '', '', 'แมว', false]);
});

test('markup in page text and translations stays text', async () => {
  browser.handler.installModel('ja');
  const reader = await browser.explainText('ข่าว&lt;img src=x&gt;ด่วน');
  await reader.waitForText('[ja] ข่าว<img src=x>ด่วน');
  expect(await reader.getTexts('.inline-text')).toEqual(['<img src=x>']);
  expect(await reader.countElements('img')).toBe(0);
});

describe('synthetic events', () => {
  const dispatchEvents = (reader, selector) =>
    reader.evaluate(`${createQuery(selector)}.forEach((element) => {
      element.dispatchEvent(new TouchEvent('touchend', { cancelable: true }));
      element.click();
    })`);

  test('do not activate the button', async () => {
    const reader = await browser.openText('แมว');
    await reader.select('#text');
    await reader.waitForBox(BUTTON);
    await dispatchEvents(reader, BUTTON);
    expect(await reader.countElements(PANEL)).toBe(0);
  });

  test('do not save a phrase', async () => {
    const reader = await browser.explainText('แมว');
    await dispatchEvents(reader, getControl('savePhrase'));
    expect(await reader.getTexts(getControl('savePhrase'))).toEqual(['Save phrase']);
  });
});

test('no selected text leaves the page before the tap', async () => {
  const reader = await browser.openText('แมว');
  await reader.evaluate(`
    globalThis.requests = [];
    chrome.runtime.sendMessage = async (request) => requests.push(request) && { isOk: true };`);
  await reader.select('#text');
  await reader.waitForBox(BUTTON);
  const requests = await reader.evaluate('requests');
  expect(requests.filter(({ type }) => type !== 'writeHeartbeat')).toEqual([
    { type: 'preloadDictionary', payload: null },
  ]);
});

describe('after a whole visit', () => {
  async function browse() {
    browser.handler.installModel('ja');
    const reader = await browser.openPage(
      '<p id="unsaved">ความลับของเกล็อฟซ์</p><p id="saved">ฉันชอบแมว</p>',
    );
    await reader.explain('#unsaved');
    await reader.waitForText('[ja] เกล็อฟซ์');
    await reader.tap('.chip');
    await reader.waitForBox('.headword');
    await reader.tapAppLink('askAi');
    await reader.explain('#saved');
    await reader.tap(getControl('savePhrase'));
    await reader.waitForText('Saved');
    await waitUntil('the history', () => browser.handler.dumpRecords().includes('เกล็อฟซ์'));
    return reader;
  }

  test('the extension has made no network request', async () => {
    const urls = [];
    const recordRequest = (request) => urls.push(request.url());
    browser.context.on('request', recordRequest);
    const reader = await browse();
    browser.context.off('request', recordRequest);
    // This shows that the background page's requests are observed.
    expect(urls).toContain(`${browser.origin}/dictionary/lexicon.bin`);
    expect(urls.filter((url) => !url.startsWith(browser.origin))).toEqual([reader.page.url()]);
  });

  test('the stores hold no address, and only the saved phrase and the unknown word', async () => {
    await browse();
    const storedText =
      browser.handler.dumpRecords() + JSON.stringify(await browser.readExtensionStorage());
    expect(storedText).not.toMatch(/news\.test|page-\d/);
    expect(new Set(storedText.match(/[ก-๛]+/g))).toEqual(new Set(['ฉันชอบแมว', 'เกล็อฟซ์']));
  });
});
