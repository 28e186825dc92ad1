import { screen } from '@testing-library/react-native';

import { loadRecords } from '../../src/core/records/load-records';
import {
  createDevice,
  deleteRow,
  explainText,
  getPathname,
  launchApp,
  pressControl,
  selectTab,
} from '../support/app';
import { saveText, writeRawRecord } from '../support/records';

let device;

beforeEach(() => {
  device = createDevice();
});

test('a failed deletion keeps the row and offers Retry', async () => {
  await saveText(device.storage, 'แมว');
  await launchApp(device, '/phrases');
  device.scenario.isStorageFailing = true;
  await deleteRow('แมว');
  expect(device.dialogs.confirmations).toMatchObject([
    { title: 'The change was not saved', confirmLabel: 'Retry' },
  ]);
  expect(screen.getByRole('button', { name: 'แมว' })).toBeVisible();
});

test.each([
  [true, []],
  [false, ['unknownWords']],
])('after Set aside confirmed with %s, the unreadable records are %j', async (answer, expected) => {
  await writeRawRecord(device.storage, 'unknownWords', '{');
  device.dialogs.answers.push(answer);
  await launchApp(device);
  await pressControl('Set aside');
  expect((await loadRecords(device.storage)).unreadableKeys).toEqual(expected);
});

test('a store in a newer format asks for an update and does not look empty', async () => {
  await writeRawRecord(device.storage, 'formatVersion', '2');
  await launchApp(device, '/phrases');
  expect(screen.getAllByText(/Update the app/)[0]).toBeVisible();
  expect(screen.queryByText('No phrases yet')).toBeNull();
});

test('a failed read is recovered by Retry', async () => {
  await saveText(device.storage, 'แมว');
  const readRecords = jest.spyOn(device.storage, 'readRecords');
  readRecords.mockRejectedValue(new Error('lock timeout'));
  await launchApp(device, '/phrases');
  readRecords.mockRestore();
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'แมว' })).toBeVisible();
});

test('a failed dictionary load is recovered by Retry', async () => {
  jest.spyOn(device.dictionaryFiles, 'loadLexicon').mockRejectedValueOnce(new Error('no memory'));
  await launchApp(device);
  await explainText('แมว');
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'แมว' })).toBeVisible();
});

test('a crash in one screen leaves the other tabs usable', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(device.extensionStatus, 'systemVersion', {
    get() {
      throw new Error('render failure');
    },
  });
  await launchApp(device);
  await selectTab('Phrases');
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(getPathname()).toBe('/phrases');
  expect(screen.getByText('No phrases yet')).toBeVisible();
});
