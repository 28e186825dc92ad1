import './controls.css';
import './header.css';
import './overlays.css';

import { resolveInterfaceLanguage } from '../../src/core/i18n/i18n';
import { createRoot } from '../../src/root';
import { ThemeVariables } from '../theme-variables';
import { createPreviewServices } from './preview-services';
import { Header } from './header';

/** The app writes these on each return to the foreground, so two tabs would notify each other. */
const SELF_WRITTEN_KEYS = ['revision', 'entitlement'];

const WRITE_DEBOUNCE_MS = 100;
/** react-native-web derives AppState from one of these, depending on the browser. */
const VISIBILITY_EVENTS = ['visibilitychange', 'webkitvisibilitychange'];

/** The app is always visible here, so a write by another page counts as a return to the foreground. */
function simulateForegroundOnWrites() {
  let timer: number | undefined;
  addEventListener('storage', ({ key }) => {
    if (SELF_WRITTEN_KEYS.includes(key ?? '')) return;
    clearTimeout(timer);
    timer = window.setTimeout(() => {
      for (const type of VISIBILITY_EVENTS) document.dispatchEvent(new Event(type));
    }, WRITE_DEBOUNCE_MS);
  });
}

/** The app with fake services, and stand-ins for what iOS draws around its screens. */
export function createAppPreview() {
  const services = createPreviewServices();
  const Root = createRoot(services, { header: (props) => <Header {...props} /> });
  document.documentElement.lang = resolveInterfaceLanguage(services.languageTags);

  simulateForegroundOnWrites();

  return function AppPreview() {
    return (
      <>
        <ThemeVariables />
        <Root />
        <div className="status-bar" aria-hidden>
          9:41
          <svg viewBox="0 0 74 14" width="74" height="14" fill="currentColor">
            <path d="M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3zM33 13l-8-8a11.3 11.3 0 0 1 16 0z" />
            <rect
              x="47.5"
              y="1"
              width="23"
              height="12"
              rx="3.5"
              fill="none"
              stroke="currentColor"
            />
            <rect x="49.5" y="3" width="19" height="8" rx="2" />
            <rect x="72" y="5" width="1.5" height="4" rx="1" />
          </svg>
        </div>
      </>
    );
  };
}
