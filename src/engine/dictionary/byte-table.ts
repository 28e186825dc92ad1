import { utf8 } from '@scure/base';

const OFFSET_SIZE = Uint32Array.BYTES_PER_ELEMENT;

/** Packs `items` as their count, their offsets and their bytes. Strings are stored as UTF-8. */
export function packByteTable(items: (Uint8Array | string)[]): Uint8Array {
  const itemBytes = items.map((item) => (typeof item === 'string' ? utf8.decode(item) : item));
  const offsets = [(items.length + 2) * OFFSET_SIZE];
  for (const { length } of itemBytes) offsets.push(offsets.at(-1)! + length);
  const table = new Uint8Array(offsets.at(-1)!);
  new Uint32Array(table.buffer, 0, items.length + 2).set([items.length, ...offsets]);
  itemBytes.forEach((bytes, index) => table.set(bytes, offsets[index]));
  return table;
}

/** Reads the output of packByteTable. Loading decodes no item; each is decoded when it is read. */
export class ByteTable {
  readonly itemCount: number;
  /** Item N spans offsets[N] to offsets[N + 1]. */
  private readonly offsets: Uint32Array;

  constructor(private readonly bytes: Uint8Array) {
    // A table may start at any byte, and a Uint32Array must be aligned, so the integers are copied.
    const readIntegers = (start: number, count: number) =>
      new Uint32Array(new Uint8Array(bytes.subarray(start, start + count * OFFSET_SIZE)).buffer);
    this.itemCount = readIntegers(0, 1)[0]!;
    this.offsets = readIntegers(OFFSET_SIZE, this.itemCount + 1);
    if (this.offsets[this.itemCount] !== bytes.length) {
      throw new Error(`the table's offsets do not match its length of ${bytes.length} bytes`);
    }
  }

  getBytes(index: number): Uint8Array {
    if (!(index >= 0 && index < this.itemCount)) {
      throw new RangeError(`index ${index} is outside the table's ${this.itemCount} items`);
    }
    return this.bytes.subarray(this.offsets[index], this.offsets[index + 1]);
  }

  getByte(index: number, column: number): number {
    return this.bytes[this.offsets[index]! + column]!;
  }

  getText(index: number): string {
    return utf8.encode(this.getBytes(index));
  }

  getTable(index: number): ByteTable {
    return new ByteTable(this.getBytes(index));
  }
}
