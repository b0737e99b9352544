import { ErrorReplySchema } from '@consumer-safety/core/api/error';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { badParameter } from './bad-parameter.ts';

export interface Operation<Query, Reply> {
  method?: 'GET' | 'POST';
  path: string;
  summary: string;
  query?: v.GenericSchema<unknown, Query>;
  /** For the document only: the handler reads the body, since it may be a stream. */
  body?: Record<string, JsonSchema>;
  reply: v.GenericSchema<unknown, Reply>;
  /** Of a reply that is not JSON. */
  mediaType?: string;
  /** When each error status is given. */
  errors?: Record<number, string>;
}

interface Call<Query> {
  query: Query;
  params: Record<string, string>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A handler may return its reply already serialised. */
type Handler<Query, Reply> = (call: Call<Query>) => Promise<Reply | string | Buffer>;

export function jsonSchemaOf(schema: v.GenericSchema): JsonSchema {
  const { $schema: _dialect, ...rest } = toJsonSchema(schema, { errorMode: 'ignore', target: 'draft-2020-12' });
  return rest;
}

export function parseOrRefuse<T>(schema: v.GenericSchema<unknown, T>, input: unknown): T {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const problem = issue.received === 'undefined' ? 'is required' : issue.message.slice(0, 300);
  throw badParameter(String(issue.path?.[0].key ?? 'body'), problem);
}

/** A query string holds only texts, so the schema says which are lists and which are numbers. */
function typedQuery(raw: unknown, parameters: Record<string, JsonSchema>): Record<string, unknown> {
  const query: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(raw as Record<string, string | string[]>)) {
    if (!Object.hasOwn(parameters, name)) throw badParameter(name.slice(0, 60), 'is not a parameter of this call');
    if (value === '') continue;
    const type = parameters[name]?.type;
    if (type === 'array') query[name] = Array.isArray(value) ? value : [value];
    else if (Array.isArray(value)) throw badParameter(name, 'may be given only once');
    else query[name] = type === 'integer' && /^-?[\d.]+$/.test(value) ? Number(value) : value;
  }
  return query;
}

/** Routes that are declared once, with their schemas, and the OpenAPI document that derives from them. */
export class Api {
  readonly app: FastifyInstance;
  readonly #paths: Record<string, Record<string, () => unknown>> = {};

  constructor(app: FastifyInstance, info: { title: string; version: string }) {
    this.app = app;
    app.get('/openapi.json', async () => ({
      openapi: '3.1.0',
      info,
      paths: Object.fromEntries(
        Object.entries(this.#paths).map(([path, methods]) => [
          path,
          Object.fromEntries(Object.entries(methods).map(([method, describe]) => [method, describe()])),
        ]),
      ),
    }));
  }

  /** `scope` is for a route that needs plugins which the others should not pay for. */
  route<Reply, Query = unknown>(
    operation: Operation<Query, Reply>,
    handler: Handler<Query, NoInfer<Reply>>,
    scope = this.app,
  ): void {
    const { method = 'GET', path, query } = operation;
    const querySchema = query && jsonSchemaOf(query);
    const parameters = (querySchema?.properties ?? {}) as Record<string, JsonSchema>;

    scope.route({
      method,
      url: path,
      handler: async (request, reply) => {
        const parsed = (query && parseOrRefuse(query, typedQuery(request.query, parameters))) as Query;
        const result = await handler({
          query: parsed,
          params: request.params as Record<string, string>,
          request,
          reply,
        });
        // Returning the reply itself would make Fastify watch its stream to the end.
        reply.type(operation.mediaType ?? 'application/json; charset=utf-8');
        return result ?? reply.send();
      },
    });

    const documented = path.replace(/:(\w+)/g, '{$1}');
    this.#paths[documented] = {
      ...this.#paths[documented],
      [method.toLowerCase()]: () => describe(operation, parameters, querySchema?.required ?? []),
    };
  }
}

function describe(
  operation: Operation<unknown, unknown>,
  query: Record<string, JsonSchema>,
  required: string[],
): unknown {
  const response = (description: string, schema: v.GenericSchema): unknown => ({
    description,
    content: { 'application/json': { schema: jsonSchemaOf(schema) } },
  });
  const errors = {
    ...(operation.query && { 400: 'A parameter is wrong; the message names it.' }),
    ...operation.errors,
  };
  return {
    summary: operation.summary,
    parameters: [
      ...[...operation.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(query).map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
    ],
    requestBody: operation.body && {
      required: true,
      content: Object.fromEntries(Object.entries(operation.body).map(([type, schema]) => [type, { schema }])),
    },
    responses: {
      200: operation.mediaType
        ? { description: 'Success', content: { [operation.mediaType]: {} } }
        : response('Success', operation.reply),
      ...Object.fromEntries(Object.entries(errors).map(([status, when]) => [status, response(when, ErrorReplySchema)])),
    },
  };
}
