import { hasRequiredModels, listRemovableModels, listRequiredModels } from './translation-models';

test.each([
  ['en', ['th']],
  ['ja', ['th', 'ja']],
  ['ko', ['th', 'ja', 'ko']],
])('%s requires %j', (language, expectedModels) => {
  expect(listRequiredModels(language)).toEqual(expectedModels);
});

test('a language lacking the Japanese model is not downloaded', () => {
  expect(hasRequiredModels('ko', ['th', 'ko'])).toBe(false);
});

describe('listRemovableModels', () => {
  test('removes every model of the only download', () => {
    expect(listRemovableModels('ko', ['ja', 'ko', 'th'])).toEqual(['ko', 'ja', 'th']);
  });

  test('keeps the models that another language shares', () => {
    expect(listRemovableModels('ko', ['fr', 'ja', 'ko', 'th'])).toEqual(['ko']);
  });

  test('keeps Japanese while a paid language requires it', () => {
    expect(listRemovableModels('ja', ['ja', 'ko', 'th'])).toEqual([]);
  });

  test('removes the models of an interrupted download', () => {
    expect(listRemovableModels('ko', ['th'])).toEqual(['th']);
  });
});
