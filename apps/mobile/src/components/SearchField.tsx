import { TextInput, View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { useFocusState } from "@/hooks/use-focus-state";
import { SearchIcon, XIcon } from "@/lib/icons";
import {
  COMPACT_MAX_FONT_SCALE,
  INPUT_TEXT,
  RADIUS,
  SPACE,
} from "@/lib/theme/tokens";
import { Glyph } from "./Glyph";
import { IconAction } from "./IconAction";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isFocused, focusHandlers } = useFocusState();
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Glyph icon={SearchIcon} />
      <TextInput
        role="searchbox"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.whisky.top}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...focusHandlers}
      />
      {value !== "" && (
        <IconAction
          icon={XIcon}
          label="Clear search"
          variant="subtle"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  input: { ...INPUT_TEXT, flex: 1, padding: SPACE.md, color: colors.onSurface },
}));
