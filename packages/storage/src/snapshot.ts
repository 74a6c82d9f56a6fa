import type {
  CollectionRecords,
  CollectionState,
} from "@valinch/collection/collection-state";
import type { Page } from "./page-layout";
import type { TableName } from "./storage-keys";

/** What the store held at the last read or commit. */
export interface Snapshot {
  state: CollectionState;
  /** Null when no root is stored or its read threw. */
  rootText: string | null;
  pages: {
    [Table in TableName]: readonly Page<CollectionRecords[Table][number]>[];
  };
  damagedKeys: string[];
  unreadKeys: string[];
  /** The keys that must exist until the next commit. */
  retainedKeys: readonly string[];
}
