import { StyleSheet } from "react-native";
import { XIcon, type IconComponent } from "@/lib/icons";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Glyph } from "../Glyph";
import { IconAction } from "../IconAction";
import { Touchable } from "../Touchable";
import { FieldFrame } from "./FieldFrame";

interface PickerFieldProps {
  label: string;
  text: string | null;
  icon: IconComponent;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or modal. */
export function PickerField({
  label,
  text,
  icon,
  error,
  onPress,
  onClear,
}: PickerFieldProps) {
  const displayedText = text ?? "Not set";
  const isClearable = onClear !== undefined && text !== null;
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        onPress={onPress}
        style={styles.button}
      >
        <AppText tone={text === null ? "muted" : "default"} style={styles.text}>
          {displayedText}
        </AppText>
        {!isClearable && <Glyph icon={icon} />}
      </Touchable>
      {isClearable && (
        <IconAction
          icon={XIcon}
          label={`Clear ${label.toLowerCase()}`}
          variant="subtle"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
