import { fireEvent, screen } from '@testing-library/react-native';

import { saveEntitlement } from '../../src/core/records/entitlement';
import { loadRecords } from '../../src/core/records/load-records';
import {
  advanceTime,
  createDevice,
  deleteRow,
  launchApp,
  pressBarButton,
  pressControl,
  returnToForeground,
  selectTab,
  typeText,
} from '../support/app';
import {
  createDate,
  fillPhrases,
  fillUnknownWords,
  lookUpWords,
  saveText,
} from '../support/records';

let device;
const loadPhrases = async () => (await loadRecords(device.storage)).phrases;
const loadWords = async () => (await loadRecords(device.storage)).unknownWords;
const listRowLabels = (name) =>
  screen.queryAllByRole('button', { name }).map(({ props }) => props['aria-label']);

async function searchPhrases(text) {
  fireEvent(screen.UNSAFE_getByType('RNSSearchBar'), 'changeText', { nativeEvent: { text } });
  await advanceTime();
}

beforeEach(() => {
  device = createDevice();
});

describe('Phrases', () => {
  beforeEach(async () => {
    await fillPhrases(device.storage, 3);
    await launchApp(device, '/phrases');
  });

  test('shows a phrase that the extension saved, first, on return to the foreground', async () => {
    await saveText(device.storage, 'วลี ใหม่', 9);
    await returnToForeground();
    expect(listRowLabels(/วลี/)).toEqual(['วลี ใหม่', 'วลี 2', 'วลี 1', 'วลี 0']);
  });

  test('filters by the search text', async () => {
    await searchPhrases('１');
    expect(listRowLabels(/วลี/)).toEqual(['วลี 1']);
  });

  test('says when nothing matches', async () => {
    await searchPhrases('cat');
    expect(screen.getByText('No results')).toBeVisible();
  });

  test('quotes only the start of a long query', async () => {
    await searchPhrases('x'.repeat(100_000));
    expect(screen.getByText(/“x{40}…”/)).toBeVisible();
  });

  test('deletes a row', async () => {
    await deleteRow('วลี 1');
    expect(listRowLabels(/วลี/)).toEqual(['วลี 2', 'วลี 0']);
  });

  test('restores a deleted phrase with the note that was just typed', async () => {
    await pressControl('วลี 1');
    await typeText('Note', 'keep');
    await pressControl('Delete');
    await pressControl('Undo');
    expect((await loadPhrases())[1]).toMatchObject({ thai: 'วลี 1', note: 'keep' });
  });

  test('cuts a note at 500 code points', async () => {
    await pressControl('วลี 2');
    await typeText('Note', '😀'.repeat(501));
    expect((await loadPhrases())[0].note).toBe('😀'.repeat(500));
  });

  test('saves a failed note on Retry', async () => {
    await pressControl('วลี 2');
    device.scenario.isStorageFailing = true;
    await typeText('Note', 'keep');
    device.scenario.isStorageFailing = false;
    await pressControl('Retry');
    expect((await loadPhrases())[0].note).toBe('keep');
  });

  test('gives a phrase its translation when it is opened with the model ready', async () => {
    await device.translation.downloadModel('ja', () => {});
    await pressControl('วลี 2');
    expect((await loadPhrases())[0].translation).toBe('[ja] วลี 2');
  });

  test('exports every phrase, also during a search', async () => {
    await searchPhrases('1');
    await pressBarButton('Export for Anki');
    expect(device.sharing.files[0].content.match(/^วลี/gm)).toHaveLength(3);
  });

  test('exports again after a share that never settles', async () => {
    const shareFile = jest
      .spyOn(device.sharing, 'shareFile')
      .mockReturnValue(new Promise(() => {}));
    await pressBarButton('Export for Anki');
    await pressBarButton('Export for Anki');
    expect(shareFile).toHaveBeenCalledTimes(2);
  });
});

describe('Unknown Words', () => {
  beforeEach(async () => {
    await lookUpWords(device.storage, ['คำเก่า'], 1);
    await lookUpWords(device.storage, ['คำเก่า'], 2);
    await lookUpWords(device.storage, ['คำใหม่'], 3);
    await launchApp(device);
    await selectTab('Unknown Words');
  });

  test.each([
    ['By date', ['คำใหม่', 'คำเก่า']],
    ['By count', ['คำเก่า', 'คำใหม่']],
  ])('sorts %s', async (order, expected) => {
    await pressControl(order, 'radio');
    expect(listRowLabels(/คำ/)).toEqual(expected);
  });

  test('deletes a row', async () => {
    await deleteRow('คำเก่า');
    expect(await loadWords()).toMatchObject([{ word: 'คำใหม่' }]);
  });

  test.each([
    [true, 0],
    [false, 2],
  ])('after Clear All confirmed with %s, holds %i words', async (answer, wordCount) => {
    device.dialogs.answers.push(answer);
    await pressBarButton('Clear All');
    expect(await loadWords()).toHaveLength(wordCount);
  });

  test('opens a word without counting it', async () => {
    await lookUpWords(device.storage, ['เกล็อฟซ์'], 4);
    await returnToForeground();
    await pressControl('เกล็อฟซ์');
    expect(screen.getByText('Reference translation')).toBeVisible();
    expect((await loadWords())[0]).toMatchObject({ word: 'เกล็อฟซ์', count: 1 });
  });
});

test('after a refund, both lists keep their records and say why they are full', async () => {
  await saveEntitlement(device.storage, true, createDate());
  await fillPhrases(device.storage, 22);
  await fillUnknownWords(device.storage, 33);
  await launchApp(device);
  expect(screen.getByText('22 / 20')).toBeVisible();
  expect(screen.getByText('33 / 30')).toBeVisible();
  expect(screen.getAllByText('Above the free limit')).toHaveLength(2);
});
