import path from 'node:path';

import { DATA_DIRECTORY } from '../../scripts/paths';
import { readTsvFile } from '../../scripts/tsv';
import { findToken } from '../../test/support/engine';
import { getSense } from './token';

const examples = readTsvFile(path.join(DATA_DIRECTORY, 'senses-examples.tsv'), [
  'sentence',
  'word',
  'sense',
]);

describe('content-word senses', () => {
  test.each(examples)(
    'selects $sense for $word in $sentence',
    async ({ sentence, word, sense }) => {
      const { key, pos } = getSense(await findToken(sentence, word));

      expect([key, pos]).toContain(sense);
    },
  );

  test.each([
    ['สระ', 'sàʔ', 'ในสระมีปลาหลายตัว'],
    ['สระ', 'sà.ràʔ', 'คำนี้สะกดด้วยสระอะไร'],
    ['เพลา', 'pʰlaw', 'ช่างเปลี่ยนเพลาล้อหลัง'],
    ['เพลา', 'pʰeː.laː', 'พระองค์เสด็จออกในเพลาเช้า'],
    ['แหน', 'nɛ̌ː', 'แหนลอยเต็มผิวน้ำ'],
    ['แหน', 'hɛ̌ːn', 'เศรษฐีแหนสมบัติไว้คนเดียว'],
  ])('reads the homograph %s as %s in %s', async (word, expectedIpa, sentence) => {
    expect((await findToken(sentence, word)).ipa).toBe(expectedIpa);
  });
});
