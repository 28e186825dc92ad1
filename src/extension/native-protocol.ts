import * as v from 'valibot';

import { languageSchema } from '../core/records/schemas';

/** `models` lists the ML Kit models that `language` requires, so the handler needs no such rule. */
const languageRequestEntries = { language: languageSchema, models: v.array(v.string()) };

/**
 * The requests that the background page sends to the native handler, and their results.
 * A request is `{ type, ...request }`. Property lists cannot hold null, so an absent record and a
 * deletion leave `value` out.
 */
export const NATIVE_PROTOCOL = {
  readRecords: {
    request: v.object({ keys: v.array(v.string()) }),
    result: v.object({
      revision: v.number(),
      records: v.array(v.object({ key: v.string(), value: v.optional(v.string()) })),
    }),
  },
  commitWrites: {
    request: v.object({
      expectedRevision: v.number(),
      writes: v.array(v.object({ key: v.string(), value: v.optional(v.string()) })),
    }),
    result: v.object({ isCommitted: v.boolean() }),
  },
  isModelDownloaded: {
    request: v.object(languageRequestEntries),
    result: v.object({ isDownloaded: v.boolean() }),
  },
  /** Downloads the handler's own copy, without cellular access. It has no timeout. */
  downloadModel: { request: v.object(languageRequestEntries), result: v.object({}) },
  translate: {
    request: v.object({ text: v.string(), from: v.picklist(['th', 'ja']), to: languageSchema }),
    result: v.object({ translation: v.string() }),
  },
};

type NativeProtocol = typeof NATIVE_PROTOCOL;

type NativeRequestType = keyof NativeProtocol;

export type NativeRequest<Type extends NativeRequestType = NativeRequestType> = {
  [Key in Type]: { type: Key } & v.InferOutput<NativeProtocol[Key]['request']>;
}[Type];

export type NativeResult<Type extends NativeRequestType> = v.InferOutput<
  NativeProtocol[Type]['result']
>;

/** The handler answers every request with one of these. `error` never holds user text. */
export type NativeReply<Type extends NativeRequestType = NativeRequestType> =
  { result: NativeResult<Type> } | { error: string };
