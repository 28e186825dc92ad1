import { normalizeText } from './normalize';

test.each([
  ['zero-width characters', 'โรง\u200Bพยา\u2060บาล', 'โรงพยาบาล'],
  ['a soft hyphen', 'มหา\u00ADชน', 'มหาชน'],
  ['sara am as ring, tone, aa', 'น\u0E4D\u0E49\u0E32', 'น้ำ'],
  ['sara am as tone, ring, aa', 'น\u0E49\u0E4D\u0E32', 'น้ำ'],
  ['sara am with a repeated ring', 'น\u0E4D\u0E4D\u0E49\u0E32', 'น้ำ'],
  ['sara am that lost its ring in a PDF', 'ท \u0E32งาน', 'ทำงาน'],
  ['a tone mark after sara am', 'น\u0E33\u0E49', 'น้ำ'],
  ['two sara e', '\u0E40\u0E40มว', 'แมว'],
  ['a tone mark before its vowel', 'ท\u0E48\u0E35', 'ที่'],
  ['a doubled mark', 'ไม\u0E48\u0E48', 'ไม่'],
  ['a stretched vowel', 'มาาาาก', 'มาก'],
  ['lakkhangyao for sara aa', 'ม\u0E45ก', 'มาก'],
  ['Windows private-use glyphs', 'ไม\uF70Aได\uF70B', 'ไม่ได้'],
  ['Mac private-use glyphs', 'ป\uF886', 'ปี'],
  ['a space before a mark', 'ห \u0E49อง', 'ห้อง'],
  ['a space before mai yamok', 'ช้า ๆ', 'ช้าๆ'],
])('repairs %s', (_kind, typedText, expectedText) => {
  expect(normalizeText(typedText).text).toBe(expectedText);
});

test('leaves private-use characters outside Thai text untouched', () => {
  expect(normalizeText('a\uF70Ab').text).toBe('a\uF70Ab');
});

test('maps each index back to the typed text', () => {
  expect(normalizeText('\u0E40\u0E40ม\u200Bว').typedOffsets).toEqual([0, 2, 4, 5]);
});
