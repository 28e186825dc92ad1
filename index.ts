import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';

import {
  extensionSettingsModule,
  storageLockModule,
  translationModule,
} from './modules/native-services';
import { alertDialogs } from './src/companion/adapters/alert-dialogs';
import { bundledDictionaryFiles } from './src/companion/adapters/bundled-dictionary';
import { createExtensionStatus } from './src/companion/adapters/extension-status';
import { createMlKitTranslation } from './src/companion/adapters/ml-kit-translation';
import { createMmkvStorage } from './src/companion/adapters/mmkv-storage';
import { shareSheet } from './src/companion/adapters/share-sheet';
import { createStoreKitBilling } from './src/companion/adapters/store-kit-billing';
import { systemSpeech } from './src/companion/adapters/system-speech';
import { systemClock } from './src/core/services';
import { createRoot } from './src/root';

registerRootComponent(
  createRoot({
    storage: createMmkvStorage(storageLockModule),
    translation: createMlKitTranslation(translationModule),
    dictionaryFiles: bundledDictionaryFiles,
    billing: createStoreKitBilling(),
    sharing: shareSheet,
    dialogs: alertDialogs,
    speech: systemSpeech,
    extensionStatus: createExtensionStatus(extensionSettingsModule),
    clock: systemClock,
    languageTags: getLocales().map(({ languageTag }) => languageTag),
  }),
);
