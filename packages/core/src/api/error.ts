import * as v from 'valibot';

export const ErrorReplySchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });
