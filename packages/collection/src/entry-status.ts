import { FULL_FILL_LEVEL } from "./field-limits";
import type { LocalDate } from "./local-date";

export const ENTRY_STATUSES = [
  "owned",
  "open",
  "wishlist",
  "finished",
] as const;

export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const ENTRY_STATUS_LABELS: Record<EntryStatus, string> = {
  owned: "Owned",
  open: "Open",
  wishlist: "Wishlist",
  finished: "Finished",
};

export interface StatusFields {
  status: EntryStatus;
  fillLevel: number | null;
  openedAt: LocalDate | null;
  finishedAt: LocalDate | null;
}

export const INITIAL_STATUS_FIELDS: StatusFields = {
  status: "owned",
  fillLevel: null,
  openedAt: null,
  finishedAt: null,
};

export function pickStatusFields({
  status,
  fillLevel,
  openedAt,
  finishedAt,
}: StatusFields): StatusFields {
  return { status, fillLevel, openedAt, finishedAt };
}

/** The status transition rule, shared by entry creation, the entry form and the status sheet. */
export function applyStatusChange(
  current: StatusFields,
  status: EntryStatus,
  today: LocalDate,
): StatusFields {
  if (status === current.status) return pickStatusFields(current);

  const { fillLevel, openedAt } = current;
  switch (status) {
    case "open":
      return {
        status,
        fillLevel: fillLevel || FULL_FILL_LEVEL,
        openedAt: current.status === "finished" ? (openedAt ?? today) : today,
        finishedAt: null,
      };
    case "finished":
      return { status, fillLevel: 0, openedAt, finishedAt: today };
    case "owned":
    case "wishlist":
      return { status, fillLevel, openedAt, finishedAt: null };
  }
}

/** Returns the fill level that `status` implies, or null for a wishlist entry or an unknown level. */
export function getEffectiveFillLevel({
  status,
  fillLevel,
}: Pick<StatusFields, "status" | "fillLevel">): number | null {
  switch (status) {
    case "owned":
      return FULL_FILL_LEVEL;
    case "open":
      return fillLevel;
    case "wishlist":
      return null;
    case "finished":
      return 0;
  }
}
