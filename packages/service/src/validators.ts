import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** From the content, so that every server gives the same one. */
export const tagOf = (bytes: Buffer): string => `"${hash('sha1', bytes, 'base64url')}"`;

/** Sets the ETag, and the status 304 if the client has it. It is weak, since it stands for every encoding of the reply. */
export function isUnchanged(reply: FastifyReply, tag: string): boolean {
  reply.header('etag', `W/${tag}`);
  const known = reply.request.headers['if-none-match'] ?? '';
  const unchanged = known === '*' || known.includes(tag);
  if (unchanged) reply.status(304);
  return unchanged;
}
