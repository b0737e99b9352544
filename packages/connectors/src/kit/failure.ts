import type { FailureKind } from '@consumer-safety/core/api/sources';
import { UnreadableInput } from './source.ts';

/** A service could not be used. It is an `UnreadableInput`, so a `read` that throws it serves `import` too. */
export class SourceFailure extends UnreadableInput {
  readonly kind: FailureKind;
  /** How long the publisher wants to be left alone. */
  readonly waitMs?: number;

  constructor(kind: FailureKind, message: string, waitMs?: number) {
    super(message);
    this.kind = kind;
    this.waitMs = waitMs;
  }
}

/** Whether the fault lies in one reply, so that the same service's other requests may get through. */
export function isFaultOfReply(error: unknown): error is UnreadableInput {
  return error instanceof SourceFailure
    ? error.kind === 'publisher' || error.kind === 'unreadable'
    : error instanceof UnreadableInput;
}
