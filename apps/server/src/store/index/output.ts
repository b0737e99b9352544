import { SLACK } from './dictionary.ts';

const SLAB_BYTES = 1 << 16;

/** Collects the bytes of one reply after another in a slab, so that none needs to be measured, allocated or copied. */
export class Output {
  #bytes = Buffer.allocUnsafeSlow(SLAB_BYTES);
  #view = new DataView(this.#bytes.buffer);
  #start = 0;
  #end = 0;

  /** `from` must have `SLACK` bytes after these. */
  copy(from: DataView, start: number, length: number): void {
    if (this.#end + length + SLACK > this.#bytes.length) this.#move(length + SLACK);
    const view = this.#view;
    const end = this.#end;
    // Most pieces take one round, so the processor seldom guesses wrong about a second.
    for (let done = 0; done < length; done += 16) {
      view.setInt32(end + done, from.getInt32(start + done, true), true);
      view.setInt32(end + done + 4, from.getInt32(start + done + 4, true), true);
      view.setInt32(end + done + 8, from.getInt32(start + done + 8, true), true);
      view.setInt32(end + done + 12, from.getInt32(start + done + 12, true), true);
    }
    this.#end = end + length;
  }

  writeByte(byte: number): void {
    if (this.#end === this.#bytes.length) this.#move(1);
    this.#bytes[this.#end++] = byte;
  }

  writeText(text: string): void {
    if (this.#end + text.length * 3 > this.#bytes.length) this.#move(text.length * 3);
    this.#end += this.#bytes.write(text, this.#end);
  }

  /** What was written since the last take. Nothing writes to these bytes again. */
  takeBytes(): Buffer {
    const bytes = this.#bytes.subarray(this.#start, this.#end);
    this.#start = this.#end;
    return bytes;
  }

  takeText(): string {
    const text = this.#bytes.toString('utf8', this.#start, this.#end);
    this.#end = this.#start;
    return text;
  }

  #move(room: number): void {
    const bytes = Buffer.allocUnsafeSlow(Math.max(SLAB_BYTES, 2 * (this.#end - this.#start + room)));
    this.#end = this.#bytes.copy(bytes, 0, this.#start, this.#end);
    this.#start = 0;
    this.#bytes = bytes;
    this.#view = new DataView(bytes.buffer);
  }
}
