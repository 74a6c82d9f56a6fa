import { parseJson } from "@valinch/collection/json";
import type { ZodMiniType } from "zod/mini";
import type { KeyValueStore } from "./key-value-store";
import type { Page } from "./page-layout";

export interface PageSource {
  key: string;
  /** Unknown for a page that no readable root lists. */
  textLength?: number;
}

export interface TableContents<Item> {
  /** Includes the records salvaged from damaged pages. */
  records: readonly Item[];
  /** The intact pages. */
  pages: Page<Item>[];
  damagedKeys: string[];
  unreadKeys: string[];
}

function parsePage<Item>(
  text: string,
  source: PageSource,
  getSchema: () => ZodMiniType<Item>,
): { records: Item[]; isIntact: boolean } {
  const json = parseJson(text);
  // Records are validated before they are written. Validating 30,000 again would add seconds to a launch on Hermes.
  if (Array.isArray(json) && text.length === source.textLength)
    return { records: json, isIntact: true };

  const candidates: unknown[] = Array.isArray(json)
    ? json
    : text.split(/,?\n/).map(parseJson);
  const records = candidates.flatMap((candidate) => {
    const parsed = getSchema().safeParse(candidate);
    return parsed.success ? [parsed.data] : [];
  });
  return {
    records,
    isIntact:
      source.textLength === undefined &&
      Array.isArray(json) &&
      records.length === json.length,
  };
}

/** `getSchema` is called only for a suspect page, so a normal launch never loads zod. */
export async function readTable<Item>(
  store: KeyValueStore,
  sources: readonly PageSource[],
  getSchema: () => ZodMiniType<Item>,
): Promise<TableContents<Item>> {
  const results = await Promise.all(
    sources.map(async (source) => {
      try {
        const text = (await store.getItem(source.key)) ?? "";
        return {
          key: source.key,
          textLength: text.length,
          ...parsePage(text, source, getSchema),
        };
      } catch {
        return {
          key: source.key,
          textLength: null,
          records: [],
          isIntact: false,
        };
      }
    }),
  );

  const records: Item[] = [];
  const contents: TableContents<Item> = {
    records,
    pages: [],
    damagedKeys: [],
    unreadKeys: [],
  };
  for (const { key, textLength, isIntact, records: pageRecords } of results) {
    records.push(...pageRecords);
    if (textLength === null) contents.unreadKeys.push(key);
    else if (isIntact)
      contents.pages.push({ key, textLength, records: pageRecords });
    else contents.damagedKeys.push(key);
  }
  return contents;
}
