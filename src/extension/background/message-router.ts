import * as v from 'valibot';

import { type Payload, PAYLOAD_SCHEMAS, type Reply, type RequestType } from '../protocol';
import { createRequestHandlers } from './request-handlers';
import type { BackgroundServices, SenderTab } from './services';

const requestSchema = v.object({
  type: v.picklist(Object.keys(PAYLOAD_SCHEMAS) as RequestType[]),
  payload: v.unknown(),
});

/** Returns the function that answers a content script's message. That function never rejects. */
export function createMessageRouter(services: BackgroundServices) {
  const handlers = createRequestHandlers(services);

  function handleRequest<Type extends RequestType>(type: Type, payload: unknown, tab: SenderTab) {
    return handlers[type](v.parse(PAYLOAD_SCHEMAS[type], payload) as Payload<Type>, tab);
  }

  return async (message: unknown, tab: SenderTab): Promise<Reply> => {
    try {
      const { type, payload } = v.parse(requestSchema, message);
      return { isOk: true, result: await handleRequest(type, payload, tab) };
    } catch (error) {
      return { isOk: false, error: String(error) };
    }
  };
}
