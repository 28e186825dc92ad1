import { bundledDictionaryFiles } from './bundled-dictionary';

const mockDownload = jest.fn();
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (moduleId) => ({ downloadAsync: () => mockDownload(moduleId) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));
jest.mock('../../../build/dictionary/lexicon.bin', () => 'lexicon');
jest.mock('../../../build/dictionary/glossary-ja.bin', () => 'ja');
jest.mock('../../../build/dictionary/glossary-en.bin', () => 'en');
jest.mock('../../../build/dictionary/glossary-zh.bin', () => 'zh');
jest.mock('../../../build/dictionary/glossary-ko.bin', () => 'ko');
jest.mock('../../../build/dictionary/glossary-fr.bin', () => 'fr');
jest.mock('../../../build/dictionary/glossary-de.bin', () => 'de');
jest.mock('../../../build/dictionary/glossary-es.bin', () => 'es');

test.each(['ja', 'en', 'zh', 'ko', 'fr', 'de', 'es'])(
  "reads the local file of %s's glossary",
  async (language) => {
    mockDownload.mockImplementation(async (moduleId) => ({ localUri: `file:///${moduleId}` }));
    expect(await bundledDictionaryFiles.loadGlossary(language)).toBe(
      `bytes of file:///${language}`,
    );
  },
);

test('rejects when an asset has no local file', async () => {
  mockDownload.mockResolvedValue({ localUri: null, name: 'lexicon' });
  await expect(bundledDictionaryFiles.loadLexicon()).rejects.toThrow('"lexicon" has no local file');
});
