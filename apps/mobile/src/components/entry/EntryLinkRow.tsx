import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { openEntry } from "@/lib/navigation";
import { EntryBottle } from "../bottle/EntryBottle";
import { MenuRow, type MenuRowProps } from "../MenuRow";

export function EntryLinkRow({
  entry,
  ...rowProps
}: { entry: ShelfEntry } & Partial<MenuRowProps>) {
  return (
    <MenuRow
      leading={<EntryBottle entry={entry} height={44} />}
      title={entry.name}
      onPress={() => openEntry(entry.id)}
      {...rowProps}
    />
  );
}
