import type { SpeechService } from '../../core/services';

const SPEECH_RATE = 0.85;
const VOICE_LIST_TIMEOUT_MS = 1000;

/** A remote voice would send the text to a server. */
const findThaiVoice = () =>
  speechSynthesis.getVoices().find(({ lang, localService }) => localService && /^th\b/.test(lang));

/** The voice list is empty until the browser has loaded it. */
function waitForVoices(): Promise<unknown> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(VOICE_LIST_TIMEOUT_MS);
    signal.addEventListener('abort', resolve);
    speechSynthesis.addEventListener('voiceschanged', resolve, { signal });
  });
}

let activeUtterance: SpeechSynthesisUtterance | null = null;

export const webSpeech: SpeechService = {
  async hasThaiVoice() {
    if (speechSynthesis.getVoices().length === 0) await waitForVoices();
    return findThaiVoice() !== undefined;
  },
  speak(text) {
    const voice = findThaiVoice();
    if (!voice) return;
    const utterance = new SpeechSynthesisUtterance(text);
    Object.assign(utterance, { voice, lang: voice.lang, rate: SPEECH_RATE });
    utterance.onend = () => {
      if (activeUtterance === utterance) activeUtterance = null;
    };
    activeUtterance = utterance;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },
  stop() {
    // The queue is shared with the page, whose own speech must continue.
    if (activeUtterance) speechSynthesis.cancel();
    activeUtterance = null;
  },
};
