import { saveEntitlement } from '../../src/core/records/entitlement';
import { updateSettings } from '../../src/core/records/settings';
import { fillPhrases } from '../support/records';
import { BUTTON, getControl } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';
import { waitUntil } from './support/wait-until';

const browser = setUpBrowser();

const waitForCopiedLanguage = (language) =>
  waitUntil(
    `the copied language "${language}"`,
    async () => (await browser.readExtensionStorage()).settings?.explanationLang === language,
  );

test('an open panel falls back to Japanese after a refund', async () => {
  await saveEntitlement(browser.handler.storage, true, new Date());
  await updateSettings(browser.handler.storage, { explanationLang: 'de' });
  browser.handler.installModel('de');
  const reader = await browser.explainText('แมว');
  await reader.waitForText('[de]');
  await saveEntitlement(browser.handler.storage, false, new Date());
  await reader.returnToPage();
  await reader.waitForBox('.chips[lang="ja"]');
});

test('a button that stayed on the page uses the language chosen meanwhile', async () => {
  await updateSettings(browser.handler.storage, { showIpa: false });
  const reader = await browser.openText('แมว');
  await reader.select('#text');
  await reader.waitForBox(BUTTON);
  await waitForCopiedLanguage('ja');
  await updateSettings(browser.handler.storage, { explanationLang: 'en' });
  await reader.returnToPage();
  await reader.explain();
  await reader.waitForBox('.chips[lang="en"]');
});

test('the translation appears when the model was downloaded meanwhile', async () => {
  const reader = await browser.explainText('แมว');
  await reader.waitForBox(getControl('openApp'));
  browser.handler.installModel('ja');
  await reader.returnToPage();
  await reader.waitForText('[ja] แมว');
});

test('the limit message is removed', async () => {
  await fillPhrases(browser.handler.storage, 20);
  const reader = await browser.explainText('แมว');
  await reader.tap(getControl('savePhrase'));
  await reader.waitForText('Phrase limit reached');
  await reader.returnToPage();
  expect(await reader.countElements('.notice')).toBe(0);
});
