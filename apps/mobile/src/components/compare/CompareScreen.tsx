import { findEntry } from "@valinch/collection/record-index";
import { compareEntries } from "@valinch/insights/entry-comparison";
import { useState } from "react";
import { useFocusedCollection } from "@/hooks/use-collection";
import { NavigationBar } from "../NavigationBar";
import { Screen } from "../Screen";
import { EntryPicker } from "../shelf/EntryPicker";
import { Comparison } from "./Comparison";

export function CompareScreen({
  initialEntryId = "",
}: {
  initialEntryId?: string;
}) {
  const { entries, tastings } = useFocusedCollection();
  const [entryIds, setEntryIds] = useState({ left: initialEntryId, right: "" });
  const left = findEntry(entries, entryIds.left);
  const right = findEntry(entries, entryIds.right);

  if (left && right) {
    return (
      <Screen>
        <NavigationBar title="Compare" />
        <Comparison
          comparison={compareEntries(left, right, tastings)}
          onChangeSide={(side) => setEntryIds({ ...entryIds, [side]: "" })}
        />
      </Screen>
    );
  }

  const emptySide = left ? "right" : "left";
  const chosenEntry = left ?? right;
  return (
    <Screen>
      <NavigationBar
        title={chosenEntry ? "Compare it with…" : "Choose the first bottle"}
      />
      <EntryPicker
        key={chosenEntry?.id}
        excludedEntryId={chosenEntry?.id}
        emptyMessage="A comparison needs two bottles on your shelf."
        onPick={(entryId) => setEntryIds({ ...entryIds, [emptySide]: entryId })}
      />
    </Screen>
  );
}
