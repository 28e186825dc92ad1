import { act, screen } from '@testing-library/react-native';

import { entitlementRecord, saveEntitlement } from '../../src/core/records/entitlement';
import { readEffectiveSettings, updateSettings } from '../../src/core/records/settings';
import { readRecord } from '../../src/core/records/snapshot';
import { FAKE_PRICE } from '../fakes/billing';
import {
  advanceTime,
  createDevice,
  launchApp,
  pressBarButton,
  pressControl,
  returnToForeground,
} from '../support/app';
import { createDate } from '../support/records';

const BUY_LABEL = `Buy for ${FAKE_PRICE}`;
let device;
const readIsOwned = async () => (await readRecord(device.storage, entitlementRecord)).plusOwned;
const readLanguage = async () => (await readEffectiveSettings(device.storage)).explanationLang;

async function pickKorean() {
  await launchApp(device);
  await pressControl(/Explanation language/);
  await pressControl('Korean, Locked', 'radio');
}

beforeEach(() => {
  device = createDevice();
});

test('Buy is disabled until the price arrives', async () => {
  device.scenario.billingDelayMs = 5000;
  await launchApp(device, '/upgrade');
  expect(screen.getByRole('button', { name: 'Loading the price…' })).toBeDisabled();
});

test('Retry loads the price after the store was unreachable', async () => {
  device.scenario.isOffline = true;
  await launchApp(device, '/upgrade');
  device.scenario.isOffline = false;
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test.each([
  ['pending', /Waiting for approval/],
  ['cancelled', /Purchase cancelled/],
  ['failed', /did not go through/],
])('a %s purchase is explained and unlocks nothing', async (purchaseOutcome, message) => {
  device.scenario.purchaseOutcome = purchaseOutcome;
  await launchApp(device, '/upgrade');
  await pressControl(BUY_LABEL);
  expect(screen.getByText(message)).toBeVisible();
  expect(await readIsOwned()).toBe(false);
});

test('Restore without a purchase says so', async () => {
  await launchApp(device, '/upgrade');
  await pressControl('Restore purchase');
  expect(screen.getByText(/Nothing to restore/)).toBeVisible();
});

test('a purchase that cannot be stored points to Restore', async () => {
  await launchApp(device, '/upgrade');
  device.scenario.isStorageFailing = true;
  await pressControl(BUY_LABEL);
  expect(screen.getByText(/could not be saved on this device/)).toBeVisible();
});

test('a later approval selects the language that led to Upgrade', async () => {
  device.scenario.purchaseOutcome = 'pending';
  await pickKorean();
  await pressControl(BUY_LABEL);
  await pressBarButton('Close');
  await act(() => device.billing.approvePendingPurchase());
  await advanceTime();
  expect(await readLanguage()).toBe('ko');
});

test('closing Upgrade forgets the language that led to it', async () => {
  await pickKorean();
  await pressBarButton('Close');
  await act(() => device.billing.approvePendingPurchase());
  await advanceTime();
  expect(await readLanguage()).toBe('ja');
});

test('a verification that started before a purchase does not undo it', async () => {
  await launchApp(device, '/upgrade');
  device.billing.verifyOwnership = () => new Promise((resolve) => setTimeout(resolve, 5000, false));
  await returnToForeground();
  await pressControl(BUY_LABEL);
  await advanceTime(5000);
  expect(await readIsOwned()).toBe(true);
});

describe('with a cached upgrade that the store does not confirm', () => {
  beforeEach(async () => {
    await saveEntitlement(device.storage, true, createDate());
    await updateSettings(device.storage, { explanationLang: 'ko' });
  });

  test('an unreachable store keeps it', async () => {
    device.scenario.isOffline = true;
    await launchApp(device);
    expect(await readIsOwned()).toBe(true);
  });

  test('a refund returns the language to Japanese', async () => {
    await launchApp(device);
    expect(screen.getAllByText('Thai → Japanese')[0]).toBeVisible();
  });
});
