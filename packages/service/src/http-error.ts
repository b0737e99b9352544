/** A refusal that the client is told about, as `{error: {code, message}}`. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds?: number;

  constructor(status: number, code: string, message: string, retryAfterSeconds?: number) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function badParameter(name: string, problem: string): HttpError {
  return new HttpError(400, 'bad_parameter', `${name}: ${problem}`);
}
