import { router } from "expo-router";
import { useCapacityCheck } from "@/hooks/use-paywall";
import { PlusIcon } from "@/lib/icons";
import { getTastingFormHref } from "@/lib/navigation";
import { ActionButton } from "../ActionButton";
import { NavigationBar } from "../NavigationBar";
import { ModalScreen } from "../Screen";
import { EntryPicker } from "../shelf/EntryPicker";

export function PickBottleScreen() {
  const checkCapacity = useCapacityCheck();

  async function addBottle(name: string): Promise<void> {
    if (await checkCapacity("entries"))
      router.replace({
        pathname: "/entries/new",
        params: { name, next: "tasting" },
      });
  }

  return (
    <ModalScreen>
      <NavigationBar isModal title="Which bottle?" />
      <EntryPicker
        emptyMessage="Every tasting belongs to a bottle. Add one to begin."
        renderAction={(query) => (
          <ActionButton
            variant="tonal"
            icon={PlusIcon}
            label="Add a new bottle"
            onPress={() => addBottle(query)}
          />
        )}
        onPick={(entryId) => router.replace(getTastingFormHref(entryId))}
      />
    </ModalScreen>
  );
}
