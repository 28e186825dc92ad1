import type {
  Confirmation,
  DialogService,
  ExtensionStatusService,
  SharingService,
} from '../../src/companion/services';
import type { SpeechService } from '../../src/core/services';

/** Records each confirmation, and answers with the next of `answers`, or with Cancel. */
export function createFakeDialogs() {
  const confirmations: Confirmation[] = [];
  const answers: boolean[] = [];
  const service: DialogService = {
    async confirm(confirmation) {
      confirmations.push(confirmation);
      return answers.shift() ?? false;
    },
  };
  return { ...service, confirmations, answers };
}

/** Records what each share sheet offers. */
export function createFakeSharing() {
  const texts: string[] = [];
  const files: { name: string; content: string }[] = [];
  const service: SharingService = {
    shareText: async (text) => void texts.push(text),
    shareFile: async (file) => void files.push(file),
  };
  return { ...service, texts, files };
}

export function createFakeSpeech(hasVoice = true) {
  const spokenTexts: string[] = [];
  const service: SpeechService = {
    hasThaiVoice: async () => hasVoice,
    speak: (text) => void spokenTexts.push(text),
    stop() {},
  };
  return { ...service, spokenTexts };
}

export function createFakeExtensionStatus(): ExtensionStatusService {
  return { systemVersion: '18.0', isEnabled: async () => null, openSettings: async () => {} };
}
