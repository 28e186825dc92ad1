import { ScreenError } from '../companion/navigation/screen-error';

export { RootLayout as default } from '../companion/navigation/root-layout';

// The anchor puts the tabs under a screen that a link opens on a cold start.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenError };
