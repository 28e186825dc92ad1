import { decryptLinkPayload } from '../../src/core/app-links/encryption';
import { ja } from '../../src/core/i18n/explanation/ja';
import { saveReadyLanguages } from '../../src/core/records/ready-languages';
import { updateSettings } from '../../src/core/records/settings';
import { fillPhrases, saveText } from '../support/records';
import { createQuery, getControl, PANEL } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';
import { waitUntil } from './support/wait-until';

const TEXT = 'ฉันชอบแมว';
const browser = setUpBrowser();

async function readLinkPayload(url) {
  const data = url.replace('thaireader://link?data=', '');
  return (await decryptLinkPayload(browser.handler.storage, data, new Date())).payload;
}

test('opening a page writes the heartbeat', async () => {
  await browser.openText('Hello');
  await waitUntil('the heartbeat', async () => (await browser.handler.loadRecords()).heartbeat);
});

test('settings that arrive after the tap update the open panel', async () => {
  await updateSettings(browser.handler.storage, { explanationLang: 'en', showKatakana: false });
  browser.handler.setScenario({ blockedRequestType: 'readRecords' });
  const reader = await browser.explainText('แมว');
  browser.handler.setScenario({});
  await reader.waitForBox('.chip', 'cat');
  expect(await reader.countElements('.katakana')).toBe(0);
});

test('a grammar point shows the word that it matched', async () => {
  const reader = await browser.explainText('เขากำลังกินข้าว');
  expect(await reader.getTexts('.grammar-point .matched-words b')).toContain('กำลัง');
});

describe('saving', () => {
  test('stores the text with its translation', async () => {
    browser.handler.installModel('ja');
    const reader = await browser.explainText(TEXT);
    await reader.waitForText(`[ja] ${TEXT}`);
    await reader.tap(getControl('savePhrase'));
    await reader.waitForText('Saved');
    expect((await browser.handler.loadRecords()).phrases).toMatchObject([
      { thai: TEXT, translation: `[ja] ${TEXT}`, lang: 'ja' },
    ]);
  });

  test('an existing phrase shows "Already saved"', async () => {
    await saveText(browser.handler.storage, TEXT);
    const reader = await browser.explainText(TEXT);
    await reader.tap(getControl('savePhrase'));
    await reader.waitForText('Already saved');
  });

  test('the limit message links to Upgrade and to Phrases', async () => {
    await fillPhrases(browser.handler.storage, 20);
    const reader = await browser.explainText(TEXT);
    await reader.tap(getControl('savePhrase'));
    expect(await reader.tapAppLink('upgrade')).toBe('thaireader://upgrade');
    expect(await reader.tapAppLink('deleteOldPhrases')).toBe('thaireader://phrases');
  });
});

test('Ask AI app hands over an encrypted question', async () => {
  const reader = await browser.explainText(TEXT);
  expect(await readLinkPayload(await reader.tapAppLink('askAi'))).toEqual({
    type: 'ask',
    question: expect.stringMatching(new RegExp(`タイ語.*${TEXT}`)),
  });
});

describe('translation', () => {
  async function explainWithFailure() {
    browser.handler.installModel('ja');
    browser.handler.setScenario({ isTranslationFailing: true });
    const reader = await browser.explainText(TEXT);
    await reader.waitForText('The translation failed.');
    return reader;
  }

  test('a missing model links to Setup', async () => {
    const reader = await browser.explainText(TEXT);
    expect(await reader.tapAppLink('openApp')).toBe('thaireader://setup');
  });

  test('the attribution links to Google Translate, without a referrer', async () => {
    browser.handler.installModel('ja');
    const reader = await browser.explainText(TEXT);
    await reader.waitForBox('a', 'powered by Google Translate');
    const links = `${createQuery('a')}.map(({ href, rel, target }) => ({ href, rel, target }))`;
    expect(await reader.evaluate(links)).toEqual([
      { href: 'https://translate.google.com/', rel: 'noreferrer', target: '_blank' },
    ]);
  });

  test('Retry translates after a failure', async () => {
    const reader = await explainWithFailure();
    browser.handler.setScenario({});
    await reader.tap(getControl('retry'));
    await reader.waitForText(`[ja] ${TEXT}`);
  });

  test('a failure offers the explanation in the app', async () => {
    const reader = await explainWithFailure();
    expect(await readLinkPayload(await reader.tapAppLink('explainInApp'))).toEqual({
      type: 'explain',
      selection: { text: TEXT, isShortened: false },
    });
  });

  test('the handler downloads its own copy of a model that the app has', async () => {
    await saveReadyLanguages(browser.handler.storage, ['ja']);
    browser.handler.setScenario({ blockedRequestType: 'downloadModel' });
    const reader = await browser.explainText(TEXT);
    await reader.waitForText('Preparing the translation model');
    browser.handler.setScenario({});
    await reader.waitForText(`[ja] ${TEXT}`);
  });

  test('Retry repeats a failed download', async () => {
    await saveReadyLanguages(browser.handler.storage, ['ja']);
    browser.handler.setScenario({ isDownloadFailing: true });
    const reader = await browser.explainText(TEXT);
    await reader.waitForText('could not download the translation model');
    browser.handler.setScenario({});
    await reader.tap(getControl('retry'));
    await reader.waitForText(`[ja] ${TEXT}`);
  });
});

describe('word detail', () => {
  async function openCompound() {
    const reader = await browser.explainText('รถไฟฟ้า');
    await reader.tap('.chip');
    await reader.waitForBox('.headword');
    return reader;
  }

  test('shows the tone of each syllable', async () => {
    const reader = await openCompound();
    expect(await reader.getTexts('.syllables .caption')).toEqual(
      ['high', 'mid', 'high'].map((tone) => ja.tones[tone]),
    );
    expect(await reader.countElements('.contour')).toBe(3);
  });

  test('shows the classifier', async () => {
    const reader = await openCompound();
    expect(await reader.getTexts('.classifier .related-word')).toContain('ขบวน');
  });

  test('opens a part, and returns to the compound', async () => {
    const reader = await openCompound();
    await reader.tap('.part', 'ไฟฟ้า');
    await reader.tap(getControl('back'), 'Back');
    await reader.waitForBox(getControl('back'), 'Sentence');
    expect(await reader.getTexts('.headword h2')).toEqual(['รถไฟฟ้า']);
  });
});

describe('speech', () => {
  async function explainWithVoice(voice) {
    const reader = await browser.openText(TEXT);
    await reader.evaluate(`
      globalThis.speechLog = [];
      globalThis.SpeechSynthesisUtterance = class { constructor(text) { this.text = text; } };
      speechSynthesis.getVoices = () => [${JSON.stringify(voice)}];
      speechSynthesis.speak = ({ text }) => speechLog.push(text);
      speechSynthesis.cancel = () => speechLog.push('cancel');`);
    await reader.explain('#text');
    return reader;
  }

  const LOCAL_VOICE = { lang: 'th-TH', localService: true };
  const waitForSpeech = (reader, entry) =>
    waitUntil(
      `speech "${entry}"`,
      async () => (await reader.evaluate('speechLog.at(-1)')) === entry,
    );

  test('speaks the selection', async () => {
    const reader = await explainWithVoice(LOCAL_VOICE);
    await reader.tap(getControl('speak'));
    await waitForSpeech(reader, TEXT);
  });

  test('speaks the open word', async () => {
    const reader = await explainWithVoice(LOCAL_VOICE);
    await reader.tap('.chip', 'แมว');
    await reader.waitForBox('.headword');
    await reader.tap(getControl('speak'));
    await waitForSpeech(reader, 'แมว');
  });

  test('stops when the panel closes', async () => {
    const reader = await explainWithVoice(LOCAL_VOICE);
    await reader.tap(getControl('speak'));
    await reader.tap(getControl('close'));
    await reader.waitForRemoval(PANEL);
    await waitForSpeech(reader, 'cancel');
  });

  test('has no control when the only Thai voice is remote', async () => {
    const reader = await explainWithVoice({ lang: 'th-TH', localService: false });
    expect(await reader.countElements(getControl('speak'))).toBe(0);
  });
});
