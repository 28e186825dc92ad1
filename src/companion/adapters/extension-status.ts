import { Linking, Platform } from 'react-native';

import type { ExtensionSettingsModule } from '../../../modules/native-services';
import type { ExtensionStatusService } from '../services';

export function createExtensionStatus(settings: ExtensionSettingsModule): ExtensionStatusService {
  return {
    systemVersion: String(Platform.Version),
    isEnabled: () => settings.isExtensionEnabled(),
    async openSettings() {
      const isOpened = await settings.openExtensionSettings();
      if (!isOpened) await Linking.openSettings();
    },
  };
}
