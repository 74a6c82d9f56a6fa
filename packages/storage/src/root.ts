import { parseJson } from "@valinch/collection/json";
import { err, ok, type Result } from "@valinch/collection/result";
import { settingsSchema } from "@valinch/collection/settings";
import * as z from "zod/mini";

export const STORAGE_VERSION = 1;

// On iOS, a value that shrinks to 1,024 characters or fewer loses its file before the manifest is saved.
const ROOT_MIN_LENGTH = 1100;

const pageReferencesSchema = z.array(
  z.object({ key: z.string(), textLength: z.int() }),
);
const versionSchema = z.object({ version: z.int() });

const rootSchema = z.object({
  settings: settingsSchema,
  pages: z.object({
    entries: pageReferencesSchema,
    tastings: pageReferencesSchema,
    asks: pageReferencesSchema,
  }),
  /** Keys whose text is damaged. They are kept until all data is deleted. */
  damagedKeys: z.array(z.string()),
  /** Keys whose read threw. They are kept as well, and retried at every load. */
  unreadKeys: z.array(z.string()),
});

export type Root = z.infer<typeof rootSchema>;
export type PageReference = Root["pages"]["entries"][number];

export function serializeRoot(root: Root): string {
  return JSON.stringify({ version: STORAGE_VERSION, ...root }).padEnd(
    ROOT_MIN_LENGTH,
  );
}

export function parseRoot(
  text: string,
): Result<Root, "newer-version" | "damaged"> {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.version ?? 0;
  if (version > STORAGE_VERSION) return err("newer-version");
  const root = rootSchema.safeParse(json);
  return root.success ? ok(root.data) : err("damaged");
}

export function listReferencedKeys({
  pages,
  damagedKeys,
  unreadKeys,
}: Root): string[] {
  const pageKeys = Object.values(pages).flatMap((references) =>
    references.map(({ key }) => key),
  );
  return [...pageKeys, ...damagedKeys, ...unreadKeys];
}
