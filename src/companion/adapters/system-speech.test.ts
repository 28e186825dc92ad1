import * as Speech from 'expo-speech';

import { systemSpeech } from './system-speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  [['ja-JP', 'th-TH'], true],
  [['ja-JP'], false],
])('hasThaiVoice with the voices %j is %s', async (languages, expectedResult) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue(languages.map((language) => ({ language })));
  expect(await systemSpeech.hasThaiVoice()).toBe(expectedResult);
});

test('speak uses the Thai voice', () => {
  systemSpeech.speak('แมว');
  expect(Speech.speak).toHaveBeenCalledWith('แมว', expect.objectContaining({ language: 'th-TH' }));
});

test('speak first interrupts earlier speech', () => {
  systemSpeech.speak('แมว');
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});
