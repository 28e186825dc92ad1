import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveEntitlement } from '../../src/core/records/entitlement';
import { loadRecords } from '../../src/core/records/load-records';
import { FAKE_PRICE, FAKE_PURCHASE_KEY } from '../fakes/billing';
import { createFakeSpeech } from '../fakes/system';
import {
  advanceTime,
  createDevice,
  explainText,
  getPathname,
  launchApp,
  pressBarButton,
  pressControl,
  typeText,
} from '../support/app';
import { createDate, fillPhrases } from '../support/records';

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

test('a double tap on Explain counts an unknown word once', async () => {
  await launchApp(device);
  await typeText('Try it', UNKNOWN_WORD);
  const button = screen.getByRole('button', { name: 'Explain' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect((await loadRecords(device.storage)).unknownWords).toMatchObject([{ count: 1 }]);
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

test('Show all expands a long selection', async () => {
  const text = `แมว${'x'.repeat(300)}`;
  await openExplanation(text);
  expect(screen.getByText(text).props.numberOfLines).toBe(4);
  await pressControl('Show all');
  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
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

test('a full list offers no upgrade to its owner', async () => {
  device.store.setItem(FAKE_PURCHASE_KEY, 'verified');
  await saveEntitlement(device.storage, true, createDate());
  await fillPhrases(device.storage, 1000);
  await openExplanation('แมว');
  await pressControl('Save phrase');
  expect(screen.getByRole('button', { name: 'Delete old phrases' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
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
  await pressBarButton('Close');
  await pressControl('กิน');
  expect(screen.getByRole('heading', { name: 'กิน' })).toBeVisible();
});

test('Listen speaks the selection', async () => {
  await openExplanation('แมวกิน');
  await pressControl('Listen');
  expect(device.speech.spokenTexts).toEqual(['แมวกิน']);
});

test('Listen in a word detail speaks only the word', async () => {
  await openExplanation('แมวกิน');
  await pressControl('แมว');
  await pressControl('Listen');
  expect(device.speech.spokenTexts).toEqual(['แมว']);
});

test('Listen is absent without a Thai voice', async () => {
  device.speech = createFakeSpeech(false);
  await openExplanation('แมว');
  expect(screen.getByRole('button', { name: 'แมว' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
});

test('a phrase can be saved at the largest text size', async () => {
  device.fontScale = 3.5;
  await openExplanation('แมว');
  await pressControl('Save phrase');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
});
