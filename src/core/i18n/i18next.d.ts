import 'i18next';

import type { en } from './explanation/en';

declare global {
  /** The typed namespaces. The companion app merges its own into this interface. */
  interface LocaleNamespaces {
    explanation: typeof en;
  }
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: LocaleNamespaces;
  }
}
