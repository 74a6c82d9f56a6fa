import {
  ENTRY_STATUSES,
  type EntryStatus,
} from "@valinch/collection/entry-status";
import { normalizeText } from "@valinch/text/search-text";

const STATUS_WORDS: Record<EntryStatus, RegExp> = {
  owned:
    /^(own|owned|have|closed|sealed|unopened|not opened|new|full|in stock|(ge|ver)schlossen|zu|ungeoe?ffnet|versiegelt|voll|neu)$/,
  open: /^(open|opened|drinking|in use|offen|geoe?ffnet|angebrochen)$/,
  wishlist:
    /^(wish ?list|wish|want|wanted|to buy|wunsch|wunschliste|merkliste)$/,
  finished:
    /^(finished|empty|empties|emptied|killed|gone|consumed|drunk|leer|geleert|(aus)?getrunken)$/,
};

export function parseStatusCell(text: string): EntryStatus | null {
  const words = normalizeText(text).replace(/ (bottles?|flaschen?)$/, "");
  return (
    ENTRY_STATUSES.find((status) => STATUS_WORDS[status].test(words)) ?? null
  );
}

/** Reads a tick in a column such as "Opened?". Returns null for any other text. */
export function parseBooleanCell(text: string): boolean | null {
  if (/^(y|yes|true|x|1|[✓✔✅]\ufe0f?|j|ja|wahr)$/i.test(text)) return true;
  return /^(n|no|false|0|nein|falsch)$/i.test(text) ? false : null;
}
