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
    /^(finished|empty|empties|emptied|killed|(bottle )?kill|dead|(all )?gone|done|consumed|drunk|drank|drained|used up|leer|geleert|(aus|leer ?)?getrunken|(auf|ver)(ge)?braucht|tot|weg)$/,
};

// "Sold out" describes a shop, and "gifted by Ann" a bottle that was received.
const DISPOSAL =
  /^(sold|auctioned|traded|swapped|gifted|(given|gave) (away|to)|donated|returned|broken|lost|stolen|poured (away|out)|(weiter)?verkauft|versteigert|(ge|ver)tauscht|verschenkt|(ab|weg|zurue?ck)gegeben|zerbrochen|verloren|gestohlen|entsorgt)\b(?! (out|by|from|to me|von|bekommen)\b)/;

/** True when `text` says that the bottle left the shelf other than by being drunk. */
export function isDisposalStatus(text: string): boolean {
  return DISPOSAL.test(normalizeText(text));
}

export function parseStatusCell(text: string): EntryStatus | null {
  const words = normalizeText(text).replace(/ (bottles?|flaschen?)$/, "");
  return (
    ENTRY_STATUSES.find((status) => STATUS_WORDS[status].test(words)) ??
    (DISPOSAL.test(words) ? "finished" : null)
  );
}

/** Reads a tick in a column such as "Opened?". Returns null for any other text. */
export function parseBooleanCell(text: string): boolean | null {
  if (/^(y|yes|true|x|1|[✓✔✅]\ufe0f?|j|ja|wahr)$/i.test(text)) return true;
  return /^(n|no|false|0|nein|falsch)$/i.test(text) ? false : null;
}
