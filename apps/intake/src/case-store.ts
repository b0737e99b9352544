import type { CaseEvent } from '@consumer-safety/core/api/requests';
import type { AttachmentType } from '@consumer-safety/core/redress/attachment';
import type { RequestForm } from '@consumer-safety/core/redress/form-schema';
import { Sqlite } from '@consumer-safety/service/sqlite';

/** Each takes the store one version further. Add to the end; never edit a released one. */
const MIGRATIONS = [
  `-- A client id is claimed once: by a case, or by a cancellation, which leaves case_number null.
   CREATE TABLE claims (client_id TEXT PRIMARY KEY, case_number TEXT UNIQUE) WITHOUT ROWID;
   CREATE TABLE cases (
     case_number TEXT PRIMARY KEY,
     body_id TEXT NOT NULL,
     form TEXT NOT NULL,
     content_hash TEXT NOT NULL,
     proof_hash TEXT NOT NULL,
     result TEXT
   );
   CREATE TABLE events (
     case_number TEXT NOT NULL, sequence INTEGER NOT NULL, event TEXT NOT NULL, PRIMARY KEY (case_number, sequence)
   ) WITHOUT ROWID;
   CREATE TABLE attachments (
     case_number TEXT NOT NULL, digest TEXT NOT NULL, type TEXT NOT NULL, bytes BLOB NOT NULL, UNIQUE (case_number, digest)
   );
   CREATE TABLE tokens (token_hash TEXT PRIMARY KEY, case_number TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE tries (case_number TEXT PRIMARY KEY, count INTEGER NOT NULL, last_at INTEGER NOT NULL) WITHOUT ROWID;
   CREATE INDEX tries_by_time ON tries (last_at);`,
];

export interface Case {
  caseNumber: string;
  bodyId: string;
  form: RequestForm;
  contentHash: string;
  proofHash: string;
  result?: string;
  history: CaseEvent[];
}

export interface CaseFile {
  digest: string;
  type: AttachmentType;
  bytes: Buffer;
}

/** Files live in the database with their case, so that one commit makes both durable or neither. */
export class CaseStore {
  readonly #db: Sqlite;

  constructor(path: string) {
    this.#db = new Sqlite(path, MIGRATIONS);
  }

  transaction<T>(work: () => T): T {
    return this.#db.transaction(work);
  }

  /** The case that a client id made; null if it was retired; undefined if it is free. */
  claimOf(clientId: string): string | null | undefined {
    return this.#db.row<[string | null]>('SELECT case_number FROM claims WHERE client_id = ?', clientId)?.[0];
  }

  /** False if the id was already claimed. */
  claim(clientId: string, caseNumber: string | null): boolean {
    return (
      this.#db.run('INSERT INTO claims VALUES (?, ?) ON CONFLICT (client_id) DO NOTHING', clientId, caseNumber) > 0
    );
  }

  addCase({ caseNumber, bodyId, form, contentHash, proofHash }: Omit<Case, 'history'>): void {
    this.#db.run(
      'INSERT INTO cases VALUES (?, ?, ?, ?, ?, NULL)',
      caseNumber,
      bodyId,
      JSON.stringify(form),
      contentHash,
      proofHash,
    );
  }

  find(caseNumber: string): Case | undefined {
    const row = this.#db.row<[string, string, string, string, string | null]>(
      'SELECT body_id, form, content_hash, proof_hash, result FROM cases WHERE case_number = ?',
      caseNumber,
    );
    if (!row) return undefined;
    const [bodyId, form, contentHash, proofHash, result] = row;
    const events = this.#db.rows<[string]>(
      'SELECT event FROM events WHERE case_number = ? ORDER BY sequence',
      caseNumber,
    );
    return {
      caseNumber,
      bodyId,
      form: JSON.parse(form),
      contentHash,
      proofHash,
      result: result ?? undefined,
      history: events.map(([event]) => JSON.parse(event)),
    };
  }

  caseNumbers(): string[] {
    return this.#db.rows<[string]>('SELECT case_number FROM cases ORDER BY rowid').flat();
  }

  addEvent(caseNumber: string, event: CaseEvent, result?: string): void {
    this.#db.run('INSERT INTO events VALUES (?, ?, ?)', caseNumber, event.sequence, JSON.stringify(event));
    if (result) this.#db.run('UPDATE cases SET result = ? WHERE case_number = ?', result, caseNumber);
  }

  /** Returns how many files the case now has. */
  addFiles(caseNumber: string, files: CaseFile[]): number {
    for (const { digest, type, bytes } of files) {
      this.#db.run(
        'INSERT INTO attachments VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
        caseNumber,
        digest,
        type,
        bytes,
      );
    }
    return this.#db.row<[number]>('SELECT count(*) FROM attachments WHERE case_number = ?', caseNumber)?.[0] ?? 0;
  }

  filesOf(caseNumber: string): CaseFile[] {
    return this.#db
      .rows<[string, AttachmentType, ArrayBuffer]>(
        'SELECT digest, type, bytes FROM attachments WHERE case_number = ? ORDER BY rowid',
        caseNumber,
      )
      .map(([digest, type, bytes]) => ({ digest, type, bytes: Buffer.from(bytes) }));
  }

  addToken(tokenHash: string, caseNumber: string): void {
    this.#db.run('INSERT INTO tokens VALUES (?, ?)', tokenHash, caseNumber);
  }

  caseOfToken(tokenHash: string): string | undefined {
    return this.#db.row<[string]>('SELECT case_number FROM tokens WHERE token_hash = ?', tokenHash)?.[0];
  }

  triesOf(caseNumber: string): { count: number; lastAt: number } {
    const [count = 0, lastAt = 0] =
      this.#db.row<[number, number]>('SELECT count, last_at FROM tries WHERE case_number = ?', caseNumber) ?? [];
    return { count, lastAt };
  }

  setTries(caseNumber: string, count: number, at: number): void {
    this.#db.run('REPLACE INTO tries VALUES (?, ?, ?)', caseNumber, count, at);
  }

  forgetTriesBefore(at: number): void {
    this.#db.run('DELETE FROM tries WHERE last_at < ?', at);
  }

  close(): void {
    this.#db.close();
  }
}
