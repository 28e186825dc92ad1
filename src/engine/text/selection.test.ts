import { createSelection, hasThaiText } from './selection';

describe('hasThaiText', () => {
  test.each(['ไทย', 'price ๕', 'a ก b'])('accepts %s', (text) => {
    expect(hasThaiText(text)).toBe(true);
  });

  test.each(['English', '฿500', '\u0E49', ''])('rejects "%s"', (text) => {
    expect(hasThaiText(text)).toBe(false);
  });
});

describe('createSelection', () => {
  test('keeps 500 characters whole', () => {
    const text = 'ก'.repeat(500);
    expect(createSelection(text)).toEqual({ text, isShortened: false });
  });

  test('cuts 5 MB to 500 characters', () => {
    expect(createSelection('ก'.repeat(5_000_000))).toEqual({
      text: 'ก'.repeat(500),
      isShortened: true,
    });
  });

  test('counts code points', () => {
    expect(createSelection('😀'.repeat(501)).text).toBe('😀'.repeat(500));
  });

  test('does not separate a consonant from its marks', () => {
    expect(createSelection(`${'ก'.repeat(499)}ที่`).text).toBe('ก'.repeat(499));
  });

  test('does not separate a leading vowel from its consonant', () => {
    expect(createSelection(`${'ก'.repeat(499)}ไป`).text).toBe('ก'.repeat(499));
  });

  test('trims whitespace before counting', () => {
    expect(createSelection(`${' '.repeat(600)}ไทย\n`)).toEqual({ text: 'ไทย', isShortened: false });
  });
});
