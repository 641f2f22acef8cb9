const SEPARATOR = 0x0a;
const MAX_BYTES_A_CHARACTER = 3;

/**
 * Every distinct folded name and company, numbered, and end to end in one buffer. A search reads each once,
 * however often that person came. A Map of strings would take five times the memory.
 */
export class Lexicon {
  #bytes = Buffer.alloc(1024);
  /** Where each entry starts, and after the last of them where the next will. */
  #starts = new Int32Array(64);
  /** A hash table of entries' numbers plus one, never more than half full. */
  #slots = new Int32Array(128);
  #size = 0;

  #start(entry: number): number {
    return this.#starts[entry] ?? 0;
  }

  #equal(a: number, b: number): boolean {
    for (let n = 0; this.#bytes[a + n] === this.#bytes[b + n]; n++)
      if (this.#bytes[a + n] === SEPARATOR) return true;
    return false;
  }

  /** The slot that holds the text at `start`, or the free one in which it belongs. */
  #slotOf(start: number): number {
    let hash = 0;
    for (let at = start; this.#bytes[at] !== SEPARATOR; at++)
      hash = Math.imul(hash ^ (this.#bytes[at] ?? 0), 0x01000193);
    for (let probe = hash ^ (hash >>> 15); ; probe++) {
      const slot = probe & (this.#slots.length - 1);
      const taken = this.#slots[slot];
      if (!taken || this.#equal(this.#start(taken - 1), start)) return slot;
    }
  }

  #grow(): void {
    const starts = new Int32Array(2 * this.#starts.length);
    starts.set(this.#starts);
    this.#starts = starts;
    this.#slots = new Int32Array(2 * starts.length);
    for (let entry = 0; entry < this.#size; entry++)
      this.#slots[this.#slotOf(this.#start(entry))] = entry + 1;
  }

  /** Folded text holds no line break. */
  placeOf(text: string): number {
    if (this.#size + 1 === this.#starts.length) this.#grow();
    const start = this.#start(this.#size);
    const needed = start + MAX_BYTES_A_CHARACTER * text.length + 1;
    if (needed > this.#bytes.length) this.#bytes = Buffer.concat([this.#bytes], 2 * needed);
    const end = start + this.#bytes.write(text, start);
    this.#bytes[end] = SEPARATOR;
    const slot = this.#slotOf(start);
    if (!this.#slots[slot]) {
      this.#slots[slot] = ++this.#size;
      this.#starts[this.#size] = end + 1;
    }
    return (this.#slots[slot] ?? 0) - 1;
  }

  /** Gives a 1 for each entry that holds the word. Called again, it looks only at the entries added since. */
  finder(word: string): () => Uint8Array {
    const needle = Buffer.from(word);
    let marks = new Uint8Array(0);
    let entry = 0;
    return () => {
      if (entry === this.#size) return marks;
      if (marks.length < this.#size) marks = Buffer.concat([marks], this.#starts.length);
      const used = this.#bytes.subarray(0, this.#start(this.#size));
      for (
        let at = used.indexOf(needle, this.#start(entry));
        at >= 0;
        at = used.indexOf(needle, this.#start(entry))
      ) {
        while (this.#start(entry + 1) <= at) entry++;
        marks[entry++] = 1;
      }
      entry = this.#size;
      return marks;
    };
  }
}
