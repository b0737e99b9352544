import type { CaseEvent } from '@consumer-safety/core/api/requests';
import type { AttachmentType } from '@consumer-safety/core/redress/attachment';
import type { RequestForm } from '@consumer-safety/core/redress/form-schema';
import type { Database, Sql } from '@consumer-safety/service/database';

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

const CASES_PER_READ = 2000;

type CaseRow = [string, string, string, string, string, string | null, string];

// One statement, so that a case is never seen as ended without its result.
const CASES = `SELECT case_number, body_id, form, content_hash, proof_hash, result, event
               FROM cases JOIN events USING (case_number)`;

function casesIn(rows: CaseRow[]): Case[] {
  const cases: Case[] = [];
  for (const [caseNumber, bodyId, form, contentHash, proofHash, result, event] of rows) {
    if (cases.at(-1)?.caseNumber !== caseNumber) {
      const filed = { caseNumber, bodyId, contentHash, proofHash, result: result ?? undefined };
      cases.push({ ...filed, form: JSON.parse(form), history: [] });
    }
    cases.at(-1)?.history.push(JSON.parse(event));
  }
  return cases;
}

/** Files live in the database with their case, so that one commit makes both durable or neither. */
export class Cases {
  readonly #sql: Sql;

  constructor(sql: Sql) {
    this.#sql = sql;
  }

  /** The case that a client id made; null if it was retired; undefined if it is free. */
  async claimOf(clientId: string): Promise<string | null | undefined> {
    return (await this.#sql.row<[string | null]>('SELECT case_number FROM claims WHERE client_id = ?', clientId))?.[0];
  }

  /** False if the id was already claimed. */
  async claim(clientId: string, caseNumber: string | null): Promise<boolean> {
    const insert = 'INSERT INTO claims VALUES (?, ?) ON CONFLICT (client_id) DO NOTHING';
    return (await this.#sql.run(insert, clientId, caseNumber)) > 0;
  }

  async addCase({ caseNumber, bodyId, form, contentHash, proofHash }: Omit<Case, 'history'>): Promise<void> {
    const values = [caseNumber, bodyId, JSON.stringify(form), contentHash, proofHash];
    await this.#sql.run('INSERT INTO cases VALUES (?, ?, ?, ?, ?, NULL)', ...values);
  }

  async find(caseNumber: string): Promise<Case | undefined> {
    return casesIn(await this.#sql.rows(`${CASES} WHERE case_number = ? ORDER BY sequence`, caseNumber))[0];
  }

  /** In order of arrival. */
  async all(): Promise<Case[]> {
    const [last] = (await this.#sql.row<[number | null]>('SELECT max(rowid) FROM cases')) ?? [];
    const page = `${CASES} WHERE cases.rowid > ? AND cases.rowid <= ? ORDER BY cases.rowid, sequence`;
    const cases: Case[] = [];
    for (let after = 0; after < (last ?? 0); after += CASES_PER_READ)
      cases.push(...casesIn(await this.#sql.rows(page, after, after + CASES_PER_READ)));
    return cases;
  }

  async addEvent(caseNumber: string, event: CaseEvent, result?: string): Promise<void> {
    await this.#sql.run('INSERT INTO events VALUES (?, ?, ?)', caseNumber, event.sequence, JSON.stringify(event));
    if (result) await this.#sql.run('UPDATE cases SET result = ? WHERE case_number = ?', result, caseNumber);
  }

  async addFiles(caseNumber: string, files: CaseFile[]): Promise<void> {
    const insert = 'INSERT INTO attachments VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING';
    for (const { digest, type, bytes } of files) await this.#sql.run(insert, caseNumber, digest, type, bytes);
  }

  async countFiles(caseNumber: string): Promise<number> {
    const count = 'SELECT count(*) FROM attachments WHERE case_number = ?';
    return (await this.#sql.row<[number]>(count, caseNumber))?.[0] ?? 0;
  }

  /** One query for each, since a case's files can come to 300 MB. */
  async filesOf(caseNumber: string): Promise<CaseFile[]> {
    const listed = await this.#sql.rows<[number, string, AttachmentType]>(
      'SELECT rowid, digest, type FROM attachments WHERE case_number = ? ORDER BY rowid',
      caseNumber,
    );
    const files: CaseFile[] = [];
    for (const [rowid, digest, type] of listed) {
      for (const [bytes] of await this.#sql.rows<[ArrayBuffer]>('SELECT bytes FROM attachments WHERE rowid = ?', rowid))
        files.push({ digest, type, bytes: Buffer.from(bytes) });
    }
    return files;
  }

  async addToken(tokenHash: string, caseNumber: string): Promise<void> {
    await this.#sql.run('INSERT INTO tokens VALUES (?, ?)', tokenHash, caseNumber);
  }

  async caseOfToken(tokenHash: string): Promise<string | undefined> {
    return (await this.#sql.row<[string]>('SELECT case_number FROM tokens WHERE token_hash = ?', tokenHash))?.[0];
  }

  async triesOf(caseNumber: string): Promise<{ count: number; lastAt: number }> {
    const select = 'SELECT count, last_at FROM tries WHERE case_number = ?';
    const [count = 0, lastAt = 0] = (await this.#sql.row<[number, number]>(select, caseNumber)) ?? [];
    return { count, lastAt };
  }

  async setTries(caseNumber: string, count: number, at: number): Promise<void> {
    await this.#sql.run(
      `INSERT INTO tries VALUES (?, ?, ?)
       ON CONFLICT (case_number) DO UPDATE SET count = excluded.count, last_at = excluded.last_at`,
      caseNumber,
      count,
      at,
    );
  }

  async forgetTriesBefore(at: number): Promise<void> {
    await this.#sql.run('DELETE FROM tries WHERE last_at < ?', at);
  }
}

/** It never reads from a replica: a case, a token and a lockout must be there as soon as they are acknowledged. */
export class CaseStore extends Cases {
  readonly #db: Database;

  constructor(db: Database) {
    super(db);
    this.#db = db;
  }

  /** Transactions take turns across every intake on the database. */
  transaction<T>(work: (cases: Cases) => Promise<T>): Promise<T> {
    return this.#db.transaction((sql) => work(new Cases(sql)));
  }

  close(): Promise<void> {
    return this.#db.close();
  }
}
