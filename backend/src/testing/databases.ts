import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import type { DatabaseLocation } from '../store/database';

const postgresUrl = process.env.TEST_DATABASE_URL;

export type Engine = 'SQLite' | 'PostgreSQL';
export const ENGINES: Engine[] = postgresUrl ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export async function runOnPostgres(connectionString: string | undefined, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database of its own. */
export async function createDatabase(engine: Engine): Promise<DatabaseLocation & { drop(): Promise<void> }> {
  const dataDir = mkdtempSync(join(tmpdir(), 'truckload-'));
  const removeDir = async (): Promise<void> => rmSync(dataDir, { recursive: true });
  if (engine === 'SQLite') return { dataDir, drop: removeDir };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl ?? '');
  url.pathname = name;
  const drop = (): Promise<void> =>
    runOnPostgres(postgresUrl, `drop database ${name} with (force)`).then(removeDir);
  return { dataDir, databaseUrl: url.href, drop };
}
