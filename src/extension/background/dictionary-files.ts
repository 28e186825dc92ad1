import type { DictionaryFiles } from '../../core/services';

/** Reads the built dictionary. `getUrl` resolves a path within the bundle. */
export function createDictionaryFiles(getUrl: (path: string) => string): DictionaryFiles {
  const loadFile = async (name: string) => (await fetch(getUrl(`dictionary/${name}.json`))).json();
  return {
    loadLexicon: () => loadFile('lexicon'),
    loadGlossary: (language) => loadFile(`glossary-${language}`),
  };
}
