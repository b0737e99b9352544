import type { Readable } from 'node:stream';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '@consumer-safety/core/redress/attachment';
import multipart, { type Multipart } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { badParameter } from './bad-parameter.ts';
import { type Fields, fieldsTooLarge, MAX_FIELDS_BYTES, MAX_WRITTEN_BYTES, readFields } from './fields.ts';

// The fields and every file at its largest, with room for the parts' own headers.
const MAX_UPLOAD_BYTES = MAX_ATTACHMENTS * MAX_ATTACHMENT_BYTES + 2 * MAX_FIELDS_BYTES;
// Far above the fields' own limit, since the start of the next file may be counted too.
const MAX_BYTES_BETWEEN_FILES = 1024 * 1024;

export interface Upload {
  fields: Fields;
  /** Each must be read to its end before the next. */
  files: AsyncIterable<AsyncIterable<Buffer>>;
}

/** The plugin adds hooks to every route beside it, so give it a scope of its own. */
export async function acceptUploads(app: FastifyInstance): Promise<void> {
  await app.register(multipart, {
    // One more file than is allowed, so that the refusal is ours and can name the limit.
    limits: { fieldSize: MAX_FIELDS_BYTES, fields: 30, files: MAX_ATTACHMENTS + 1, fileSize: MAX_ATTACHMENT_BYTES + 1 },
    throwFileSizeLimit: false,
  });
}

const tooLarge = (): Refusal =>
  new Refusal(413, 'attachment_too_large', `attachments: at most ${MAX_ATTACHMENTS}, and each must be 10 MB or less`);

/** An upload that is cut short or malformed is the sender's fault, and no failure of ours. */
function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if ((error as NodeJS.ErrnoException).code === 'FST_INVALID_JSON_FIELD_ERROR')
    return badParameter('request', `must be JSON of ${MAX_WRITTEN_BYTES / 1024} KB or less`);
  return badParameter('body', 'is not complete multipart/form-data');
}

async function* withinLimit(file: Readable): AsyncGenerator<Buffer> {
  let size = 0;
  try {
    for await (const chunk of file) {
      size += chunk.length;
      if (size > MAX_ATTACHMENT_BYTES) throw tooLarge();
      yield chunk;
    }
  } catch (error) {
    throw refusalFor(error);
  }
}

/** The parser reads an oversized field to its end, which need never come, so the bytes are counted here as they arrive. */
function nextOf(parts: AsyncIterator<Multipart>, body: Readable): Promise<Multipart | undefined> {
  return new Promise((resolve, reject) => {
    let arrived = 0;
    const count = (chunk: Buffer): void => {
      arrived += chunk.length;
      if (arrived > MAX_BYTES_BETWEEN_FILES) reject(fieldsTooLarge());
    };
    void parts
      .next()
      .then(
        ({ value }) => resolve(value),
        (error: unknown) => reject(refusalFor(error)),
      )
      .finally(() => body.off('data', count));
    body.on('data', count);
  });
}

/** A JSON body, or multipart: the same JSON in a part named `request`, and then the files, which are not held in memory. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) throw tooLarge();
  const parts = request.isMultipart() ? request.parts() : undefined;
  const nextPart = async (): Promise<Multipart | undefined> => parts && nextOf(parts, request.raw);

  let part = await nextPart();
  let fields = parts ? {} : readFields(request.body, 'body');
  for (let count = 1; part?.type === 'field'; count++, part = await nextPart()) {
    if (part.fieldname !== 'request')
      throw badParameter(
        part.fieldname.slice(0, 60),
        'is no part of this call: send the fields as JSON in a part named "request"',
      );
    if (count > 1) throw badParameter('request', 'may be given only once');
    if (part.valueTruncated) throw fieldsTooLarge();
    fields = readFields(part.value, 'request');
  }

  async function* files(): AsyncGenerator<AsyncIterable<Buffer>> {
    for (let count = 1; part; count++, part = await nextPart()) {
      if (part.type === 'field') throw badParameter('request', 'must come before the files');
      if (count > MAX_ATTACHMENTS) throw badParameter('attachments', `there may be at most ${MAX_ATTACHMENTS}`);
      yield withinLimit(part.file);
    }
  }
  return { fields, files: files() };
}
