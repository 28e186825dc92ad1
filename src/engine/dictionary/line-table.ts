/** Random access to the lines of a long string, without allocating a string for each line. */
export class LineTable {
  readonly lineCount: number;
  /** Line N spans offsets[N] to offsets[N + 1], its line break included. */
  private readonly offsets = [0];

  /** Every line of `text` must end with a line break. */
  constructor(private readonly text: string) {
    for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
      this.offsets.push(index + 1);
    }
    this.lineCount = this.offsets.length - 1;
  }

  getLine(lineIndex: number): string {
    return this.text.slice(this.offsets[lineIndex], this.offsets[lineIndex + 1]! - 1);
  }

  /** Returns the line break's code when `column` equals the line's length. */
  getCharCode(lineIndex: number, column: number): number {
    return this.text.charCodeAt(this.offsets[lineIndex]! + column);
  }
}
