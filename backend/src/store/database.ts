import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import pg from 'pg';

import { migrate } from './migrations';
import type { Database, Tables } from './schema';

const LONGEST_REUSED_SQL = 500;

export interface DatabaseLocation {
  /** Holds the SQLite file. It is not touched when there is a `databaseUrl`. */
  dataDir: string;
  databaseUrl?: string;
}

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'truckload.sqlite');
}

/** SQLite can roll a schema change back, though Kysely assumes not. A killed migration then leaves no trace. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSqliteAdapter();
  }
}

/** Preparing costs more than running a short query. Long ones hold a push's lists, and seldom repeat. */
function reuseStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    // SQLite rolls back by itself on a full disk. Unaware, Kysely would try too, and throw that error instead.
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      if (sql.length <= LONGEST_REUSED_SQL) statements.set(sql, statement);
      return statement;
    },
  };
}

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqlitePath(dataDir));
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new AtomicSqliteDialect({ database: reuseStatements(database) });
}

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A broken connection fails its query and leaves the pool. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: databaseUrl ? postgres(databaseUrl) : sqlite(dataDir) });
  try {
    await migrate(db, databaseUrl ? 'bytea' : 'blob');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** SQLite's for no space, and for a quota or a file size limit; then PostgreSQL's. */
const DISK_FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE', '53100'];

export function isDiskFull({ code = '' }: { code?: string }): boolean {
  return DISK_FULL_CODES.includes(code);
}

export async function deleteExpired(db: Database): Promise<void> {
  for (const table of ['sessions', 'codes', 'attempts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', Date.now()).execute();
  }
}
