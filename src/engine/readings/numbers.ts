const THAI_ZERO_CODE = 0x0e50;
const DIGIT_READINGS = 'sǔːn nɯ̀ŋ sɔ̌ːŋ sǎːm sìː hâː hòk tɕèt pɛ̀ːt kâːw'.split(' ');
/** Indexed by the power of ten. */
const POWER_READINGS = ['', 'sìp', 'rɔ́ːj', 'pʰan', 'mɯ̀ːn', 'sɛ̌ːn'];
const MILLION_READING = 'láːn';
const POINT_READING = 'tɕùt';
/** An integer, optionally grouped by commas, with an optional fraction. */
const DECIMAL_NUMBER = /^(0|[1-9]\d{0,2}(?:,\d{3}){1,4}|[1-9]\d{0,14})(?:\.(\d+))?$/;

export function convertToArabicDigits(text: string): string {
  return text.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE));
}

const readDigits = (digits: string) => [...digits].map((digit) => DIGIT_READINGS[Number(digit)]!);

function readDigitAtPower(digit: number, power: number, hasHigherDigits: boolean): string[] {
  if (digit === 0) return [];
  if (power === 0) return [digit === 1 && hasHigherDigits ? 'ʔèt' : DIGIT_READINGS[digit]!];
  const powerReading = POWER_READINGS[power]!;
  if (power === 1 && digit === 1) return [powerReading];
  return [`${power === 1 && digit === 2 ? 'jîː' : DIGIT_READINGS[digit]}.${powerReading}`];
}

function readPositiveInteger(value: number): string[] {
  const millions = Math.floor(value / 1_000_000);
  const digits = [...String(value % 1_000_000)].map(Number);
  return [
    ...(millions > 0 ? [...readPositiveInteger(millions), MILLION_READING] : []),
    ...digits.flatMap((digit, index) =>
      readDigitAtPower(digit, digits.length - 1 - index, value > 9),
    ),
  ];
}

const readInteger = (value: number) => (value === 0 ? readDigits('0') : readPositiveInteger(value));

/** Returns the IPA of `digits`, which holds Arabic digits and the separators . , and :. */
export function readNumber(digits: string): string {
  const [, integer, fraction] = DECIMAL_NUMBER.exec(digits) ?? [];
  if (integer === undefined) {
    // Two-digit groups form a time or a date. Longer groups form a code, read digit by digit.
    const readGroup = (group: string) =>
      group.length <= 2 ? readInteger(Number(group)) : readDigits(group);
    return digits.split(/\D/).flatMap(readGroup).join(' ');
  }
  return [
    ...readInteger(Number(integer.replaceAll(',', ''))),
    ...(fraction ? [POINT_READING, ...readDigits(fraction)] : []),
  ].join(' ');
}
