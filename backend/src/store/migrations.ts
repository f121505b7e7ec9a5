import { Migrator, type ColumnDefinitionBuilder, type Migration } from 'kysely';

import type { Database } from './schema';
import { spreadAxles } from './spread-axles-migration';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

const required: Column = (column) => column.notNull();
const primaryKey: Column = (column) => column.notNull().primaryKey();
const ofCompany: Column = (column) => column.notNull().references('companies.id').onDelete('cascade');
const ofMember: Column = (column) => column.references('members.id').onDelete('cascade');

function firstSchema(binary: 'blob' | 'bytea'): Migration {
  return {
    async up({ schema }): Promise<void> {
      const statements = [
        schema
          .createTable('companies')
          .addColumn('id', 'text', primaryKey)
          .addColumn('name', 'text', required)
          .addColumn('createdAt', 'bigint', required)
          .addColumn('fleetStamp', 'bigint', required)
          .addColumn('logoVersion', 'text'),
        schema
          .createTable('logos')
          .addColumn('companyId', 'text', (column) => ofCompany(column).primaryKey())
          .addColumn('mimeType', 'text', required)
          .addColumn('image', binary, required),
        schema
          .createTable('members')
          .addColumn('id', 'text', primaryKey)
          .addColumn('companyId', 'text', ofCompany)
          .addColumn('email', 'text', (column) => column.notNull().unique())
          .addColumn('passwordHash', 'text', required)
          .addColumn('isAdmin', 'integer', required),
        schema.createIndex('membersByCompany').on('members').column('companyId'),
        schema
          .createTable('sessions')
          .addColumn('tokenHash', 'text', primaryKey)
          .addColumn('memberId', 'text', (column) => ofMember(column).notNull())
          .addColumn('expiresAt', 'bigint', required),
        schema.createIndex('sessionsByMember').on('sessions').column('memberId'),
        schema
          .createTable('codes')
          .addColumn('id', 'text', primaryKey)
          .addColumn('companyId', 'text', ofCompany)
          .addColumn('email', 'text', required)
          .addColumn('memberId', 'text', ofMember)
          .addColumn('codeHash', 'text', (column) => column.notNull().unique())
          .addColumn('expiresAt', 'bigint', required)
          .addUniqueConstraint('oneCodePerEmail', ['companyId', 'email']),
        schema
          .createTable('attempts')
          .addColumn('key', 'text', primaryKey)
          .addColumn('count', 'integer', required)
          .addColumn('expiresAt', 'bigint', required),
        schema
          .createTable('fleetRows')
          .addColumn('companyId', 'text', ofCompany)
          .addColumn('key', 'text', required)
          .addColumn('stamp', 'bigint', required)
          .addColumn('entity', 'text', required)
          .addColumn('payload', 'text', required)
          .addPrimaryKeyConstraint('fleetRowsKey', ['companyId', 'key']),
        schema.createIndex('fleetRowsByStamp').on('fleetRows').columns(['companyId', 'stamp']),
        schema
          .createTable('syncAnswers')
          .addColumn('companyId', 'text', ofCompany)
          .addColumn('key', 'text', required)
          .addColumn('result', 'text', required)
          .addPrimaryKeyConstraint('syncAnswersKey', ['companyId', 'key']),
      ];
      for (const statement of statements) await statement.execute();
    },
  };
}

const pastStamps: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('pastStamps')
      .addColumn('companyId', 'text', ofCompany)
      .addColumn('stamp', 'bigint', required)
      .addPrimaryKeyConstraint('pastStampsKey', ['companyId', 'stamp'])
      .execute(),
};

const fieldHistory: Migration = {
  async up({ schema }): Promise<void> {
    await schema.alterTable('fleetRows').addColumn('history', 'text').execute();
    await schema
      .createTable('lostEdits')
      .addColumn('companyId', 'text', ofCompany)
      .addColumn('device', 'text', required)
      .addColumn('stamp', 'bigint', required)
      .addColumn('edit', 'text', required)
      .execute();
    await schema
      .createIndex('lostEditsByDevice')
      .on('lostEdits')
      .columns(['companyId', 'device', 'stamp'])
      .execute();
  },
};

const signInRecovery: Migration = {
  async up({ schema }): Promise<void> {
    await schema.alterTable('sessions').addColumn('codeHash', 'text').execute();
    await schema.alterTable('sessions').addColumn('setPassword', 'integer').execute();
    await schema
      .createTable('removals')
      .addColumn('email', 'text', required)
      .addColumn('companyId', 'text', required)
      .addColumn('companyName', 'text', required)
      .addColumn('passwordHash', 'text', required)
      .addColumn('removedAt', 'bigint', required)
      .addPrimaryKeyConstraint('removalsKey', ['email', 'companyId'])
      .execute();
  },
};

/** Brings the schema up to date. A released migration is never edited: add another after it. */
export async function migrate(db: Database, binary: 'blob' | 'bytea'): Promise<void> {
  const migrations = {
    '0001-first-schema': firstSchema(binary),
    '0002-past-stamps': pastStamps,
    '0003-spread-axles': spreadAxles,
    '0004-field-history': fieldHistory,
    '0005-sign-in-recovery': signInRecovery,
  };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
