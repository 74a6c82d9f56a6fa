import type { TastingWord } from "@valinch/catalogue/flavour-words";
import {
  listVocabularySections,
  listWordChips,
  refreshWordChips,
  type WordChip,
} from "@valinch/insights/word-chips";
import {
  TOGGLE_FAILURE_MESSAGES,
  toggleWord,
} from "@valinch/insights/word-toggle";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { showError } from "@/lib/feedback";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { ChipGroup } from "../ChipGroup";
import { ChoiceChip } from "../ChoiceChip";
import { useBoundField } from "../form/form-contexts";
import { Sheet } from "../Sheet";

const VISIBLE_CHIP_COUNT = 7;

/** Chips that add and remove words in the surrounding text field. */
export function FlavourChips({
  fieldLabel,
  suggestedWords,
}: {
  fieldLabel: string;
  suggestedWords: readonly TastingWord[];
}) {
  const { value: text, setValue } = useBoundField<string>();
  // Keeps the chips in position after a tap. Typing changes the text and lists them afresh.
  const [lastToggle, setLastToggle] = useState<{
    text: string;
    chips: WordChip[];
  } | null>(null);
  const [isVocabularyOpen, setIsVocabularyOpen] = useState(false);
  const chips =
    lastToggle?.text === text
      ? lastToggle.chips
      : listWordChips(suggestedWords, text);

  function toggleChip({ word }: WordChip): void {
    const toggled = toggleWord(text, word);
    if (!toggled.ok) return showError(TOGGLE_FAILURE_MESSAGES[toggled.error]);
    setValue(toggled.value);
    setLastToggle({
      text: toggled.value,
      chips: refreshWordChips(chips, toggled.value),
    });
  }

  const renderChip = (chip: WordChip) => (
    <ChoiceChip
      key={chip.label}
      role="checkbox"
      label={chip.label}
      isSelected={chip.isSelected}
      onPress={() => toggleChip(chip)}
    />
  );

  return (
    <ChipGroup role="group" label="Flavour words">
      {chips.slice(0, VISIBLE_CHIP_COUNT).map(renderChip)}
      <ChoiceChip
        role="button"
        label="More…"
        aria-label="More flavour words"
        onPress={() => setIsVocabularyOpen(true)}
      />
      {isVocabularyOpen && (
        <Sheet
          title={`Words for the ${fieldLabel.toLowerCase()}`}
          onClosed={() => setIsVocabularyOpen(false)}
        >
          {() =>
            listVocabularySections(text).map((section) => (
              <View key={section.title} style={styles.section}>
                <AppText variant="overline" tone="muted">
                  {section.title}
                </AppText>
                <ChipGroup role="group" label={section.title}>
                  {section.chips.map(renderChip)}
                </ChipGroup>
              </View>
            ))
          }
        </Sheet>
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
