import { LANGUAGES } from '../../engine/language';
import { createMlKitTranslation } from './ml-kit-translation';

function createService(initialModels = []) {
  const models = new Set(initialModels);
  const state = { publishedModels: null };
  const mlKit = {
    listDownloadedModels: async () => [...models].sort(),
    downloadModel: jest.fn(async (model) => void models.add(model)),
    deleteModel: async (model) => void models.delete(model),
    publishModels: jest.fn(async () => void (state.publishedModels = [...models].sort())),
    translate: async (text, source, target) => `${source}>${target} ${text}`,
  };
  return { translation: createMlKitTranslation(mlKit), mlKit, models, state };
}

const ignoreProgress = () => {};

test('launch publishes the models that the device has', () => {
  expect(createService(['th']).state.publishedModels).toEqual(['th']);
});

test('a language is downloaded only when ML Kit has all of its models', async () => {
  const { translation } = createService(['th', 'ja']);
  expect(await translation.isModelDownloaded('ja')).toBe(true);
  expect(await translation.isModelDownloaded('ko')).toBe(false);
});

test('translate passes the source and target languages', async () => {
  expect(await createService().translation.translate('猫', 'ja', 'ko')).toBe('ja>ko 猫');
});

describe('downloadModel', () => {
  test('reports each completed model', async () => {
    const onProgress = jest.fn();
    await createService().translation.downloadModel('ja', onProgress);
    expect(onProgress.mock.calls.flat()).toEqual(
      [0, 1, 2].map((completedModelCount) => ({ completedModelCount, requiredModelCount: 2 })),
    );
  });

  test('resumes at the first missing model', async () => {
    const { translation, mlKit } = createService(['th']);
    await translation.downloadModel('ko', ignoreProgress);
    expect(mlKit.downloadModel.mock.calls).toEqual([['ja'], ['ko']]);
  });

  test('publishes the downloaded models', async () => {
    const { translation, state } = createService();
    await translation.downloadModel('ja', ignoreProgress);
    expect(state.publishedModels).toEqual(['ja', 'th']);
  });

  test('succeeds when publishing fails', async () => {
    const { translation, mlKit } = createService();
    mlKit.publishModels.mockRejectedValue(new Error('disk full'));
    await translation.downloadModel('ja', ignoreProgress);
    expect(await translation.isModelDownloaded('ja')).toBe(true);
  });

  test('can be retried after a failure', async () => {
    const { translation, mlKit } = createService();
    mlKit.downloadModel.mockRejectedValueOnce(new Error('offline'));
    await expect(translation.downloadModel('ja', ignoreProgress)).rejects.toThrow('offline');
    await translation.downloadModel('ja', ignoreProgress);
    expect(await translation.isModelDownloaded('ja')).toBe(true);
  });

  test('downloads a shared model once for concurrent calls', async () => {
    const { translation, mlKit } = createService();
    await Promise.all(['ko', 'fr'].map((code) => translation.downloadModel(code, ignoreProgress)));
    expect(mlKit.downloadModel.mock.calls.flat()).toEqual(['th', 'ja', 'ko', 'fr']);
  });
});

describe('deleteModel', () => {
  test('removes the published copy', async () => {
    const { translation, state } = createService(['th', 'ja']);
    await translation.deleteModel('ja');
    expect(state.publishedModels).toEqual([]);
  });

  test('rejects when the published copy remains', async () => {
    const { translation, mlKit } = createService(['th', 'ja']);
    mlKit.publishModels.mockRejectedValue(new Error('no access'));
    await expect(translation.deleteModel('ja')).rejects.toThrow('no access');
  });

  test('leaves no model when every language is deleted concurrently', async () => {
    const { translation, models } = createService(['th', 'ja', 'ko', 'fr']);
    await Promise.all(LANGUAGES.map(translation.deleteModel));
    expect([...models]).toEqual([]);
  });
});
