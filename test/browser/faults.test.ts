import { BUTTON, getControl } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';

const browser = setUpBrowser();

/** Answers the first `failureCount` explanation requests with the expression `reply`. */
function stubExplanationReply(reader, reply, failureCount) {
  return reader.evaluate(`{
    const sendMessage = chrome.runtime.sendMessage;
    let remainingCount = ${failureCount};
    chrome.runtime.sendMessage = (request) =>
      request.type === 'explainSelection' && remainingCount-- > 0 ? ${reply} : sendMessage(request);
  }`);
}

test('a lookup succeeds after the background has stopped', async () => {
  const reader = await browser.openPage('<p id="cat">แมว</p><p id="dog">หมา</p>');
  await reader.explain('#cat');
  await reader.waitForBox(getControl('openApp'));
  await browser.stopBackground();
  await reader.explain('#dog');
  expect(await reader.getWords()).toEqual(['หมา']);
});

test.each([
  ['is undefined', 'Promise.resolve(undefined)'],
  ['never arrives', 'new Promise(() => {})'],
])('a request is repeated when its reply %s', async (_, reply) => {
  const reader = await browser.openText('แมว');
  await stubExplanationReply(reader, reply, 1);
  await reader.explain('#text');
  expect(await reader.getWords()).toEqual(['แมว']);
});

test('repeated empty replies end in a message with Retry', async () => {
  const reader = await browser.openText('แมว');
  await stubExplanationReply(reader, 'Promise.resolve(undefined)', 3);
  await reader.select('#text');
  await reader.tap(BUTTON);
  await reader.waitForText('The dictionary did not answer.');
  await reader.tap(getControl('retry'));
  await reader.waitForBox('.chip', 'แมว');
});

test.each([
  ['is absent', (handler) => handler.uninstall()],
  ['exits', (handler) => handler.setScenario({ fault: 'exit' })],
  ['answers with garbage', (handler) => handler.setScenario({ fault: 'garbage' })],
])('when the native host %s, words show and failures are reported', async (_, injectFault) => {
  injectFault(browser.handler);
  const reader = await browser.explainText('ฝนตกหนัก');
  await reader.waitForText('The translation failed.');
  await reader.tap(getControl('savePhrase'));
  await reader.waitForText('The phrase could not be saved.');
  expect((await reader.getWords()).join('')).toBe('ฝนตกหนัก');
  expect(await reader.getTexts(getControl('savePhrase'))).toEqual(['Save phrase']);
});

test('a failed history write is reported', async () => {
  browser.handler.uninstall();
  const reader = await browser.explainText('เกล็อฟซ์');
  await reader.waitForText('could not be added to your history');
});

test('a question that cannot be encrypted is reported', async () => {
  browser.handler.uninstall();
  const reader = await browser.explainText('แมว');
  await reader.tap(getControl('askAi'));
  await reader.waitForText('The question could not be handed over.');
});
