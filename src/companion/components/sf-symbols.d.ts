import 'sf-symbols-typescript';

declare module 'sf-symbols-typescript' {
  /** Makes a symbol that iOS 17.2, the deployment target, lacks a type error. */
  interface Overrides {
    SFSymbolsVersion: '5.1';
  }
}
