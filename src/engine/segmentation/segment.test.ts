import { segmentText } from '../../../test/support/engine';

describe('stretched letters', () => {
  test.each([
    ['inside a word', 'ร้ออออนมาก', 'ร้อน·มาก'],
    ['inside a compound', 'สุดยอออออด', 'สุดยอด'],
    ['both inside a word and at its end', 'ชออออบบบบ', 'ชอบ'],
    [
      'at the end of a word when the next word starts with them',
      'หิวมากกกกลัวเป็นลม',
      'หิว·มาก·กลัว·เป็นลม',
    ],
  ])('are read once %s', async (_case, text, expectedWords) => {
    expect(await segmentText(text)).toBe(expectedWords);
  });

  test('are not assumed where two words meet', async () => {
    expect(await segmentText('รอออก')).toBe('รอ·ออก');
  });
});

describe('compounds', () => {
  test.each([
    ['ข้อสอบยากจนต้องเดา', 'ยาก·จน'],
    ['เขามาลาครู', 'มา·ลา'],
    ['มีคนขับรถชนกำแพง', 'คน·ขับรถ'],
    ['แม่ถามว่าที่พูดจริงไหม', 'ว่า·ที่'],
    ['บริเวณที่ดินทรุด', 'ที่·ดิน'],
    ['ลองมาหลายครั้งละ', 'ครั้ง·ละ'],
    ['ฉันต้องการเงิน', 'ต้องการ·เงิน'],
  ])('%s contains the words %s', async (text, expectedWords) => {
    expect(await segmentText(text)).toContain(expectedWords);
  });

  test.each([
    ['ครอบครัวยากจนต้องกู้เงิน', 'ยากจน'],
    ['พ่อเป็นคนขับรถ', 'คนขับรถ'],
    ['เขาคือว่าที่เจ้าบ่าว', 'ว่าที่'],
    ['ราคาที่ดินแพง', 'ที่ดิน'],
    ['กินครั้งละสองเม็ด', 'ครั้งละ'],
  ])('%s keeps %s whole', async (text, expectedWord) => {
    expect(await segmentText(text)).toContain(expectedWord);
  });
});
