import type { ExtensionStorage } from '../../src/extension/background/services';

export function createFakeExtensionStorage(): ExtensionStorage {
  const values = new Map<string, unknown>();
  return {
    getValue: async (key) => values.get(key),
    setValue: async (key, value) => void values.set(key, value),
  };
}
