import { router } from "expo-router";
import { BookOpenIcon, PlusIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { ShelfIllustration } from "../bottle/ShelfIllustration";
import { MessageView } from "../MessageView";

export function EmptyShelf({ onAdd }: { onAdd: () => void }) {
  return (
    <MessageView
      message="Your shelf is empty. Add a bottle from the Guide or create your own."
      illustration={<ShelfIllustration isEmpty maxHeight={120} />}
    >
      <ActionButton
        icon={BookOpenIcon}
        label="Browse the Guide"
        onPress={() => router.navigate("/guide")}
      />
      <ActionButton
        variant="tonal"
        icon={PlusIcon}
        label="Create your own"
        onPress={onAdd}
      />
      <ActionButton
        variant="text"
        label="Import a backup or spreadsheet"
        onPress={() => router.navigate("/import")}
      />
    </MessageView>
  );
}
