import { BUTTON, getControl, PANEL } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';
import { sleep } from './support/wait-until';

const browser = setUpBrowser();

/** Explains the current selection, saves it, and returns the stored text. */
async function saveSelection(reader) {
  await reader.explain();
  await reader.tap(getControl('savePhrase'));
  await reader.waitForText('Saved');
  return (await browser.handler.loadRecords()).phrases[0].thai;
}

test('a page without a Thai selection gets no element', async () => {
  const reader = await browser.openPage('<p id="price">฿500</p><p>สวัสดี</p>');
  await reader.select('#price');
  await reader.waitForFrame();
  expect(await reader.page.locator('html > *, body > *').count()).toBe(4);
});

test('closing the panel leaves no element, highlight or style sheet', async () => {
  const reader = await browser.explainText('แมว');
  await reader.tap(getControl('close'));
  await reader.waitForRemoval(PANEL);
  const counts = await reader.page.evaluate(() => [
    document.querySelectorAll('[data-thai-reader]').length,
    CSS.highlights.size,
    document.adoptedStyleSheets.length,
  ]);
  expect(counts).toEqual([0, 0, 0]);
});

test('a tap that clears the selection still explains it', async () => {
  const reader = await browser.openText('ร้านกาแฟ');
  await reader.select('#text');
  const { x, y } = await reader.getCenter(BUTTON);
  await reader.page.mouse.move(x, y);
  await reader.page.mouse.down();
  await reader.page.evaluate(() => getSelection().removeAllRanges());
  await sleep(500);
  await reader.page.mouse.up();
  await reader.waitForBox('.chip');
  expect((await reader.getWords()).join('')).toBe('ร้านกาแฟ');
});

test('a selection in nested shadow roots is explained', async () => {
  const reader = await browser.openPage(`<p>ก่อน</p><div id="outer"><template shadowrootmode="open">
    นอก<div><template shadowrootmode="open"><p>ใน <b>วันหยุดยาว</b></p></template></div>
    </template></div>`);
  await reader.page.locator('b').evaluate((element) => getSelection().selectAllChildren(element));
  expect(await saveSelection(reader)).toBe('วันหยุดยาว');
});

test('slotted text is read in its displayed order', async () => {
  const reader = await browser.openPage(`<p id="text"><span><template shadowrootmode="open"
    ><slot name="first"></slot>ชอบ<slot></slot></template>แมว<b slot="first">ฉัน</b></span></p><p>หมา`);
  await reader.select('#text');
  expect(await saveSelection(reader)).toBe('ฉันชอบแมว');
});

describe('text fields', () => {
  const selectInField = (reader, end) =>
    reader.page.locator('#field').evaluate((field, index) => {
      field.focus();
      field.setSelectionRange(0, index);
    }, end);

  test('only the selected part of a textarea is explained', async () => {
    const reader = await browser.openPage('<textarea id="field">พรุ่งนี้ว่างไหม</textarea>');
    await selectInField(reader, 'พรุ่งนี้'.length);
    expect(await saveSelection(reader)).toBe('พรุ่งนี้');
    expect(await reader.page.inputValue('#field')).toBe('พรุ่งนี้ว่างไหม');
  });

  test('a password field shows no button', async () => {
    const reader = await browser.openPage(
      '<p id="text">แมว</p><input id="field" type="password" value="พรุ่งนี้">',
    );
    await reader.select('#text');
    await reader.waitForBox(BUTTON);
    await selectInField(reader, 'พรุ่งนี้'.length);
    await reader.waitForRemoval(BUTTON);
  });
});

test.each([
  ['ruby annotations', '<ruby>ทะ<rt>タ</rt>เล<rp>(</rp><rt>レー</rt></ruby>สวย', 'ทะเลสวย'],
  ['hidden text', 'ทะเล<span hidden>ซ่อน</span><style>b{}</style>สวย', 'ทะเลสวย'],
  ['source indentation', '\n  ทะเล\n  <b> สวย</b>\n', 'ทะเล สวย'],
  ['block boundaries', '<p>ทะเล</p>\n<p>สวย<br>มาก</p>', 'ทะเล\nสวย\nมาก'],
])('text with %s is saved as it is displayed', async (_, html, expectedText) => {
  const reader = await browser.openPage(`<div id="text">${html}</div><p>หลัง</p>`);
  await reader.select('#text');
  expect(await saveSelection(reader)).toBe(expectedText);
});

test.each([
  ['starts', 1, 3, 'กิน'],
  ['ends', 0, 4, 'กินข้า'],
])('a range that %s inside a cluster expands', async (_, start, end, expectedText) => {
  const reader = await browser.openText('กินข้าว');
  await reader.page.evaluate(`{ const node = text.firstChild;
    getSelection().setBaseAndExtent(node, ${start}, node, ${end}); }`);
  expect(await saveSelection(reader)).toBe(expectedText);
});

test('a long selection is shortened between clusters, with a note', async () => {
  const prefix = 'มา '.repeat(166) + 'ณ';
  const reader = await browser.openText(`${prefix}ที่${'<b>แมว</b>'.repeat(2000)}`);
  await reader.select('#text');
  expect(await saveSelection(reader)).toBe(prefix);
  expect(await reader.getTexts('.note')).toEqual(['Selection shortened to 500 characters']);
});

test('a 5 MB selection in one text node is highlighted only as far as it is explained', async () => {
  // Preformatted Latin lines, because Chromium itself is slow to wrap this much mixed text.
  const reader = await browser.openPage(
    `<pre id="text">แมว ${`${'a'.repeat(5000)}\n`.repeat(1000)}</pre>`,
  );
  await reader.explain('#text');
  const length = await reader.evaluate(`[...CSS.highlights.get('thai-reader')].join('').length`);
  expect(length).toBeLessThan(510);
});

test('a shortened selection keeps its button when its start is off screen', async () => {
  const reader = await browser.openPage(`<div id="text">${'<p>ฉันชอบแมว</p>'.repeat(400)}</div>`);
  await reader.page.evaluate(() => scrollTo(0, document.body.scrollHeight));
  await reader.select('#text');
  await reader.explain();
  expect((await reader.getWords())[0]).toBe('ฉัน');
});

test('collapsed whitespace does not count towards the limit', async () => {
  const reader = await browser.explainText(`แมว${' '.repeat(2000)}หมา`);
  expect(await reader.getWords()).toEqual(['แมว', 'หมา']);
});

test('a new selection replaces the explanation', async () => {
  const reader = await browser.openPage('<p id="cat">แมว</p><p id="dog">หมา</p>');
  await reader.explain('#cat');
  await reader.explain('#dog');
  expect(await reader.countElements(PANEL)).toBe(1);
  expect(await reader.getWords()).toEqual(['หมา']);
});

test('a late translation of an earlier selection is dropped', async () => {
  browser.handler.installModel('ja');
  const reader = await browser.openPage('<p id="cat">แมว</p><p id="dog">หมา</p>');
  await reader.evaluate(`{
    const sendMessage = chrome.runtime.sendMessage;
    chrome.runtime.sendMessage = (request) =>
      request.type === 'translateText' && request.payload.text === 'แมว'
        ? new Promise((resolve) => (globalThis.sendLateReply = resolve))
        : sendMessage(request);
  }`);
  await reader.explain('#cat');
  await reader.explain('#dog');
  await reader.waitForText('[ja] หมา');
  await reader.evaluate(`sendLateReply({ isOk: true, result: { status: 'ok', text: 'late' } })`);
  await reader.waitForFrame();
  expect(await reader.getTexts('.translation-text')).toEqual(['[ja] หมา']);
});
