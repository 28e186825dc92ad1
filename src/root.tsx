import { ExpoRoot, type NativeStackNavigationOptions } from 'expo-router';

import { AppProviders } from './companion/app-providers';
import type { Services } from './companion/services';

const routes = require.context('./app', true, /\.tsx$/);

/** `stackOptions` is added to the options of every stack screen, for example to replace the header. */
export function createRoot(services: Services, stackOptions?: NativeStackNavigationOptions) {
  return function Root() {
    return (
      <AppProviders services={services} stackOptions={stackOptions}>
        <ExpoRoot context={routes} config={{ sitemap: false }} />
      </AppProviders>
    );
  };
}
