import { Migrator, sql, type Kysely } from "kysely";
import type { Tables } from "./create-database";
import * as createQuotaCharge from "./migrations/001-create-quota-charge";

// Imported statically because the built server is a single file.
const MIGRATIONS = { "001-create-quota-charge": createQuotaCharge };

export async function migrateDatabase(database: Kysely<Tables>): Promise<void> {
  // Without a schema name, Kysely takes another schema's migration table for this one's.
  const { schema } = await database
    .selectNoFrom(sql<string>`current_schema()`.as("schema"))
    .executeTakeFirstOrThrow();
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableSchema: schema,
  }).migrateToLatest();
  if (error) throw error;
}
