import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("quota_charge")
    .addColumn("id", "uuid", (column) => column.primaryKey())
    .addColumn("install_digest", "text", (column) => column.notNull())
    .addColumn("question_digest", "text", (column) => column.notNull())
    .addColumn("month", "text", (column) => column.notNull())
    .execute();
  for (const column of ["install_digest", "month"]) {
    await schema
      .createIndex(`quota_charge_${column}_index`)
      .on("quota_charge")
      .column(column)
      .execute();
  }
}
