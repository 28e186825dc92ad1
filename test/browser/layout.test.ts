import { BUTTON, createQuery, getControl, PANEL } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';

const SHORT_TEXT = 'ฉันชอบแมว';
const LONG_TEXT = 'รัฐบาลกำลังพิจารณาลดค่าโดยสารรถไฟฟ้า '.repeat(4);
const browser = setUpBrowser();

async function explainAtSize(text, width, height) {
  const reader = await browser.openText(text);
  await reader.page.setViewportSize({ width, height });
  await reader.explain('#text');
  return reader;
}

test.each([
  ['a small phone', 320, 568],
  ['landscape', 852, 340],
  ['an iPad', 820, 1180],
])('the panel fits %s', async (_, width, height) => {
  const reader = await explainAtSize(LONG_TEXT, width, height);
  const { left, top, right, bottom } = await reader.waitForBox(PANEL);
  expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThanOrEqual(0);
  expect((await reader.waitForBox('.chip')).top).toBeLessThan(
    (await reader.waitForBox('.footer')).top,
  );
  const overflows = `${createQuery('.page, .header, .footer')}.map((item) => item.scrollWidth - item.clientWidth)`;
  expect(await reader.evaluate(overflows)).toEqual([0, 0, 0, 0]);
});

test('on an iPad the panel is a popover below the selection', async () => {
  const reader = await explainAtSize(SHORT_TEXT, 820, 1180);
  const text = await reader.page.locator('#text').boundingBox();
  const { top, width } = await reader.waitForBox(PANEL);
  expect(top - (text.y + text.height)).toBeCloseTo(8, 0);
  expect(width).toBe(420);
});

test('the sheet leaves the selected text visible', async () => {
  const reader = await browser.explainText(LONG_TEXT);
  const text = await reader.page.locator('#text').boundingBox();
  expect((await reader.waitForBox(PANEL)).top).toBeGreaterThan(text.y + text.height);
});

test('the sheet follows a rotation', async () => {
  const reader = await browser.explainText(LONG_TEXT);
  await reader.page.setViewportSize({ width: 852, height: 340 });
  await reader.waitForFrame();
  expect(await reader.waitForBox(PANEL)).toMatchObject({ top: 8, bottom: 340 });
});

test('the button follows the selection when the page scrolls', async () => {
  const reader = await browser.openPage('<p style="margin: 400px 0 2000px" id="text">แมว</p>');
  await reader.select('#text');
  const { top } = await reader.waitForBox(BUTTON);
  await reader.page.evaluate(() => scrollBy(0, 100));
  await reader.waitForFrame();
  expect((await reader.waitForBox(BUTTON)).top).toBeCloseTo(top - 100);
});

test.each([
  ['short', SHORT_TEXT],
  ['long', LONG_TEXT + LONG_TEXT],
])('the chips stay in place when a %s translation arrives', async (_, text) => {
  browser.handler.installModel('ja');
  browser.handler.setScenario({ blockedRequestType: 'translate' });
  const reader = await browser.explainText(text);
  await reader.waitForText('Translating…');
  const expectedBox = await reader.waitForBox('.chip');
  browser.handler.setScenario({});
  await reader.waitForText('[ja]');
  expect(await reader.waitForBox('.chip')).toEqual(expectedBox);
});

test('the chips fill a last row that is nearly full', async () => {
  const reader = await browser.explainText('แมว '.repeat(4));
  const rightEdges = `${createQuery('.chips, .chip:last-child')}.map((item) => item.getBoundingClientRect().right)`;
  const [rowRight, chipRight] = await reader.evaluate(rightEdges);
  expect(chipRight).toBeCloseTo(rowRight, 0);
});

test('the header stops naming the translation once it has scrolled away', async () => {
  const reader = await browser.explainText(LONG_TEXT);
  await reader.evaluate(`${createQuery('.page')}[0].scrollTop = 400`);
  await reader.waitForBox('.title span', 'Explanation');
  expect(await reader.evaluate(`${createQuery('.title')}[0].innerText`)).toBe('Explanation');
});

test("in landscape a word's first meaning shows without scrolling", async () => {
  const reader = await explainAtSize('แมว', 852, 340);
  await reader.tap('.chip');
  const { bottom } = await reader.waitForBox('.sense-heading');
  expect(bottom).toBeLessThan((await reader.waitForBox('.footer')).top);
});

test('a lone chip keeps its own width', async () => {
  const reader = await browser.explainText('แมว');
  expect((await reader.waitForBox('.chip')).width).toBeLessThan(100);
});

test('a long selection gets all its chips', async () => {
  const reader = await browser.explainText(`${'แมว '.repeat(100)}หมา`);
  await reader.waitForBox('.chip', 'หมา');
  expect(await reader.countElements('.chip')).toBe(101);
});

test('Show all reveals a translation that exceeds its space', async () => {
  browser.handler.installModel('ja');
  const reader = await browser.explainText(LONG_TEXT + LONG_TEXT);
  await reader.tap(getControl('showAll'));
  await reader.waitForRemoval(getControl('showAll'));
  const clippedHeights = `${createQuery('.translation-text')}.map((item) => item.scrollHeight - item.clientHeight)`;
  expect(await reader.evaluate(clippedHeights)).toEqual([0]);
});

test.each([
  ['that fits', SHORT_TEXT],
  ['that overflows', LONG_TEXT],
])('scrolling a panel %s does not scroll the page', async (_, text) => {
  const reader = await browser.openPage(`<p id="text">${text}</p><p style="height: 3000px"></p>`);
  await reader.page.evaluate(() => scrollTo(0, 10));
  await reader.explain('#text');
  await reader.drag('.chip', 100);
  await reader.drag('.chip', -300);
  await reader.drag('.footer', -300);
  expect(await reader.page.evaluate('scrollY')).toBe(10);
});

test('dragging the sheet up expands it', async () => {
  const reader = await browser.explainText(SHORT_TEXT);
  await reader.drag('.grabber', -120);
  expect((await reader.waitForBox(PANEL)).top).toBe(8);
});

test('dragging the sheet down closes it', async () => {
  const reader = await browser.explainText(SHORT_TEXT);
  await reader.drag('.header', 150);
  await reader.waitForRemoval(PANEL);
});

test('a tap on the page closes the panel', async () => {
  const reader = await browser.explainText(SHORT_TEXT);
  // Explicit timestamps keep this a short press on a loaded machine.
  const timestamp = Date.now() / 1000;
  const touchPoints = [{ x: 300, y: 30 }];
  await reader.session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints,
    timestamp,
  });
  await reader.session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp,
  });
  await reader.waitForRemoval(PANEL);
});
