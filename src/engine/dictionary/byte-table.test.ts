import { ByteTable, packByteTable } from './byte-table';

test('returns each text that was packed', () => {
  const texts = ['แมว', '', '猫; cat'];
  const table = new ByteTable(packByteTable(texts));
  expect(texts.map((_, index) => table.getText(index))).toEqual(texts);
});

test('reads a table nested at an unaligned offset', () => {
  const table = new ByteTable(packByteTable(['x', packByteTable(['แมว'])]));
  expect(table.getTable(1).getText(0)).toBe('แมว');
});

test('rejects a truncated file', () => {
  expect(() => new ByteTable(packByteTable(['แมว']).slice(0, -1))).toThrow('do not match');
});

test('rejects an index outside the table', () => {
  expect(() => new ByteTable(packByteTable(['แมว'])).getText(1)).toThrow('index 1 is outside');
});
