import { NAME_MAX_LENGTH } from "@valinch/collection/field-limits";
import type { TastingDraft } from "@valinch/collection/tasting";
import { formatInteger } from "@valinch/text/format-count";
import { BottleIndex, mergeFacts, type Bottle } from "./bottle-index";
import { truncateText } from "./cell-text";
import type { ImportChoices } from "./choices";
import { appendRowNotes } from "./entry-notes";
import {
  createRegionResolver,
  fillCatalogueFacts,
  findCatalogueId,
} from "./lookups";
import type {
  Problem,
  ReadEntry,
  ReadTasting,
  RecordIdentity,
} from "./reading";
import { getTastingKey } from "./record-keys";
import { MAX_ROW_COUNT } from "./refusals";
import { readBottleFacts, readQuantity, type BottleFacts } from "./row-facts";
import { readFullName } from "./row-name";
import type { RowReader } from "./row-reader";
import { hasTastingCells, readTasting } from "./row-tasting";

interface RowContent {
  fullName: string;
  facts: BottleFacts;
  quantity: number;
  tasting: TastingDraft | null;
}

function getRowKey({ location }: RowReader): string {
  return `${location.sheetName ?? ""}:${location.rowNumber}`;
}

/** Turns rows into entries and tastings, joining the rows that describe one bottle. */
export class RecordCollector {
  readonly tastings: ReadTasting[] = [];
  readonly problems: Problem[] = [];
  private readonly bottles: Bottle[] = [];
  private readonly index = new BottleIndex();
  private readonly claimedIds = new Set<string>();
  private readonly resolveRegion: (text: string | null) => string | null;
  private entryCount = 0;

  constructor(private readonly choices: ImportChoices) {
    this.resolveRegion = createRegionResolver(choices.knownRegions);
  }

  addRow(reader: RowReader): void {
    const content = this.readContent(reader);
    if (content) {
      const bottle =
        this.findBottle(reader, content) ?? this.addBottle(reader, content);
      bottle.facts = mergeFacts(bottle.facts, content.facts);
      bottle.notes = appendRowNotes(bottle.notes, reader);
      if (content.tasting) this.addTasting(reader, bottle, content.tasting);
    }
    this.problems.push(...reader.problems);
  }

  listEntries(): ReadEntry[] {
    return this.bottles.flatMap((bottle) => {
      const { key, location, identity, fullName, facts, notes } = bottle;
      const statedDraft = {
        name: truncateText(fullName, NAME_MAX_LENGTH),
        ...facts,
        catalogueId: identity
          ? facts.catalogueId
          : findCatalogueId(fullName, facts),
        status: facts.status ?? this.choices.defaultStatus ?? "owned",
        notes,
      };
      const draft = identity ? statedDraft : fillCatalogueFacts(statedDraft);
      return Array.from({ length: bottle.quantity }, (_, index) => ({
        key: index === 0 ? key : `${key}/${index}`,
        ...location,
        identity: index === 0 ? identity : null,
        draft,
        statedDraft,
        hasDefaultStatus: facts.status === null,
      }));
    });
  }

  private readContent(reader: RowReader): RowContent | null {
    const fullName = readFullName(reader);
    if (fullName === null) return null;
    const notes = reader.getText("notes");
    if (notes !== "") reader.noteLines.push(notes);

    const facts = readBottleFacts(reader);
    const region = reader.sheet.isOwnExport
      ? facts.region
      : this.resolveRegion(facts.region);
    return {
      fullName,
      facts: { ...facts, region },
      quantity: this.readBoundedQuantity(reader),
      tasting: readTasting(reader),
    };
  }

  private readBoundedQuantity(reader: RowReader): number {
    const quantity = readQuantity(reader);
    if (quantity === 1 || this.entryCount + quantity <= MAX_ROW_COUNT)
      return quantity;
    reader.rejectCell(
      "quantity",
      `After ${formatInteger(MAX_ROW_COUNT)} bottles each row adds only one`,
    );
    return 1;
  }

  /** Only a row of a dated tasting can repeat a bottle; any other row is one more bottle. */
  private findBottle(
    reader: RowReader,
    { fullName, facts, quantity, tasting }: RowContent,
  ): Bottle | undefined {
    const { columnsByField, isLog } = reader.sheet;
    if (!columnsByField.has("tastedOn") || !hasTastingCells(reader))
      return undefined;
    const entryId = reader.getText("entryId");
    if (entryId !== "") return this.index.findById(entryId, fullName);

    const bottle = this.index.findByFacts(fullName, facts);
    if (!bottle || isLog) return bottle;
    const isCopiedRow =
      tasting !== null &&
      bottle.firstTasting !== null &&
      getTastingKey(tasting) === getTastingKey(bottle.firstTasting);
    const isAnotherBottle =
      isCopiedRow ||
      reader.getValueText("tastedOn") === "" ||
      (quantity > 1 && quantity !== bottle.quantity);
    return isAnotherBottle ? undefined : bottle;
  }

  private addBottle(
    reader: RowReader,
    { fullName, facts, quantity, tasting }: RowContent,
  ): Bottle {
    const bottle = {
      key: `entry:${getRowKey(reader)}`,
      location: reader.location,
      identity: this.claimIdentity(reader, "entry"),
      fullName,
      quantity,
      firstTasting: tasting,
      facts,
      notes: "",
    };
    this.bottles.push(bottle);
    this.index.addBottle(bottle);
    this.entryCount += quantity;
    return bottle;
  }

  private addTasting(reader: RowReader, bottle: Bottle, draft: TastingDraft) {
    this.tastings.push({
      key: `tasting:${getRowKey(reader)}`,
      entryKey: bottle.key,
      entryName: truncateText(bottle.fullName, NAME_MAX_LENGTH),
      ...reader.location,
      identity: this.claimIdentity(reader, "tasting"),
      draft,
    });
  }

  /** A row copied in a spreadsheet repeats an id, which only its first row keeps. */
  private claimIdentity(
    reader: RowReader,
    recordKind: "entry" | "tasting",
  ): RecordIdentity | null {
    const identity = reader.readIdentity(recordKind);
    if (!identity || this.claimedIds.has(recordKind + identity.id)) return null;
    this.claimedIds.add(recordKind + identity.id);
    return identity;
  }
}
