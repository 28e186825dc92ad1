import * as Speech from 'expo-speech';

import type { SpeechService } from '../../core/services';

const THAI_LANGUAGE_TAG = 'th-TH';

/** AVSpeechSynthesizer, whose voices all run on the device. */
export const systemSpeech: SpeechService = {
  async hasThaiVoice() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some(({ language }) => language === THAI_LANGUAGE_TAG);
  },
  speak(text) {
    void Speech.stop();
    // iOS then manages a separate audio session, which ducks other audio instead of stopping it.
    Speech.speak(text, { language: THAI_LANGUAGE_TAG, useApplicationAudioSession: false });
  },
  stop: () => void Speech.stop(),
};
