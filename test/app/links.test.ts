import { screen } from '@testing-library/react-native';

import { encryptLinkPayload } from '../../src/core/app-links/encryption';
import {
  createEncryptedUrl,
  createScreenUrl,
  LINKED_SCREENS,
  URL_SCHEME,
} from '../../src/core/app-links/urls';
import { loadRecords } from '../../src/core/records/load-records';
import { createFakeStorage } from '../fakes/storage';
import {
  advanceTime,
  createDevice,
  explainText,
  getPathname,
  launchApp,
  openLink,
  pressBarButton,
  pressControl,
} from '../support/app';
import { createDate } from '../support/records';

const QUESTION = { type: 'ask', question: 'Explain: กินข้าว' };
let device;

async function createUrl(
  payload,
  { storage = device.storage, date = device.clock.getDate() } = {},
) {
  return createEncryptedUrl(await encryptLinkPayload(storage, payload, date));
}

async function openCold(url) {
  await launchApp(device, url.replace(`${URL_SCHEME}:/`, ''));
  await advanceTime();
}

async function openWarm(url) {
  await launchApp(device);
  await openLink(url);
  await advanceTime();
}

beforeEach(() => {
  device = createDevice();
});

describe.each([
  ['a cold start', openCold],
  ['a warm start', openWarm],
])('on %s', (_name, openUrl) => {
  test.each(LINKED_SCREENS)('the link to %s opens it', async (screenName) => {
    await openUrl(createScreenUrl(screenName));
    expect(getPathname()).toBe(`/${screenName}`);
  });

  test('closing a linked sheet shows the tabs', async () => {
    await openUrl(createScreenUrl('upgrade'));
    await pressBarButton('Close');
    expect(screen.getByText('Not yet enabled')).toBeVisible();
  });

  test('a question opens the share sheet once', async () => {
    await openUrl(await createUrl(QUESTION));
    expect(device.sharing.texts).toEqual([QUESTION.question]);
  });

  test('a selection is explained without counting its unknown word', async () => {
    await openUrl(
      await createUrl({ type: 'explain', selection: { text: 'เกล็อฟซ์', isShortened: false } }),
    );
    expect(screen.getByRole('button', { name: 'เกล็อฟซ์' })).toBeVisible();
    expect((await loadRecords(device.storage)).unknownWords).toEqual([]);
  });

  test('an expired link says so', async () => {
    await openUrl(await createUrl(QUESTION, { date: createDate(0) }));
    expect(screen.getByText('This link has expired')).toBeVisible();
  });

  test('a forged link shares nothing', async () => {
    await openUrl(await createUrl(QUESTION, { storage: createFakeStorage() }));
    expect(screen.getByText('This link cannot be opened')).toBeVisible();
    expect(device.sharing.texts).toEqual([]);
  });

  test('an unknown link says that it cannot be opened', async () => {
    await openUrl(`${URL_SCHEME}://explanation?text=แมว`);
    expect(screen.getByText('This link cannot be opened')).toBeVisible();
  });

  test('Done leads from an unknown link to the tabs', async () => {
    await openUrl(`${URL_SCHEME}://unknown`);
    await pressControl('Done');
    expect(screen.getByText('Not yet enabled')).toBeVisible();
  });
});

test('a link to a tab dismisses an open sheet', async () => {
  await launchApp(device);
  await explainText('แมว');
  await openLink(createScreenUrl('phrases'));
  expect(getPathname()).toBe('/phrases');
  expect(screen.queryByText('Reference translation', { includeHiddenElements: true })).toBeNull();
});

test('a second question replaces the first', async () => {
  await openWarm(await createUrl(QUESTION));
  await openLink(await createUrl({ type: 'ask', question: 'second' }));
  await advanceTime();
  expect(device.sharing.texts).toEqual([QUESTION.question, 'second']);
});
