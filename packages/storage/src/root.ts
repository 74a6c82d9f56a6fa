import { parseJson } from "@valinch/collection/json";
import { err, ok, type Result } from "@valinch/collection/result";
import type { Settings } from "@valinch/collection/settings";
import type { TableName } from "./storage-keys";

export interface PageReference {
  key: string;
  textLength: number;
}

export interface Root {
  settings: Settings;
  pages: Record<TableName, PageReference[]>;
  /** Keys whose text is damaged. They are kept until all data is deleted. */
  damagedKeys: string[];
  /** Keys whose read threw. They are kept as well, and retried at every load. */
  unreadKeys: string[];
}

interface RootEnvelope {
  version: number;
  checksum: number;
  root: Root;
}

const STORAGE_VERSION = 1;

// On iOS, a value that shrinks to 1,024 characters or fewer loses its file before the manifest is saved.
const ROOT_MIN_LENGTH = 1100;

/** Detects a changed page key, which a schema would accept and the next sweep would turn into data loss. */
function computeChecksum(root: Root): number {
  const text = JSON.stringify(root);
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1)
    checksum = (Math.imul(checksum, 31) + text.charCodeAt(index)) | 0;
  return checksum;
}

export function serializeRoot(root: Root): string {
  const envelope: RootEnvelope = {
    version: STORAGE_VERSION,
    checksum: computeChecksum(root),
    root,
  };
  return JSON.stringify(envelope).padEnd(ROOT_MIN_LENGTH);
}

export function parseRoot(
  text: string,
): Result<Root, "newer-version" | "damaged"> {
  const {
    version = 0,
    checksum,
    root,
  }: Partial<RootEnvelope> = parseJson(text) ?? {};
  if (version > STORAGE_VERSION) return err("newer-version");
  return root && checksum === computeChecksum(root) ? ok(root) : err("damaged");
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
