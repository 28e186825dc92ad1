import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data');
export const BUILT_DICTIONARY_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/dictionary');
