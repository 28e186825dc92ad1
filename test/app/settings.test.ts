import { fireEvent, screen } from '@testing-library/react-native';

import { dictionaryStatistics } from '../../src/companion/features/about/dictionary-statistics';
import { advanceTime, createDevice, launchApp, pressControl, selectTab } from '../support/app';

beforeEach(async () => {
  await launchApp(createDevice());
  await selectTab('Settings');
});

test('switching katakana off removes it from the sample', async () => {
  expect(screen.getByText('チャン')).toBeVisible();
  fireEvent(screen.getByRole('switch', { name: 'Katakana' }), 'valueChange', false);
  await advanceTime();
  expect(screen.queryByText('チャン')).toBeNull();
});

test('About says who wrote the dictionary', async () => {
  await pressControl('About');
  expect(screen.getByText(/An AI model wrote.*No native speaker has reviewed/)).toBeVisible();
});

test('About counts the words of the built dictionary', async () => {
  await pressControl('About');
  expect(screen.getByText(dictionaryStatistics.coreEntryCount.toLocaleString('en'))).toBeVisible();
});

test('a package in Licenses shows its copyright notice and terms', async () => {
  await pressControl('About');
  await pressControl('Licenses');
  await pressControl(/@babel\/runtime/);
  expect(screen.getByText(/Copyright.*Permission is hereby granted/s)).toBeVisible();
});
