import { BUTTON, createQuery, getControl } from '../../browser/support/reader-page';
import { setUpBrowser } from '../../browser/support/set-up-browser';
import { waitUntil } from '../../browser/support/wait-until';
import { createDate, fillPhrases, fillUnknownWords, lookUpWords } from '../../support/records';

const UNKNOWN_WORD = 'เกล็อฟซ์';
const browser = setUpBrowser();

function waitForUnknownWord(count) {
  return waitUntil(`${UNKNOWN_WORD} with count ${count}`, async () => {
    const { unknownWords } = await browser.handler.loadRecords();
    return unknownWords.find((item) => item.word === UNKNOWN_WORD && item.count === count);
  });
}

test('check 1: the panel shows katakana, IPA, part of speech and Japanese meanings', async () => {
  const reader = await browser.explainText('ภาษาไทย');
  const readColumn = async (selector) => (await reader.getTexts(`.chip ${selector}`)).join('');
  expect(await readColumn('.word')).toBe('ภาษาไทย');
  expect(await readColumn('.katakana')).toBe('パーサータイ');
  expect(await readColumn('.ipa')).toMatch(/^pʰaː.sǎː.?tʰaj$/);
  expect(await readColumn('.caption')).toContain('名詞');
  expect(await readColumn('.meaning')).toContain('タイ');
});

describe('offline', () => {
  async function explainOffline(text) {
    const reader = await browser.openText(text);
    await browser.context.setOffline(true);
    await reader.explain('#text');
    return reader;
  }

  afterEach(() => browser.context.setOffline(false));

  test('check 2: without the model, dictionary data and the model message show', async () => {
    const reader = await explainOffline('ฉันชอบแมว');
    await reader.waitForText('Full translation needs the translation model (download in app)');
    expect(await reader.getWords()).toEqual(['ฉัน', 'ชอบ', 'แมว']);
  });

  test('check 3: with the model, a reference translation shows', async () => {
    browser.handler.installModel('ja');
    const reader = await explainOffline('ฉันชอบแมว');
    await reader.waitForText('[ja] ฉันชอบแมว');
    const visibleTitle = await reader.evaluate(`${createQuery('.title')}[0].innerText`);
    expect(visibleTitle).toBe('Reference translation');
  });
});

test('check 4: the 21st phrase is refused on the free tier', async () => {
  await fillPhrases(browser.handler.storage, 20);
  const reader = await browser.explainText('ฉันชอบแมว');
  await reader.tap(getControl('savePhrase'));
  await reader.waitForText('Phrase limit reached');
  expect((await browser.handler.loadRecords()).phrases).toHaveLength(20);
});

test('check 5: a new unknown word replaces the oldest of 30', async () => {
  await fillUnknownWords(browser.handler.storage, 30);
  await browser.explainText(UNKNOWN_WORD);
  await waitForUnknownWord(1);
  const words = (await browser.handler.loadRecords()).unknownWords.map(({ word }) => word);
  expect(words).toHaveLength(30);
  expect(words).not.toContain('คำ0');
});

test('check 6: another lookup increments the count and updates lastSeenAt', async () => {
  await lookUpWords(browser.handler.storage, [UNKNOWN_WORD], 0);
  await lookUpWords(browser.handler.storage, [UNKNOWN_WORD], 1);
  const startTime = Date.now();
  await browser.explainText(UNKNOWN_WORD);
  const { lastSeenAt } = await waitForUnknownWord(3);
  expect(lastSeenAt).not.toBe(createDate(1).toISOString());
  expect(Date.parse(lastSeenAt)).toBeGreaterThanOrEqual(startTime);
});

test('check 12: English text shows no button', async () => {
  const reader = await browser.openPage('<p id="english">Hello world</p><p id="thai">สวัสดี</p>');
  // The Thai selection proves that the content script is running.
  await reader.select('#thai');
  await reader.waitForBox(BUTTON);
  await reader.select('#english');
  await reader.waitForRemoval(BUTTON);
  expect(await reader.page.locator('[data-thai-reader]').count()).toBe(0);
});
