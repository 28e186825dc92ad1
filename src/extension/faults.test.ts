import * as fc from 'fast-check';

import { createFakeStorage } from '../../test/fakes/storage';
import { createFakeTranslation } from '../../test/fakes/translation';
import { createBackgroundServices, createTab } from '../../test/support/background';
import { loadRecords } from '../core/records/load-records';
import { saveReadyLanguages } from '../core/records/ready-languages';
import { createMessageRouter } from './background/message-router';
import { createBackgroundClient } from './content/background-client';
import { PanelModel } from './content/panel-model';

const SELECTION = { text: 'ฉันชอบเกล็อฟซ์', isShortened: false };

/** Each takes the function that delivers the request, and returns what the sender receives. */
const FAULTS = {
  none: (deliver) => deliver(),
  stopped: () => Promise.reject(new Error('the receiver has stopped')),
  silent: () => new Promise(() => {}),
  empty: async () => undefined,
  lostReply: (deliver) => deliver().then(() => undefined),
  lateDelivery: (deliver) => new Promise((resolve) => setTimeout(resolve, 20_000)).then(deliver),
  garbage: async () => 'garbage',
  garbageResult: async () => ({ isOk: true, result: { status: 'done', isCommitted: 'yes' } }),
};

const faultNames = fc.array(
  fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(FAULTS))),
  {
    minLength: 8,
    maxLength: 30,
  },
);

/** Applies one fault to each message in turn, and none after the last. */
function injectFaults(channel, names) {
  const remainingNames = [...names];
  return (message) => FAULTS[remainingNames.shift() ?? 'none'](() => channel(message));
}

/** Opens a panel, saves, and retries the load, with faults on both channels. */
async function runPanel(backgroundFaults, handlerFaults) {
  const storage = createFakeStorage();
  await saveReadyLanguages(storage, ['ja']);
  const services = createBackgroundServices({ storage, translation: createFakeTranslation() });
  const sendNativeMessage = injectFaults(services.sendNativeMessage, handlerFaults);
  const routeMessage = createMessageRouter({ ...services, sendNativeMessage });
  const sendMessage = injectFaults(
    (request) => routeMessage(request, createTab()),
    backgroundFaults,
  );
  const model = new PanelModel(
    { selection: SELECTION, operationId: '1' },
    createBackgroundClient(sendMessage),
    {},
  );
  for (const runStep of [
    () => model.load(),
    () => model.session.savePhrase(),
    () => model.load(),
  ]) {
    void runStep();
    await jest.runAllTimersAsync();
  }
  return { state: model.getState(), records: await loadRecords(storage) };
}

function checkProperty(assertOutcome) {
  const property = fc.asyncProperty(faultNames, faultNames, async (...faults) =>
    assertOutcome(await runPanel(...faults)),
  );
  return fc.assert(property, { seed: 7, numRuns: 60 });
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('the panel shows the words and a settled translation, or says that loading failed', () =>
  checkProperty(({ state }) => {
    if (state.hasLoadFailed) return;
    expect(state.view.items).toHaveLength(3);
    expect(['ok', 'failed']).toContain(state.translation.status);
  }));

test('a failed reload leaves no translation in progress', () =>
  checkProperty(({ state }) => {
    if (state.view) expect(state.translation.status).not.toBe('loading');
  }));

test('a save ends as saved or failed, and is reported only when it happened', () =>
  checkProperty(({ state, records }) => {
    expect(['idle', 'saved', 'failed']).toContain(state.save.status);
    if (state.save.status === 'saved') expect(records.phrases).toHaveLength(1);
  }));

test('a lookup counts once, or the panel says that it was not recorded', () =>
  checkProperty(({ state, records }) => {
    const count = records.unknownWords[0]?.count ?? 0;
    expect(state.hasHistoryFailed || !state.view ? [0, 1] : [1]).toContain(count);
  }));
