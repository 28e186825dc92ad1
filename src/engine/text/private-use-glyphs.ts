/** For each Thai character, the positional glyphs that legacy Windows and Mac fonts give it. */
const GLYPHS_BY_CHARACTER = {
  '\u0E0D': '\uF70F\uF89A',
  '\u0E10': '\uF700\uF89E',
  '\u0E31': '\uF710\uF884',
  '\u0E34': '\uF701\uF885',
  '\u0E35': '\uF702\uF886',
  '\u0E36': '\uF703\uF887',
  '\u0E37': '\uF704\uF888',
  '\u0E38': '\uF718\uF89B',
  '\u0E39': '\uF719\uF89C',
  '\u0E3A': '\uF71A\uF89D',
  '\u0E47': '\uF712\uF889',
  '\u0E48': '\uF705\uF70A\uF713\uF88A\uF88B\uF88C',
  '\u0E49': '\uF706\uF70B\uF714\uF88D\uF88E\uF88F',
  '\u0E4A': '\uF707\uF70C\uF715\uF890\uF891\uF892',
  '\u0E4B': '\uF708\uF70D\uF716\uF893\uF894\uF895',
  '\u0E4C': '\uF709\uF70E\uF717\uF896\uF897\uF898',
  '\u0E4D': '\uF711\uF899',
};
const CHARACTERS_BY_GLYPH = new Map(
  Object.entries(GLYPHS_BY_CHARACTER).flatMap(([character, glyphs]) =>
    [...glyphs].map((glyph) => [glyph, character] as const),
  ),
);
const GLYPH_RUN = /[\uF700-\uF71A\uF884-\uF89E]+/g;

/** Replaces each private-use glyph next to Thai text by its character, keeping every index. */
export function replacePrivateUseGlyphs(text: string): string {
  return text.replace(GLYPH_RUN, (run, index: number) => {
    const neighbors = text.charAt(index - 1) + text.charAt(index + run.length);
    if (!/[ก-๛]/.test(neighbors)) return run;
    return run.replace(/./g, (glyph) => CHARACTERS_BY_GLYPH.get(glyph) ?? glyph);
  });
}
