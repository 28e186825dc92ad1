import { fireEvent, screen } from '@testing-library/react-native';

import { loadRecords } from '../../src/core/records/load-records';
import { FAKE_PRICE } from '../fakes/billing';
import { createFakeSpeech } from '../fakes/system';
import {
  advanceTime,
  createDevice,
  explainText,
  getPathname,
  launchApp,
  pressControl,
  selectTab,
} from '../support/app';
import { fillPhrases } from '../support/records';

const UNKNOWN_WORD = 'เกล็อฟซ์';
let device;

async function openExplanation(text) {
  await launchApp(device);
  await explainText(text);
}

beforeEach(() => {
  device = createDevice();
});

test('the translation appears once the offered model has downloaded', async () => {
  device.dialogs.answers.push(true);
  await openExplanation('แมว');
  await pressControl('Download translation model');
  expect(screen.getByText('[ja] แมว')).toBeVisible();
});

test('an unknown word counts once, although the explanation reloads', async () => {
  device.dialogs.answers.push(true);
  await openExplanation(UNKNOWN_WORD);
  await pressControl('Download translation model');
  expect((await loadRecords(device.storage)).unknownWords).toMatchObject([
    { word: UNKNOWN_WORD, count: 1 },
  ]);
});

test('a failed translation can be retried', async () => {
  await device.translation.downloadModel('ja', () => {});
  device.scenario.isTranslationFailing = true;
  await openExplanation('แมว');
  device.scenario.isTranslationFailing = false;
  await pressControl('Retry');
  expect(screen.getByText('[ja] แมว')).toBeVisible();
});

test('a long text is shortened with a note', async () => {
  await openExplanation(`แมว${'x'.repeat(600)}`);
  expect(screen.getByText('Selection shortened to 500 characters')).toBeVisible();
});

test('a failed save is reported', async () => {
  await openExplanation('แมว');
  device.scenario.isStorageFailing = true;
  await pressControl('Save phrase');
  expect(screen.getByText('The phrase could not be saved.')).toBeVisible();
});

describe('at the phrase limit', () => {
  beforeEach(async () => {
    await fillPhrases(device.storage, 20);
    await openExplanation('แมว');
    await pressControl('Save phrase');
  });

  test('Delete old phrases opens Phrases', async () => {
    await pressControl('Delete old phrases');
    expect(getPathname()).toBe('/phrases');
  });

  test('the phrase can be saved after upgrading', async () => {
    await pressControl('Upgrade');
    await pressControl(`Buy for ${FAKE_PRICE}`);
    await pressControl('Done');
    await pressControl('Save phrase');
    expect((await loadRecords(device.storage)).phrases).toHaveLength(21);
  });
});

test('a part of a compound opens its own detail', async () => {
  await openExplanation('รถไฟ');
  await pressControl('รถไฟ');
  await pressControl('ไฟ');
  expect(screen.getByRole('heading', { name: 'ไฟ' })).toBeVisible();
});

test('a second word does not show the detail of the first', async () => {
  await openExplanation('แมวกิน');
  await pressControl('แมว');
  await pressControl('Close');
  await pressControl('กิน');
  expect(screen.getByRole('heading', { name: 'กิน' })).toBeVisible();
});

test('Listen speaks the selection, and in a detail the word', async () => {
  await openExplanation('แมวกิน');
  await pressControl('Listen');
  await pressControl('แมว');
  await pressControl('Listen');
  expect(device.speech.spokenTexts).toEqual(['แมวกิน', 'แมว']);
});

test('Listen is absent without a Thai voice', async () => {
  device.speech = createFakeSpeech(false);
  await openExplanation('แมว');
  expect(screen.getByRole('button', { name: 'แมว' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
});

test('switching katakana off removes it from the sample', async () => {
  await launchApp(device);
  await selectTab('Settings');
  expect(screen.getByText('チャン')).toBeVisible();
  fireEvent(screen.getByRole('switch', { name: 'Katakana' }), 'valueChange', false);
  await advanceTime();
  expect(screen.queryByText('チャン')).toBeNull();
});

test('a phrase can be saved at the largest text size', async () => {
  device.fontScale = 3.5;
  await openExplanation('แมว');
  await pressControl('Save phrase');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
});
