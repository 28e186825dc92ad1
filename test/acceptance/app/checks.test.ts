import { screen } from '@testing-library/react-native';

import { FAKE_PRICE, FAKE_PURCHASE_KEY } from '../../fakes/billing';
import {
  createDevice,
  explainText,
  getPathname,
  launchApp,
  pressControl,
  restartApp,
  selectTab,
  typeText,
} from '../../support/app';
import { saveText } from '../../support/records';

let device;

beforeEach(() => {
  device = createDevice();
});

test('check 7: picking Korean opens Upgrade, and a purchase selects it and raises the limits', async () => {
  await launchApp(device);
  await selectTab('Settings');
  await pressControl(/Explanation language/);
  await pressControl('Korean, Locked', 'radio');
  expect(getPathname()).toBe('/upgrade');

  await pressControl(`Buy for ${FAKE_PRICE}`);
  await pressControl('Done');
  expect(screen.getByRole('radio', { name: 'Korean' })).toBeChecked();

  await restartApp(device);
  expect(screen.getAllByText('0 / 1,000')).toHaveLength(2);
});

test('check 8: Restore on a fresh install shows "Unlocked"', async () => {
  device.store.setItem(FAKE_PURCHASE_KEY, 'restorable');
  await launchApp(device);
  await selectTab('Settings');
  expect(screen.queryByText('Unlocked')).toBeNull();

  await pressControl('Restore purchase');
  expect(screen.getByRole('heading', { name: 'Unlocked' })).toBeVisible();
});

test('check 9: Ask AI app opens the share sheet with the Thai text, and sends nothing itself', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await launchApp(device);
  await explainText('ลืมร่มไว้ที่สนามบิน');
  expect(device.sharing.texts).toEqual([]);

  await pressControl('Ask AI app');
  expect(device.sharing.texts).toEqual([expect.stringContaining('ลืมร่มไว้ที่สนามบิน')]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 10: an empty app shows both empty states', async () => {
  await launchApp(device);
  await selectTab('Phrases');
  expect(getPathname()).toBe('/phrases');
  expect(screen.getByText('Select Thai text in the browser and tap Save.')).toBeVisible();

  await selectTab('Unknown Words');
  expect(getPathname()).toBe('/unknown-words');
  expect(screen.getByText('Words not found in the dictionary will appear here.')).toBeVisible();
});

test('check 11: a note persists after a restart, and deleting its phrase empties the list', async () => {
  await saveText(device.storage, 'ฝนตกหนัก');
  await launchApp(device);
  await selectTab('Phrases');
  await pressControl('ฝนตกหนัก');
  await typeText('Note', 'heavy rain');

  await restartApp(device);
  await selectTab('Phrases');
  await pressControl('ฝนตกหนัก');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('heavy rain');

  await pressControl('Delete');
  expect(getPathname()).toBe('/phrases');
  expect(screen.getByText('Select Thai text in the browser and tap Save.')).toBeVisible();
});
