// WebKitGTK cannot load a Safari extension, so these tests run the sample article's script, which
// holds the same content script and background code.
import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/paths';
import { startPageServer } from '../browser/support/page-server';
import { waitUntil } from '../browser/support/wait-until';
import { startWebKit } from './web-driver';

const ARTICLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public/article');

/** Keeps each closed shadow root for `findElements`. */
const PAGE_SETUP = `
  localStorage.clear();
  localStorage.setItem('dev:scenario', '{"interfaceLanguage":"en"}');
  const roots = [];
  const { attachShadow } = Element.prototype;
  Element.prototype.attachShadow = function (options) {
    roots.push(attachShadow.call(this, options));
    return roots.at(-1);
  };
  window.findElements = (selector) =>
    roots.flatMap((root) => (root.isConnected ? [...root.querySelectorAll(selector)] : []));`;

let webKit;
let server;

async function openPage(body, headers) {
  const url = server.addPage(body, { hostName: '127.0.0.1', headers });
  await webKit.post('/url', { url });
  await webKit.runScript(PAGE_SETUP);
  await webKit.runScript(fs.readFileSync(path.join(ARTICLE_DIRECTORY, 'extension.js'), 'utf8'));
}

const getTexts = (selector) =>
  webKit.runScript('return findElements(arguments[0]).map((item) => item.textContent)', selector);

function waitForBox(selector) {
  const script = `const [element] = findElements(arguments[0]);
    const isMoving = findElements('.panel').some((panel) => panel.getAnimations().length > 0);
    return element && !isMoving ? element.getBoundingClientRect().toJSON() : null;`;
  return waitUntil(selector, () => webKit.runScript(script, selector));
}

async function clickElement(selector) {
  const { x, y, width, height } = await waitForBox(selector);
  await webKit.clickPoint(x + width / 2, y + height / 2);
}

async function explainSelection(selectScript = 'getSelection().selectAllChildren(text)') {
  await webKit.runScript(selectScript);
  await clickElement('.selection-button');
  await waitForBox('.chip');
  return getTexts('.chip .word');
}

beforeAll(async () => {
  server = await startPageServer(path.dirname(ARTICLE_DIRECTORY));
  webKit = await startWebKit();
  await webKit.post('/window/rect', { width: 450, height: 860 });
});

afterAll(async () => {
  server?.close();
  await webKit?.close();
});

test('the button opens a sheet with the words', async () => {
  await openPage('<p id="text">ฉันชอบแมว</p>');
  expect(await explainSelection()).toEqual(['ฉัน', 'ชอบ', 'แมว']);
  const [right, bottom] = await webKit.runScript('return [innerWidth, innerHeight]');
  expect(await waitForBox('.panel')).toMatchObject({ left: 0, right, bottom });
});

test('the sheet is tall enough to show its chips', async () => {
  await openPage('<p id="text">ฉันชอบแมว</p>');
  await explainSelection();
  expect((await waitForBox('.chip')).bottom).toBeLessThan((await waitForBox('.footer')).top);
});

test('a long explanation scrolls inside the sheet', async () => {
  await openPage(`<p id="text">${'ฉันชอบแมว '.repeat(30)}</p>`);
  await explainSelection();
  const page = await waitForBox('.page');
  expect(page.bottom).toBeCloseTo((await waitForBox('.footer')).top);
  expect((await waitForBox('.chip:nth-child(60)')).top).toBeGreaterThan(page.bottom);
});

test('a chip opens its word', async () => {
  await openPage('<p id="text">แมว</p>');
  await explainSelection();
  await clickElement('.chip');
  await waitForBox('.contour');
  expect(await getTexts('.headword h2')).toEqual(['แมว']);
});

test('Save phrase saves', async () => {
  await openPage('<p id="text">แมว</p>');
  await explainSelection();
  await clickElement('[data-key="savePhrase"]');
  await waitForBox('.saved');
  expect(await webKit.runScript('return JSON.parse(localStorage.phraseIndex)')).toHaveLength(1);
});

test('a strict Content Security Policy leaves the panel styled', async () => {
  const policy = "default-src 'none'; connect-src 'self'; require-trusted-types-for 'script'";
  await openPage('<p id="text">แมว</p>', { 'content-security-policy': policy });
  await explainSelection();
  expect((await waitForBox('[data-key="close"]')).width).toBe(44);
});

test.each([
  ['ruby', '<p id="text"><ruby>แม<rt>メー</rt>ว</ruby></p>', undefined],
  ['a modal dialog', '<dialog id="text">แมว</dialog><script>text.showModal()</script>', undefined],
  [
    'a shadow root',
    '<div id="text"><template shadowrootmode="open">หมา <b>แมว</b></template></div>',
    'getSelection().selectAllChildren(text.shadowRoot.lastChild)',
  ],
  [
    'a textarea',
    '<textarea id="text">แมวดำ</textarea>',
    'text.focus(); text.setSelectionRange(0, 3)',
  ],
])('a selection in %s is explained', async (_, body, selectScript) => {
  await openPage(body);
  expect(await explainSelection(selectScript)).toEqual(['แมว']);
});

test('window.find searches the page but not the panel', async () => {
  await openPage('<p id="text">แมว</p><p>page-text</p>');
  await explainSelection();
  const findText = (text) =>
    webKit.runScript('return find(arguments[0], false, false, true)', text);
  expect(await getTexts('.chip .katakana')).toEqual(['メーオ']);
  expect([await findText('page-text'), await findText('メーオ')]).toEqual([true, false]);
});
