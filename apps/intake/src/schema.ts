import type { Copyable } from '@consumer-safety/service/copy-tables';
import type { Schema } from '@consumer-safety/service/database';

/** `rowid` keeps the order of arrival. SQLite has it built in. */
export const INTAKE_SCHEMA: Schema = {
  name: 'intake',
  migrations: {
    sqlite: [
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
         case_number TEXT NOT NULL, digest TEXT NOT NULL, type TEXT NOT NULL, bytes BLOB NOT NULL,
         UNIQUE (case_number, digest)
       );
       CREATE TABLE tokens (token_hash TEXT PRIMARY KEY, case_number TEXT NOT NULL) WITHOUT ROWID;
       CREATE TABLE tries (case_number TEXT PRIMARY KEY, count INTEGER NOT NULL, last_at INTEGER NOT NULL) WITHOUT ROWID;
       CREATE INDEX tries_by_time ON tries (last_at);`,
    ],
    postgres: [
      `CREATE TABLE claims (client_id TEXT PRIMARY KEY, case_number TEXT UNIQUE);
       CREATE TABLE cases (
         case_number TEXT PRIMARY KEY,
         body_id TEXT NOT NULL,
         form TEXT NOT NULL,
         content_hash TEXT NOT NULL,
         proof_hash TEXT NOT NULL,
         result TEXT,
         rowid BIGINT GENERATED ALWAYS AS IDENTITY UNIQUE
       );
       CREATE TABLE events (
         case_number TEXT NOT NULL, sequence INTEGER NOT NULL, event TEXT NOT NULL, PRIMARY KEY (case_number, sequence)
       );
       CREATE TABLE attachments (
         case_number TEXT NOT NULL, digest TEXT NOT NULL, type TEXT NOT NULL, bytes BYTEA NOT NULL,
         rowid BIGINT GENERATED ALWAYS AS IDENTITY UNIQUE,
         UNIQUE (case_number, digest)
       );
       -- Photos and PDFs are compressed already.
       ALTER TABLE attachments ALTER bytes SET STORAGE EXTERNAL;
       CREATE TABLE tokens (token_hash TEXT PRIMARY KEY, case_number TEXT NOT NULL);
       CREATE TABLE tries (case_number TEXT PRIMARY KEY, count INTEGER NOT NULL, last_at BIGINT NOT NULL);
       CREATE INDEX tries_by_time ON tries (last_at);`,
    ],
  },
};

/** Practice cases have a SQLite file of their own, whatever the settings, so that they never mix with real ones. */
export const PRACTICE_SCHEMA: Schema = { ...INTAKE_SCHEMA, name: 'practice-intake' };

export const COPYABLE_INTAKE: Copyable = {
  schema: INTAKE_SCHEMA,
  byArrival: ['cases', 'attachments'],
  anythingKept: 'SELECT 1 FROM claims LIMIT 1',
};
