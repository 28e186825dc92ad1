import * as v from 'valibot';

import type { TranslationResult } from '../core/explanation/backend';
import type { ExplanationView, WordDetailView } from '../core/explanation/view-model';
import { type SaveResult, selectionTextSchema } from '../core/records/phrases';
import { languageSchema } from '../core/records/schemas';

// The content script imports only this file's types, which keeps valibot out of every page.

const selectionSchema = v.object({ text: selectionTextSchema, isShortened: v.boolean() });
const lookupSchema = v.object({ selection: selectionSchema, operationId: v.string() });
const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const translationEntries = {
  thai: selectionTextSchema,
  translation: v.string(),
  lang: languageSchema,
};

/** The payload of each request from a content script. Every request is safe to repeat. */
export const PAYLOAD_SCHEMAS = {
  writeHeartbeat: v.null(),
  /** Loads the dictionary and refreshes the settings before the tap, and on a return to the page. */
  preloadDictionary: v.null(),
  forwardSelection: lookupSchema,
  explainSelection: selectionSchema,
  describeWord: v.union([
    v.object({ selection: selectionSchema, tokenIndex: indexSchema }),
    v.object({ entryId: indexSchema }),
  ]),
  translateText: v.object({ text: v.string(), from: v.picklist(['th', 'ja']), to: languageSchema }),
  downloadModel: languageSchema,
  recordLookup: lookupSchema,
  savePhrase: v.object({ id: v.string(), ...translationEntries }),
  fillTranslation: v.object(translationEntries),
  createAskUrl: v.object({ text: selectionTextSchema, language: languageSchema }),
  createExplainUrl: selectionSchema,
};

export interface Results {
  writeHeartbeat: void;
  preloadDictionary: void;
  /** False when the top frame has no content script. */
  forwardSelection: boolean;
  explainSelection: ExplanationView;
  describeWord: WordDetailView;
  /** `downloadRequired`: the app has the model, and the handler has no copy of it. */
  translateText: TranslationResult | { status: 'downloadRequired' };
  /** False while the download continues. Repeat the request to keep waiting. */
  downloadModel: boolean;
  recordLookup: void;
  savePhrase: SaveResult;
  fillTranslation: void;
  createAskUrl: string;
  createExplainUrl: string;
}

export type RequestType = keyof typeof PAYLOAD_SCHEMAS;

export type Payload<Type extends RequestType> = v.InferOutput<(typeof PAYLOAD_SCHEMAS)[Type]>;

export interface Request<Type extends RequestType = RequestType> {
  type: Type;
  payload: Payload<Type>;
}

export type Reply = { isOk: true; result: unknown } | { isOk: false; error: string };

/** One tap on the button. Its unknown words count once, however often it is delivered. */
export type SelectionLookup = v.InferOutput<typeof lookupSchema>;

/** From the background page to content scripts, which acknowledge it with `true`. */
export type TabMessage =
  { type: 'openPanel'; lookup: SelectionLookup } | { type: 'reloadExplanation' };
