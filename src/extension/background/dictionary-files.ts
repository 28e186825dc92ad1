import type { DictionaryFiles } from '../../core/services';

/** Reads the built dictionary. `getUrl` resolves a path within the bundle. */
export function createDictionaryFiles(getUrl: (path: string) => string): DictionaryFiles {
  async function loadFile(name: string) {
    const response = await fetch(getUrl(`dictionary/${name}.bin`));
    return new Uint8Array(await response.arrayBuffer());
  }
  return {
    loadLexicon: () => loadFile('lexicon'),
    loadGlossary: (language) => loadFile(`glossary-${language}`),
  };
}
