// Version 1.5.1 has no types. Version 1.6.0 has them, and crashes Node 20.
declare module 'fs-native-extensions' {
  export function waitForLockSync(descriptor: number): void;
}
