import { createFakeStorage } from '../../../test/fakes/storage';
import { createFakeTranslation } from '../../../test/fakes/translation';
import { loadDictionary } from '../../../test/support/engine';
import { saveText } from '../../../test/support/records';
import { loadRecords } from '../records/load-records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { systemClock } from '../services';
import { createExplanationBackend, TRANSLATION_TIMEOUT_MS } from './backend';
import { ExplanationSession } from './session';

const TEXT = 'ฉันชอบเกล็อฟซ์';
let storage;
let translation;

function createSession(options = {}) {
  const getSettings = async () => DEFAULT_SETTINGS;
  const backend = createExplanationBackend({
    storage,
    translation,
    clock: systemClock,
    loadDictionary,
    getSettings,
  });
  const selection = { text: TEXT, isShortened: false };
  return new ExplanationSession(backend, { selection, isNewLookup: true, ...options });
}

async function loadSession(options) {
  const session = createSession(options);
  await session.load();
  return session;
}

function waitForView(session) {
  return new Promise((resolve) => session.subscribe(() => session.getState().view && resolve()));
}

beforeEach(async () => {
  storage = createFakeStorage();
  translation = createFakeTranslation();
  await translation.downloadModel('ja', () => {});
});

afterEach(() => jest.useRealTimers());

describe('translation', () => {
  test('translates the selection', async () => {
    expect((await loadSession()).getState().translation).toEqual({
      status: 'ok',
      text: `[ja] ${TEXT}`,
      language: 'ja',
    });
  });

  test('labels the machine meaning of an unknown word', async () => {
    expect((await loadSession()).getState().view.items.at(-1).meaning).toMatchObject({
      text: '[ja] เกล็อฟซ์',
      note: '機械翻訳・参考用',
    });
  });

  test('reports a missing model', async () => {
    await translation.deleteModel('ja');
    expect((await loadSession()).getState().translation).toEqual({ status: 'modelMissing' });
  });

  test('reports a failure', async () => {
    translation.translate = () => Promise.reject(new Error('crash'));
    expect((await loadSession()).getState().translation).toEqual({ status: 'failed' });
  });

  test('fails after the timeout', async () => {
    await loadDictionary('ja');
    jest.useFakeTimers();
    translation.translate = () => new Promise(() => {});
    const session = createSession();
    void session.load();
    await jest.advanceTimersByTimeAsync(TRANSLATION_TIMEOUT_MS);
    expect(session.getState().translation).toEqual({ status: 'failed' });
  });

  test('shows the words before the translation', async () => {
    const session = createSession();
    const translationAtFirstView = waitForView(session).then(() => session.getState().translation);
    await session.load();
    expect(await translationAtFirstView).toEqual({ status: 'loading' });
  });

  test('drops the replies that arrive after close', async () => {
    const session = createSession();
    const load = session.load();
    session.close();
    await load;
    expect(session.getState().view).toBeNull();
  });
});

describe('history', () => {
  test('a reload does not count again', async () => {
    await (await loadSession()).load();
    expect((await loadRecords(storage)).unknownWords).toMatchObject([{ word: 'เกล็อฟซ์', count: 1 }]);
  });

  test('a reopened item does not count', async () => {
    await loadSession({ isNewLookup: false });
    expect((await loadRecords(storage)).unknownWords).toEqual([]);
  });

  test('a failed write is reported', async () => {
    storage.commitWrites = () => Promise.reject(new Error('disk full'));
    expect((await loadSession()).getState().hasHistoryFailed).toBe(true);
  });
});

describe('saving', () => {
  test('saves the text with its translation', async () => {
    await (await loadSession()).savePhrase();
    expect((await loadRecords(storage)).phrases).toMatchObject([
      { thai: TEXT, translation: `[ja] ${TEXT}`, lang: 'ja' },
    ]);
  });

  test('reports a failed save', async () => {
    const session = await loadSession();
    storage.commitWrites = () => Promise.reject(new Error('disk full'));
    await session.savePhrase();
    expect(session.getState().save).toEqual({ status: 'failed' });
  });

  test('a phrase without a translation gains one when reopened', async () => {
    await saveText(storage, TEXT);
    await loadSession({ isNewLookup: false, savedTranslation: { text: '', language: 'ja' } });
    expect((await loadRecords(storage)).phrases[0].translation).toBe(`[ja] ${TEXT}`);
  });

  test('a saved translation shows when the model is missing', async () => {
    await translation.deleteModel('ja');
    const session = await loadSession({ savedTranslation: { text: 'I like it', language: 'en' } });
    expect(session.getState().translation).toEqual({
      status: 'ok',
      text: 'I like it',
      language: 'en',
    });
  });
});

test('a word that arrives after closeWord stays closed', async () => {
  const session = await loadSession();
  const { selection } = session.getState().view;
  await session.openWord({ selection, tokenIndex: 0 });
  const pendingWord = session.openWord({ selection, tokenIndex: 1 });
  session.closeWord();
  await pendingWord;
  expect(session.getState().details).toEqual([]);
});

test('closeWord returns to the previous detail', async () => {
  const session = await loadSession();
  const { selection } = session.getState().view;
  await session.openWord({ selection, tokenIndex: 0 });
  await session.openWord({ selection, tokenIndex: 1 });
  session.closeWord();
  expect(session.getState().details.map(({ thai }) => thai)).toEqual(['ฉัน']);
});
