import { withSpreadAxles, type Equipment1 } from '@truckload/core/formats';
import type { Kysely, Migration } from 'kysely';

/** The columns that it uses, as release 1 left them. */
interface Tables1 {
  companies: { id: string; fleetStamp: number };
  fleetRows: { companyId: string; key: string; stamp: number; payload: string };
  pastStamps: { companyId: string; stamp: number };
}

/** Gives unedited starter entries their spread axles, under a new stamp so that devices pull them. */
export const spreadAxles: Migration = {
  async up(db: Kysely<Tables1>): Promise<void> {
    for (const { id: companyId, fleetStamp } of await db
      .selectFrom('companies')
      .select(['id', 'fleetStamp'])
      .execute()) {
      const starters = await db
        .selectFrom('fleetRows')
        .select(['key', 'payload'])
        .where('companyId', '=', companyId)
        .where('key', 'like', '["equipment","starter-%')
        .execute();
      const gained = starters
        .map(({ key, payload }) => ({ key, row: withSpreadAxles(JSON.parse(payload) as Equipment1) }))
        .filter(({ row }) => row.axles);
      if (gained.length === 0) continue;

      const stamp = Math.max(fleetStamp + 1, Date.now());
      await db.insertInto('pastStamps').values({ companyId, stamp: fleetStamp }).execute();
      await db.updateTable('companies').set({ fleetStamp: stamp }).where('id', '=', companyId).execute();
      for (const { key, row } of gained) {
        await db
          .updateTable('fleetRows')
          .set({ stamp, payload: JSON.stringify(row) })
          .where('companyId', '=', companyId)
          .where('key', '=', key)
          .execute();
      }
    }
  },
};
