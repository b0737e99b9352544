import type { Http } from './http.ts';

export interface LookupCall {
  http: Http;
  /** Empty for a service that takes none. */
  key: string;
  now: number;
  /** How the service can reach the operator. */
  contact?: string;
}

/** A service that is asked about one code at a time, while a person waits. */
export interface Lookup<Answer> {
  id: string;
  hosts: readonly string[];
  keyName?: string;
  /** The most questions in any stretch of this length, from all servers together. */
  rate: { questions: number; seconds: number };
  /** How long an answer is kept, and how long the lack of a record. */
  keepHours: { found: number; missing: number };
  /** Undefined where the service says that it has no record. Any other reply without one throws. */
  ask(question: string, call: LookupCall): Promise<Answer | undefined>;
}
