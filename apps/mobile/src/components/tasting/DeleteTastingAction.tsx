import type { Tasting } from "@valinch/collection/tasting";
import { deleteTasting } from "@valinch/collection/tasting-operations";
import type { ExitGuard } from "@/hooks/use-exit-guard";
import { formatDate } from "@/lib/format-date";
import { DeleteAction } from "../form/DeleteAction";

export function DeleteTastingAction({
  tasting,
  exitGuard,
}: {
  tasting: Tasting;
  exitGuard?: ExitGuard;
}) {
  return (
    <DeleteAction
      subject="Tasting"
      consequence={`Your notes and rating from ${formatDate(tasting.tastedOn)} will be removed.`}
      operation={deleteTasting(tasting.id)}
      exitGuard={exitGuard}
    />
  );
}
