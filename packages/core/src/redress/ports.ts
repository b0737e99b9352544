import type { CancelReply, CaseReply, Envelope, Receipt } from '../api/requests.ts';
import type { Attachment, StoredRequest } from './stored-request.ts';

export interface Tries {
  failures: number;
  lockedUntil: number;
}

/** What the phone's redress rules need from the outside. Any call may fail, and the app may die between any two. */
export interface RedressPorts {
  now(): number;
  newId(): string;
  /** Runs one piece of work at a time under each name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  requests: {
    all(): Promise<StoredRequest[]>;
    get(localId: string): Promise<StoredRequest | undefined>;
    /** Reads, changes and writes as one step, and resolves once it is on disk. */
    update(
      localId: string,
      change: (request: StoredRequest | undefined) => StoredRequest | undefined,
    ): Promise<StoredRequest | undefined>;
  };
  tries: { read(): Promise<Tries>; update(change: (tries: Tries) => Tries): Promise<Tries> };
  secrets: {
    get(name: string): Promise<string | undefined>;
    set(name: string, value: string): Promise<void>;
    delete(name: string): Promise<void>;
  };
  hasFile(attachment: Attachment): Promise<boolean>;
  backend: {
    isPractice(): Promise<boolean>;
    submit(request: Envelope, attachments: Attachment[], localId: string): Promise<Receipt>;
    cancel(envelope: Envelope): Promise<CancelReply>;
    status(caseNumber: string, authorization: string): Promise<CaseReply>;
  };
}

export const proofName = ({ clientId }: StoredRequest): string => `proof.${clientId}`;
export const tokenName = ({ localId }: StoredRequest): string => `token.${localId}`;
