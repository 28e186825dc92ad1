import { createDictionaryFiles } from '../../src/extension/background/dictionary-files';

/** The copy of the dictionary that `npm run build:article` serves. The app preview reads it too. */
export const articleDictionaryFiles = createDictionaryFiles((path) => `/article/${path}`);
