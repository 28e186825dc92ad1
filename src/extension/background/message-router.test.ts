import { createFakeStorage } from '../../../test/fakes/storage';
import { createFakeTranslation } from '../../../test/fakes/translation';
import { createBackgroundServices, createTab } from '../../../test/support/background';
import { createDate, saveText } from '../../../test/support/records';
import { loadRecords } from '../../core/records/load-records';
import { saveReadyLanguages } from '../../core/records/ready-languages';
import { updateSettings } from '../../core/records/settings';
import { createMessageRouter } from './message-router';

const SELECTION = { text: 'เกล็อฟซ์', isShortened: false };
const PRIVATE_TAB = createTab({ isPrivate: true });
let storage;
let translation;
let services;

/** Each call is answered by a new background page, as after iOS has terminated the last one. */
const sendRequest = (type, payload = null, tab = createTab()) =>
  createMessageRouter(services)({ type, payload }, tab);

beforeEach(() => {
  storage = createFakeStorage();
  translation = createFakeTranslation();
  services = createBackgroundServices({ storage, translation });
});

test.each([
  ['an unknown type', 'constructor', null],
  ['a malformed payload', 'savePhrase', { thai: 7 }],
  ['a selection over the limit', 'explainSelection', { text: 'ก'.repeat(501), isShortened: false }],
])('a request with %s is refused', async (_, type, payload) => {
  expect(await sendRequest(type, payload)).toMatchObject({ isOk: false });
});

test.each([
  ['a normal tab records', createTab(), ['เกล็อฟซ์']],
  ['a private tab does not record', PRIVATE_TAB, []],
])('%s unknown words', async (_, tab, expectedWords) => {
  await sendRequest('recordLookup', { selection: SELECTION, operationId: '1' }, tab);
  expect((await loadRecords(storage)).unknownWords.map(({ word }) => word)).toEqual(expectedWords);
});

test.each([
  ['is not rewritten after one minute', 1, createTab(), 0],
  ['is rewritten after ten minutes', 10, createTab(), 10],
  ['is not rewritten by a private tab', 10, PRIVATE_TAB, 0],
])('the heartbeat %s', async (_, minutes, tab, expectedMinutes) => {
  services.clock = { getDate: () => createDate(0) };
  await sendRequest('writeHeartbeat', null, tab);
  services.clock = { getDate: () => createDate(minutes) };
  await sendRequest('writeHeartbeat', null, tab);
  expect((await loadRecords(storage)).heartbeat).toEqual({
    lastSeenAt: createDate(expectedMinutes).toISOString(),
  });
});

test('an explanation uses the copied settings while the handler is silent', async () => {
  await updateSettings(storage, { explanationLang: 'en' });
  await sendRequest('preloadDictionary');
  services.sendNativeMessage = () => new Promise(() => {});
  expect((await sendRequest('explainSelection', SELECTION)).result.language).toBe('en');
});

test('changed settings reach an open panel when extension storage is full', async () => {
  await updateSettings(storage, { explanationLang: 'en' });
  services.extensionStorage.setValue = () => Promise.reject(new Error('quota exceeded'));
  const tab = createTab({ sendToAllFrames: jest.fn() });
  await sendRequest('preloadDictionary', null, tab);
  expect(tab.sendToAllFrames).toHaveBeenCalledWith({ type: 'reloadExplanation' });
});

test('a frame keeps its selection when the top frame has no content script', async () => {
  const tab = createTab({ sendToTopFrame: () => Promise.reject(new Error('no receiver')) });
  const lookup = { selection: SELECTION, operationId: '1' };
  expect(await sendRequest('forwardSelection', lookup, tab)).toEqual({
    isOk: true,
    result: false,
  });
});

test('a reply that omits records is not taken for an empty store', async () => {
  await saveText(storage, 'แมว');
  const { sendNativeMessage } = services;
  const { revision } = await storage.readRecords([]);
  services.sendNativeMessage = async (request) =>
    request.type === 'readRecords'
      ? { result: { revision, records: [] } }
      : sendNativeMessage(request);
  await sendRequest('savePhrase', { id: '1', thai: 'หมา', translation: '', lang: 'ja' });
  expect((await loadRecords(storage)).phrases).toMatchObject([{ thai: 'แมว' }]);
});

describe("the handler's own download", () => {
  afterEach(() => jest.useRealTimers());

  test('is refused for a language that the app has not downloaded', async () => {
    jest.useFakeTimers();
    await saveReadyLanguages(storage, ['en']);
    expect(await sendRequest('downloadModel', 'ja')).toMatchObject({ isOk: false });
    expect(await translation.isModelDownloaded('ja')).toBe(false);
  });

  test('starts once however often the panel polls', async () => {
    jest.useFakeTimers();
    await saveReadyLanguages(storage, ['ja']);
    translation.downloadModel = jest.fn(() => new Promise(() => {}));
    const routeMessage = createMessageRouter(services);
    for (let pollCount = 0; pollCount < 3; pollCount++) {
      const reply = routeMessage({ type: 'downloadModel', payload: 'ja' }, createTab());
      await jest.runAllTimersAsync();
      expect(await reply).toEqual({ isOk: true, result: false });
    }
    expect(translation.downloadModel).toHaveBeenCalledTimes(1);
  });
});
