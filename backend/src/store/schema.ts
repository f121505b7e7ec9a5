import type { Kysely } from 'kysely';

/** Times are milliseconds since 1970, and flags are 0 or 1, since SQLite has neither dates nor booleans. */
export interface Tables {
  companies: {
    id: string;
    name: string;
    createdAt: number;
    /** The stamp of the fleet's latest change. */
    fleetStamp: number;
    logoVersion: string | null;
  };
  logos: { companyId: string; mimeType: string; image: Buffer };
  members: { id: string; companyId: string; email: string; passwordHash: string; isAdmin: 0 | 1 };
  /** Lets a removed member prove which company's jobs on a device were theirs. It outlasts that company. */
  removals: {
    email: string;
    companyId: string;
    companyName: string;
    passwordHash: string;
    removedAt: number;
  };
  sessions: {
    tokenHash: string;
    memberId: string;
    expiresAt: number;
    /** The code that opened it, until the token's first use shows that the reply arrived. */
    codeHash: string | null;
    /** It made the member's last password change, and so may repeat that call. */
    setPassword: 1 | null;
  };
  codes: {
    id: string;
    companyId: string;
    email: string;
    /** Whose password the code resets; null for an invitation. */
    memberId: string | null;
    codeHash: string;
    expiresAt: number;
  };
  attempts: { key: string; count: number; expiresAt: number };
  /** Keys, payloads, devices and results are JSON, which escapes what PostgreSQL's text cannot hold. */
  fleetRows: {
    companyId: string;
    key: string;
    stamp: number;
    entity: 'equipment' | 'barge';
    payload: string;
    /** When, and by whom, each field was last set. Null where the row was last set whole. */
    history: string | null;
  };
  /** Edits that were applied and then replaced unseen, for their devices to pull. */
  lostEdits: { companyId: string; device: string; stamp: number; edit: string };
  /** Each stamp that a fleet had before its latest. A device with any other has outlived a restore. */
  pastStamps: { companyId: string; stamp: number };
  syncAnswers: { companyId: string; key: string; result: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
