import { Linking } from 'react-native';

import { createExtensionStatus } from './extension-status';

const openAppSettings = jest.spyOn(Linking, 'openSettings');

beforeEach(() => {
  openAppSettings.mockReset().mockResolvedValue();
});

test.each([true, false, null])('isEnabled passes on %s', async (state) => {
  const status = createExtensionStatus({ isExtensionEnabled: async () => state });
  expect(await status.isEnabled()).toBe(state);
});

test("openSettings prefers the extension's own page", async () => {
  await createExtensionStatus({ openExtensionSettings: async () => true }).openSettings();
  expect(openAppSettings).not.toHaveBeenCalled();
});

test("openSettings falls back to the app's page", async () => {
  await createExtensionStatus({ openExtensionSettings: async () => false }).openSettings();
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});
