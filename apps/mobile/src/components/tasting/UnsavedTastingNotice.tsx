import { findEntry } from "@valinch/collection/record-index";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useFocusedCollection } from "@/hooks/use-collection";
import { NotebookPenIcon } from "@/lib/icons";
import { getTastingFormHref } from "@/lib/navigation";
import { SPACE } from "@/lib/theme/tokens";
import { Notice } from "../Notice";
import { TextAction } from "../TextAction";

/** Offers the tasting that was being typed when the app was closed. */
export function UnsavedTastingNotice() {
  const { entries, settings } = useFocusedCollection();
  const unsaved = settings.unsavedTastings.at(-1);
  const entry = unsaved && findEntry(entries, unsaved.entryId);
  if (!entry) return null;
  return (
    <View style={styles.container}>
      <Notice
        icon={NotebookPenIcon}
        text={`Your tasting of ${entry.name} is not saved yet.`}
        action={
          <TextAction
            label="Continue"
            onPress={() => router.navigate(getTastingFormHref(entry.id))}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACE.md } });
