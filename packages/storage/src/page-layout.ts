import type { PageReference } from "./root";

const PAGE_MAX_RECORDS = 100;
// A UTF-16 code unit takes at most 3 bytes as UTF-8, so a page stays under 1 MB.
const PAGE_MAX_LENGTH = 250_000;

export interface Page<Item> extends PageReference {
  records: readonly Item[];
  /** Set only until the page is written. */
  pendingText?: string;
}

function createPages<Item>(
  records: readonly Item[],
  createKey: () => string,
): Page<Item>[] {
  const chunks: { records: Item[]; lines: string[]; length: number }[] = [];
  for (const record of records) {
    const line = JSON.stringify(record);
    const chunk = chunks.at(-1);
    if (
      chunk &&
      chunk.records.length < PAGE_MAX_RECORDS &&
      chunk.length + line.length <= PAGE_MAX_LENGTH
    ) {
      chunk.records.push(record);
      chunk.lines.push(line);
      chunk.length += line.length;
    } else {
      chunks.push({ records: [record], lines: [line], length: line.length });
    }
  }
  return chunks.map((chunk) => {
    // One record per line, so that the rest of a damaged page can be salvaged.
    const pendingText = `[\n${chunk.lines.join(",\n")}\n]`;
    return {
      key: createKey(),
      textLength: pendingText.length,
      records: chunk.records,
      pendingText,
    };
  });
}

function isUnderfilled(page: Page<unknown>): boolean {
  return (
    page.records.length < PAGE_MAX_RECORDS &&
    page.textLength < PAGE_MAX_LENGTH / 2
  );
}

/** Splits `records` into pages, reusing each stored page whose records are unchanged by identity. */
export function layOutPages<Item>(
  records: readonly Item[],
  storedPages: readonly Page<Item>[],
  createKey: () => string,
): Page<Item>[] {
  const pagesByFirstRecord = new Map(
    storedPages.map((page) => [page.records[0], page]),
  );
  const pages: Page<Item>[] = [];

  function appendChangedRecords(changedRecords: readonly Item[]): void {
    if (changedRecords.length === 0) return;
    // Rewriting an underfilled predecessor prevents one page per added record.
    const predecessor = pages.at(-1);
    const absorbedPage =
      predecessor && isUnderfilled(predecessor) ? pages.pop() : undefined;
    pages.push(
      ...createPages(
        [...(absorbedPage?.records ?? []), ...changedRecords],
        createKey,
      ),
    );
  }

  let changedStartIndex = 0;
  let index = 0;
  while (index < records.length) {
    const page = pagesByFirstRecord.get(records[index]);
    if (
      page?.records.every(
        (record, offset) => record === records[index + offset],
      )
    ) {
      appendChangedRecords(records.slice(changedStartIndex, index));
      pages.push(page);
      index += page.records.length;
      changedStartIndex = index;
    } else {
      index += 1;
    }
  }
  appendChangedRecords(records.slice(changedStartIndex));
  return pages;
}
