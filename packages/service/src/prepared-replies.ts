import { promisify } from 'node:util';
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { isUnchanged, tagOf } from './validators.ts';

/** A CDN may answer for half a minute. A browser asks each time, and mostly gets a 304. */
const PUBLIC_CACHING = 'public, max-age=0, s-maxage=30';

const ENTRY_OVERHEAD_BYTES = 500;
// Replicas can differ for a moment, so nothing that was read from one is trusted for good.
const KEPT_MS = 10 * 60_000;

// Handing so few bytes to another thread costs more than compressing them.
const SMALL_BYTES = 16 * 1024;

const ENCODERS = {
  br(bytes: Buffer) {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length };
    return (bytes.length < SMALL_BYTES ? brotliCompressSync : promisify(brotliCompress))(bytes, { params });
  },
  gzip: (bytes: Buffer) => (bytes.length < SMALL_BYTES ? gzipSync : promisify(gzip))(bytes),
};

type Encoding = keyof typeof ENCODERS;

const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

interface Prepared {
  bytes: Buffer;
  tag: string;
}

/** Public JSON replies, made and compressed once however many ask at the same moment. */
export class PreparedReplies {
  readonly #cache: LRUCache<string, Prepared, () => Promise<Prepared>>;

  constructor(maxBytes: number) {
    this.#cache = new LRUCache({
      maxSize: maxBytes,
      ttl: KEPT_MS,
      sizeCalculation: ({ bytes }, key) => bytes.length + key.length + ENTRY_OVERHEAD_BYTES,
      fetchMethod: (_key, _stale, { context: make }) => make(),
      // Those who wait for a reply still get it if it is evicted meanwhile.
      ignoreFetchAbort: true,
    });
  }

  /** Sets the headers and returns the body. `key` must change whenever what `make` gives would. */
  async serve(reply: FastifyReply, key: string, make: () => Promise<object | Buffer>): Promise<Buffer> {
    const { headers } = reply.request;
    const encoding = negotiate(headers['accept-encoding'] ?? '', ENCODINGS);
    const { bytes, tag } = await (encoding ? this.#encoded(key, encoding, make) : this.#plain(key, make));
    reply.headers({ 'cache-control': PUBLIC_CACHING, vary: 'accept-encoding' });
    if (isUnchanged(reply, tag)) return Buffer.alloc(0);
    if (encoding) reply.header('content-encoding', encoding);
    return bytes;
  }

  #plain(key: string, make: () => Promise<object | Buffer>): Promise<Prepared> {
    return this.#once(`plain ${key}`, async () => {
      const made = await make();
      const bytes = Buffer.isBuffer(made) ? made : Buffer.from(JSON.stringify(made));
      return { bytes, tag: tagOf(bytes) };
    });
  }

  #encoded(key: string, encoding: Encoding, make: () => Promise<object | Buffer>): Promise<Prepared> {
    return this.#once(`${encoding} ${key}`, async () => {
      const { bytes, tag } = await this.#plain(key, make);
      return { bytes: await ENCODERS[encoding](bytes), tag };
    });
  }

  #once(key: string, make: () => Promise<Prepared>): Promise<Prepared> {
    return this.#cache.forceFetch(key, { context: async () => withOwnMemory(await make()) });
  }
}

/** A small buffer is a slice of a larger one, all of which the cache would keep alive uncounted. */
function withOwnMemory({ bytes, tag }: Prepared): Prepared {
  return { bytes: Buffer.from(new Uint8Array(bytes).buffer), tag };
}
