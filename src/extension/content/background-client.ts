import { URL_SCHEME } from '../../core/app-links/urls';
import { withTimeout } from '../../core/timeout';
import type { Payload, Reply, RequestType, Results } from '../protocol';
import type { MessageChannel } from './services';

const MAX_ATTEMPT_COUNT = 3;
/** No attempt starts later than this after the first one. */
const RETRY_WINDOW_MS = 6000;
const RETRY_DELAY_MS = 100;

const DICTIONARY_TIMEOUT_MS = 4000;
// These exceed the background page's own timeouts, so that its answer arrives first.
const TRANSLATION_TIMEOUT_MS = 11_000;
const STORAGE_TIMEOUT_MS = 16_000;

interface RequestPolicy<Result> {
  timeoutMs: number;
  /** May throw for a malformed result. */
  isValid(result: Result): boolean;
}

const isEmpty = (result: unknown) => result === undefined || result === null;
const isBoolean = (result: unknown) => typeof result === 'boolean';
const isAppUrl = (url: string) => url.startsWith(`${URL_SCHEME}://`);

const POLICIES: { [Type in RequestType]: RequestPolicy<Results[Type]> } = {
  writeHeartbeat: { timeoutMs: STORAGE_TIMEOUT_MS, isValid: isEmpty },
  preloadDictionary: { timeoutMs: STORAGE_TIMEOUT_MS, isValid: isEmpty },
  recordLookup: { timeoutMs: STORAGE_TIMEOUT_MS, isValid: isEmpty },
  fillTranslation: { timeoutMs: STORAGE_TIMEOUT_MS, isValid: isEmpty },
  createAskUrl: { timeoutMs: STORAGE_TIMEOUT_MS, isValid: isAppUrl },
  createExplainUrl: { timeoutMs: STORAGE_TIMEOUT_MS, isValid: isAppUrl },
  forwardSelection: { timeoutMs: DICTIONARY_TIMEOUT_MS, isValid: isBoolean },
  downloadModel: { timeoutMs: TRANSLATION_TIMEOUT_MS, isValid: isBoolean },
  explainSelection: {
    timeoutMs: DICTIONARY_TIMEOUT_MS,
    isValid: (view) => [view.items, view.grammarPoints].every(Array.isArray) && !!view.selection,
  },
  describeWord: {
    timeoutMs: DICTIONARY_TIMEOUT_MS,
    isValid: (detail) => [detail.syllables, detail.senses, detail.parts].every(Array.isArray),
  },
  translateText: {
    timeoutMs: TRANSLATION_TIMEOUT_MS,
    isValid: (result) =>
      result.status === 'ok'
        ? typeof result.text === 'string'
        : ['modelMissing', 'downloadRequired', 'failed'].includes(result.status),
  },
  savePhrase: {
    timeoutMs: STORAGE_TIMEOUT_MS,
    isValid: ({ status }) => ['saved', 'alreadySaved', 'limitReached'].includes(status),
  },
};

export type SendRequest = <Type extends RequestType>(
  type: Type,
  payload: Payload<Type>,
) => Promise<Results[Type]>;

/** Retries a request whose reply is missing or malformed, as after iOS stopped the background. */
export function createBackgroundClient(sendMessage: MessageChannel): SendRequest {
  async function sendOnce<Type extends RequestType>(type: Type, payload: Payload<Type>) {
    const { timeoutMs, isValid }: RequestPolicy<Results[Type]> = POLICIES[type];
    const reply = (await withTimeout(sendMessage({ type, payload }), timeoutMs)) as Reply;
    if (reply.isOk === false) return reply;
    if (reply.isOk === true && isValid(reply.result as Results[Type])) return reply;
    throw new Error(`the reply to ${type} is malformed`);
  }

  return async (type, payload) => {
    const deadline = Date.now() + RETRY_WINDOW_MS;
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT && Date.now() < deadline; attempt++) {
      const reply = await sendOnce(type, payload).catch(() => null);
      if (reply?.isOk) return reply.result as Results[typeof type];
      if (reply) throw new Error(`${type} failed: ${reply.error}`);
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
    throw new Error(`the background page gave no valid reply to ${type}`);
  };
}
