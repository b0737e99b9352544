import { hash } from 'node:crypto';
import { join } from 'node:path';
import { createHttp, isAmongHosts } from '@consumer-safety/connectors/kit/http';
import { keyIn, mirrorOf } from '@consumer-safety/connectors/kit/settings';
import type { Mode } from '@consumer-safety/core/api/health';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { type PictureWidth, pictureVersion } from '@consumer-safety/core/content/picture';
import pLimit, { type LimitFunction } from 'p-limit';
import { type Roster, setupOf } from '../aggregator/roster.ts';
import { DiskCache } from './disk-cache.ts';

const LIMITS = { replyBytes: 8_000_000, requestSeconds: 15 };
const FETCHES_AT_ONCE = 3;
const MAX_WAITING = 40;
const RETRY_AFTER_MS = 15 * 60_000;

type Sizes = Map<PictureWidth, Buffer>;

function cacheBytes(setting = '512'): number {
  if (!/^[1-9]\d*$/.test(setting)) throw new Error('IMAGE_CACHE_MB must be a whole number of megabytes.');
  return Number(setting) * 1024 * 1024;
}

/** The pictures of stored records: from the cache, or in live mode from their source's own hosts. */
export class Pictures {
  readonly #cache: DiskCache;
  readonly #roster: Roster;
  readonly #mayFetch: boolean;
  readonly #closing = new AbortController();
  readonly #underWay = new Map<string, Promise<Sizes | undefined>>();
  /** One for each source, so that one that hangs holds up no other. */
  readonly #queues = new Map<string, LimitFunction>();
  readonly #oneAtATime = pLimit(1);

  constructor(dataDir: string, mode: Mode, roster: Roster) {
    this.#cache = new DiskCache(join(dataDir, 'images'), cacheBytes(keyIn(roster.env, 'IMAGE_CACHE_MB')));
    this.#roster = roster;
    this.#mayFetch = mode === 'live';
  }

  async get(item: ContentItem, width: PictureWidth): Promise<Buffer | undefined> {
    if (!item.imageUrl || !pictureVersion(item)) return undefined;
    const key = hash('sha256', `${item.sourceId} ${item.imageUrl}`).slice(0, 32);
    const cached = await this.#cache.get(`${key}-${width}.webp`);
    if (cached || !this.#mayFetch) return cached;
    const work =
      this.#underWay.get(key) ??
      this.#obtain(key, item.sourceId, item.imageUrl).finally(() => this.#underWay.delete(key));
    this.#underWay.set(key, work);
    return (await work)?.get(width);
  }

  close(): void {
    this.#closing.abort();
  }

  async #obtain(key: string, sourceId: string, address: string): Promise<Sizes | undefined> {
    const { sources, env, now } = this.#roster;
    const source = sources.find(({ id }) => id === sourceId);
    const hosts = source?.live && setupOf(source, env).setup !== 'off' ? source.live.imageHosts : [];
    if (!URL.canParse(address) || !isAmongHosts(new URL(address), hosts)) return undefined;
    if (now() - Number(await this.#cache.get(`${key}.failed`)) < RETRY_AFTER_MS) return undefined;

    const queue = this.#queues.get(sourceId) ?? pLimit(FETCHES_AT_ONCE);
    this.#queues.set(sourceId, queue);
    if (queue.pendingCount >= MAX_WAITING) return undefined;
    // A full disk costs the cache, and not the picture.
    const keep = (name: string, bytes: Buffer): Promise<void> => this.#cache.put(name, bytes).catch(() => undefined);
    return queue(async () => {
      try {
        const http = createHttp({ ...LIMITS, hosts, mirror: mirrorOf(env, sourceId), signal: this.#closing.signal });
        const { body } = await http.get(address);
        const { resized } = await import('./resize.ts');
        const sizes = await this.#oneAtATime(() => resized(body));
        for (const [width, bytes] of sizes) await keep(`${key}-${width}.webp`, bytes);
        return sizes;
      } catch {
        if (!this.#closing.signal.aborted) await keep(`${key}.failed`, Buffer.from(String(now())));
        return undefined;
      }
    });
  }
}
