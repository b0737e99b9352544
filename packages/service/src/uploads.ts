import type { Readable } from 'node:stream';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '@consumer-safety/core/redress/attachment';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { badParameter } from './bad-parameter.ts';

export const MAX_FIELDS_BYTES = 64 * 1024;

export interface Upload {
  fields: Record<string, unknown>;
  /** Each must be read to its end before the next. */
  files: AsyncIterable<AsyncIterable<Buffer>>;
}

export async function acceptUploads(app: FastifyInstance): Promise<void> {
  await app.register(multipart, {
    // One more file than is allowed, so that the refusal is ours and can name the limit.
    limits: { fieldSize: MAX_FIELDS_BYTES, fields: 30, files: MAX_ATTACHMENTS + 1, fileSize: MAX_ATTACHMENT_BYTES + 1 },
    throwFileSizeLimit: false,
  });
}

function objectIn(value: unknown, name: string): Record<string, unknown> {
  let parsed = value;
  try {
    if (typeof value === 'string') parsed = JSON.parse(value);
  } catch {
    throw badParameter(name, 'is not JSON');
  }
  if (typeof parsed !== 'object' || parsed === null || Array.isArray(parsed))
    throw badParameter(name, 'must be a JSON object');
  return parsed as Record<string, unknown>;
}

async function* withinLimit(file: Readable): AsyncGenerator<Buffer> {
  let size = 0;
  for await (const chunk of file) {
    size += chunk.length;
    if (size > MAX_ATTACHMENT_BYTES)
      throw new Refusal(413, 'attachment_too_large', 'attachments: each must be 10 MB or less');
    yield chunk;
  }
}

/** A JSON body, or multipart: the same JSON in a part named `request`, and then the files, which are not held in memory. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const parts = request.isMultipart() ? request.parts() : undefined;
  let next = await parts?.next();
  let fields = parts ? {} : objectIn(request.body, 'body');
  while (next?.value?.type === 'field') {
    if (next.value.fieldname !== 'request')
      throw badParameter(
        next.value.fieldname.slice(0, 60),
        'is no part of this call: send the fields as JSON in a part named "request"',
      );
    fields = objectIn(next.value.value, 'request');
    next = await parts?.next();
  }

  async function* files(): AsyncGenerator<AsyncIterable<Buffer>> {
    for (let count = 1; next?.value; count++) {
      if (next.value.type === 'field') throw badParameter('request', 'must come before the files');
      if (count > MAX_ATTACHMENTS) throw badParameter('attachments', `there may be at most ${MAX_ATTACHMENTS}`);
      yield withinLimit(next.value.file);
      next = await parts?.next();
    }
  }
  return { fields, files: files() };
}
