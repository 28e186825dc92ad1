// Reads JSON Lines of {"text", "language"} on stdin and writes one explanation a line on stdout.
import readline from 'node:readline';

import * as v from 'valibot';

import { createDictionaryLoader, type Dictionary } from '../src/core/explanation/dictionary-loader';
import { getTokenMeaning } from '../src/core/explanation/meanings';
import { languageSchema } from '../src/core/records/schemas';
import { analyzeSelection } from '../src/engine/analyze';
import { convertToKatakana } from '../src/engine/readings/katakana';
import { getPartOfSpeech } from '../src/engine/token';
import { builtDictionaryFiles } from './built-dictionary';

const requestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ text: v.string(), language: v.optional(languageSchema, 'ja') }),
);

function explainText(text: string, dictionary: Dictionary) {
  const { lexicon } = dictionary;
  const analysis = analyzeSelection({ text, isShortened: false }, lexicon);
  const tokens = analysis.tokens.map((token, index) => {
    const { surface, entry, ipa, kind } = token;
    const hasMeaning = kind !== 'unknown' && (ipa !== null || kind === 'name');
    return {
      surface,
      entryId: entry?.id ?? null,
      source: entry?.source ?? 'none',
      pos: getPartOfSpeech(token),
      katakana: ipa && convertToKatakana(ipa),
      ipa,
      meaning: hasMeaning ? getTokenMeaning(analysis.tokens, index, dictionary).text : null,
      parts: entry ? lexicon.getSmallestParts(entry) : [],
    };
  });
  const grammarPoints = analysis.grammarPoints.map(({ ruleId }) => ruleId);
  return { tokens, grammarPoints, unknownWords: analysis.unknownWords };
}

async function explainLines(): Promise<void> {
  const loadDictionary = createDictionaryLoader(builtDictionaryFiles);
  let lineNumber = 0;
  for await (const line of readline.createInterface({ input: process.stdin })) {
    lineNumber++;
    if (line.trim() === '') continue;
    const request = v.safeParse(requestSchema, line.trim());
    if (!request.success) throw new Error(`line ${lineNumber}: ${v.summarize(request.issues)}`);
    const { text, language } = request.output;
    console.log(JSON.stringify(explainText(text, await loadDictionary(language))));
  }
}

explainLines().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
