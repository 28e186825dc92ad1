import type { NativeStackNavigationOptions } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { createExplanationBackend } from '../core/explanation/backend';
import { createDictionaryLoader } from '../core/explanation/dictionary-loader';
import { i18n } from '../core/i18n/i18n';
import { AppContext, type AppContextValue } from './app-context';
import { initializeAppLocales } from './i18n/app-locales';
import type { Services } from './services';
import { selectSettings } from './store/selectors';
import { createAppStore } from './store/store';

/** Creates the state of one app process, and returns the component that provides it. */
export function createAppProviders(
  services: Services,
  stackOptions?: NativeStackNavigationOptions,
) {
  initializeAppLocales(services.languageTags);
  const store = createAppStore(services);
  const loadDictionary = createDictionaryLoader(services.dictionaryFiles);
  const getSettings = async () => selectSettings(store.getState());
  const context: AppContextValue = {
    ...services,
    loadDictionary,
    backend: createExplanationBackend({ ...services, loadDictionary, getSettings }),
    sessions: new Map(),
    stackOptions,
  };

  return function AppProviders({ children }: PropsWithChildren) {
    return (
      <AppContext value={context}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n} defaultNS="app">
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </Provider>
      </AppContext>
    );
  };
}
