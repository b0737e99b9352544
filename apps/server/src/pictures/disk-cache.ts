import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const BLOCK_BYTES = 4096;
const TOUCH_AFTER_MS = 3_600_000;
// Each thread sweeps after writing this share of the limit, so the fifth that a sweep leaves free lasts 64 threads.
const SWEEP_SHARE = 1 / 320;
const KEPT_SHARE = 0.8;

const onDisk = (size: number): number => (Math.floor(size / BLOCK_BYTES) + 1) * BLOCK_BYTES;

/**
 * A folder of files that drops the least recently used. Threads and processes share it without a lock: a file appears
 * whole or not at all, and any file may be gone at any moment.
 */
export class DiskCache {
  readonly #dir: string;
  readonly #maxBytes: number;
  #unsweptBytes = Number.POSITIVE_INFINITY;

  constructor(dir: string, maxBytes: number) {
    this.#dir = dir;
    this.#maxBytes = maxBytes;
  }

  async get(name: string): Promise<Buffer | undefined> {
    const path = join(this.#dir, name);
    const found = await Promise.all([readFile(path), stat(path)]).catch(() => undefined);
    if (found && Date.now() - found[1].mtimeMs > TOUCH_AFTER_MS) {
      await utimes(path, new Date(), new Date()).catch(() => undefined);
    }
    return found?.[0];
  }

  async put(name: string, bytes: Buffer): Promise<void> {
    const draft = join(this.#dir, `${randomUUID()}.tmp`);
    await mkdir(this.#dir, { recursive: true });
    try {
      await writeFile(draft, bytes, { flush: true });
      await rename(draft, join(this.#dir, name));
    } finally {
      await rm(draft, { force: true });
    }
    this.#unsweptBytes += onDisk(bytes.length);
    if (this.#unsweptBytes < this.#maxBytes * SWEEP_SHARE) return;
    this.#unsweptBytes = 0;
    await this.#sweep();
  }

  async #sweep(): Promise<void> {
    const files: { path: string; size: number; usedAt: number }[] = [];
    // One at a time, which leaves the thread pool to the requests.
    for (const name of await readdir(this.#dir)) {
      const path = join(this.#dir, name);
      const info = await stat(path).catch(() => undefined);
      if (info?.isFile()) files.push({ path, size: onDisk(info.size), usedAt: info.mtimeMs });
    }
    let kept = 0;
    for (const { path, size } of files.sort((a, b) => b.usedAt - a.usedAt)) {
      kept += size;
      if (kept > this.#maxBytes * KEPT_SHARE) await rm(path, { force: true });
    }
  }
}
