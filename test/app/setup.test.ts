import { screen } from '@testing-library/react-native';

import { writeHeartbeat } from '../../src/core/records/heartbeat';
import { readyLanguagesRecord, saveReadyLanguages } from '../../src/core/records/ready-languages';
import { readRecord } from '../../src/core/records/snapshot';
import {
  advanceTime,
  createDevice,
  explainText,
  launchApp,
  pressControl,
  selectTab,
  typeText,
} from '../support/app';
import { createDate } from '../support/records';

let device;
const readReadyLanguages = () => readRecord(device.storage, readyLanguagesRecord);

beforeEach(() => {
  device = createDevice();
});

test('launch does not load the dictionary', async () => {
  const loadLexicon = jest.spyOn(device.dictionaryFiles, 'loadLexicon');
  await launchApp(device);
  expect(screen.getByText('Not yet enabled')).toBeVisible();
  expect(loadLexicon).not.toHaveBeenCalled();
});

test('a heartbeat changes the status and collapses the steps', async () => {
  await launchApp(device);
  await writeHeartbeat(device.storage, createDate());
  await advanceTime(2000);
  expect(screen.getByText('Extension detected')).toBeVisible();
  expect(screen.queryByText('Turn on the extension')).toBeNull();
});

test('an extension that iOS reports as off is not shown as detected', async () => {
  await writeHeartbeat(device.storage, createDate());
  device.extensionStatus.isEnabled = async () => false;
  await launchApp(device);
  expect(screen.getByText('Extension turned off')).toBeVisible();
});

test.each([
  ['17.5', 'Settings › Safari › Extensions'],
  ['26.2', 'Settings › Apps › Safari › Extensions'],
])('iOS %s shows the path %s', async (systemVersion, path) => {
  device.extensionStatus.systemVersion = systemVersion;
  await launchApp(device);
  expect(screen.getByText(path)).toBeVisible();
});

test('text without Thai gets a message', async () => {
  await launchApp(device);
  await explainText('hello ฿500');
  expect(screen.getByText(/There is no Thai here/)).toBeVisible();
});

test('Try it keeps only the start of a very long text', async () => {
  await launchApp(device);
  await typeText('Try it', 'ก'.repeat(5_000_000));
  expect(screen.getByLabelText('Try it').props.value).toHaveLength(1000);
});

test('the interface follows the device language', async () => {
  await launchApp({ ...device, languageTags: ['th-TH', 'de-AT'] });
  expect(screen.getByText('Noch nicht aktiviert')).toBeVisible();
});

describe('the translation model', () => {
  test('is not downloaded without consent', async () => {
    await launchApp(device);
    await pressControl('Download translation model');
    expect(device.dialogs.confirmations).toMatchObject([
      { message: expect.stringContaining('100 MB') },
    ]);
    expect(await device.translation.isModelDownloaded('ja')).toBe(false);
  });

  test('shows the share of completed models while it downloads', async () => {
    device.scenario.downloadDelayMs = 800;
    device.dialogs.answers.push(true);
    await launchApp(device);
    await pressControl('Download translation model');
    expect(screen.getAllByText('Downloading… 50% · 1 of 2')[0]).toBeVisible();
  });

  test('is published to the extension after a failed download is retried', async () => {
    device.scenario.isDownloadFailing = true;
    device.dialogs.answers.push(true);
    await launchApp(device);
    await pressControl('Download translation model');
    device.scenario.isDownloadFailing = false;
    await pressControl('Retry');
    expect(await readReadyLanguages()).toEqual(['ja']);
  });

  test('is withdrawn from the extension at launch when the device lacks it', async () => {
    await saveReadyLanguages(device.storage, ['ja']);
    await launchApp(device);
    expect(await readReadyLanguages()).toEqual([]);
  });

  test.each([
    [true, []],
    [false, ['ja']],
  ])('after a deletion confirmed with %s, is ready for %j', async (answer, expected) => {
    await device.translation.downloadModel('ja', () => {});
    device.dialogs.answers.push(answer);
    await launchApp(device);
    await selectTab('Settings');
    await pressControl('Delete translation model');
    expect(await readReadyLanguages()).toEqual(expected);
  });

  test('is offered when a language without it is chosen', async () => {
    await launchApp(device);
    await pressControl(/Explanation language/);
    await pressControl('English', 'radio');
    expect(device.dialogs.confirmations).toMatchObject([
      { title: 'Download the model for English?' },
    ]);
  });
});
