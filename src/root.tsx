import { ExpoRoot, type NativeStackNavigationOptions } from 'expo-router';

import { createAppProviders } from './companion/app-providers';
import type { Services } from './companion/services';

const routes = require.context('./app', true, /\.tsx$/);

/** `stackOptions` is added to the options of every stack screen, for example to draw its header. */
export function createRoot(services: Services, stackOptions?: NativeStackNavigationOptions) {
  const AppProviders = createAppProviders(services, stackOptions);
  return function Root() {
    return (
      <AppProviders>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
