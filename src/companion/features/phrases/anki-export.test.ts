import * as fc from 'fast-check';

import { loadDictionary } from '../../../../test/support/engine';
import { createAnkiExport, escapeField } from './anki-export';

async function exportFields(phrase) {
  const { lexicon } = await loadDictionary('en');
  const phrases = [{ translation: '', note: '', ...phrase }];
  const content = await createAnkiExport(phrases, lexicon, 'reference only');
  return content.split('\n').at(-2).split('\t');
}

/** What Anki displays for an HTML field. */
const decodeField = (field) =>
  field.replaceAll('<br>', '\n').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

const textArbitrary = fc.string({ unit: fc.constantFrom(...'ก=+-@#&<>"[{;\t\n br9') });

test('a line has the Thai text, both readings, the labeled translation and the note', async () => {
  expect(await exportFields({ thai: 'มา', translation: 'come', note: 'verb' })).toEqual([
    'มา',
    'マー',
    'maː',
    'come<br>(reference only)',
    'verb',
  ]);
});

test('a missing translation gets no label', async () => {
  expect((await exportFields({ thai: 'มา' }))[3]).toBe('');
});

test('a field decodes to the text as typed', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => decodeField(escapeField(text)) === text),
    { seed: 1 },
  );
});

test('a field holds no separator, markup or leading formula character', () => {
  const isInert = (field) => !/^[\s=+@#-]|[\t\n"<>[{]/.test(field.replaceAll('<br>', '_'));
  fc.assert(
    fc.property(textArbitrary, (text) => isInert(escapeField(text))),
    { seed: 1 },
  );
});
