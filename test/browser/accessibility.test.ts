import { source as axeSource } from 'axe-core';

import { fillPhrases } from '../support/records';
import { BUTTON, createQuery, getControl, PANEL } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';

const TEXT = 'เขากำลังนั่งรถไฟฟ้า (BTS) เกล็อฟซ์';
const browser = setUpBrowser();

const getFocusedTexts = (reader) => reader.getTexts(':focus');

describe.each(['light', 'dark'])('axe in %s mode', (colorScheme) => {
  async function findViolations(reader) {
    const { violations } = await reader.evaluate(`axe.run('[data-thai-reader]')`);
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }

  test('finds no violation in the button, the sentence, the limit message or a word', async () => {
    browser.handler.installModel('ja');
    await fillPhrases(browser.handler.storage, 20);
    const reader = await browser.openText(TEXT);
    await reader.page.emulateMedia({ colorScheme });
    // axe cannot enter a closed shadow root.
    await reader.evaluate(`${axeSource};
      const { attachShadow } = Element.prototype;
      Element.prototype.attachShadow = function () { return attachShadow.call(this, { mode: 'open' }); };`);

    await reader.select('#text');
    await reader.waitForBox(BUTTON);
    expect(await findViolations(reader)).toEqual([]);

    await reader.explain();
    await reader.waitForText('[ja] เกล็อฟซ์');
    await reader.tap(getControl('savePhrase'));
    await reader.waitForText('Phrase limit reached');
    expect(await findViolations(reader)).toEqual([]);

    await reader.tap('.chip', 'รถไฟฟ้า');
    await reader.waitForBox('.headword');
    expect(await findViolations(reader)).toEqual([]);
  });
});

test('a screen reader finds the dialog and its controls by name', async () => {
  const reader = await browser.explainText('แมว');
  const { nodes } = await reader.session.send('Accessibility.getFullAXTree');
  expect(nodes.map(({ role, name }) => `${role?.value}: ${name?.value}`)).toEqual(
    expect.arrayContaining([
      'dialog: Explanation',
      'button: Close',
      'button: Save phrase',
      'button: Ask AI app',
      expect.stringMatching(/^button: แมว /),
    ]),
  );
});

test('the panel takes the focus when it opens', async () => {
  const reader = await browser.explainText('แมว');
  expect(await reader.countElements(`${PANEL}:focus`)).toBe(1);
});

test('closing returns the focus to the page', async () => {
  const reader = await browser.openPage('<a id="text" href="#">แมว</a>');
  await reader.page.focus('#text');
  await reader.explain('#text');
  await reader.page.keyboard.press('Escape');
  await reader.waitForRemoval(PANEL);
  expect(await reader.page.evaluate('document.activeElement.id')).toBe('text');
});

test('leaving a word returns the focus to its chip', async () => {
  const reader = await browser.explainText('ฉันชอบแมว');
  await reader.evaluate(`${createQuery('.chip')}[2].focus()`);
  await reader.page.keyboard.press('Enter');
  await reader.waitForBox('.back:focus');
  await reader.page.keyboard.press('Enter');
  await reader.waitForRemoval('.headword');
  expect(await getFocusedTexts(reader)).toEqual([expect.stringMatching(/^แมว/)]);
});

test('the Save button keeps the focus through a save', async () => {
  const reader = await browser.explainText('แมว');
  await reader.evaluate(`${createQuery(getControl('savePhrase'))}[0].focus()`);
  await reader.page.keyboard.press('Enter');
  await reader.waitForText('Saved');
  expect(await getFocusedTexts(reader)).toEqual(['Saved']);
});
