import { MAX_RATING } from "@valinch/collection/field-limits";
import { parseSmallNumber } from "@valinch/collection/quantity-parsers";
import { use } from "react";
import { TextInput, View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { clamp } from "@/lib/clamp";
import { NO_VALUE } from "@/lib/format-entry";
import { MinusIcon, PlusIcon } from "@/lib/icons";
import { FONTS, RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { FieldError } from "../form/FieldFrame";
import { InputRegistryContext, useBoundField } from "../form/form-contexts";
import { PercentSlider, stepPercent } from "../form/PercentSlider";
import { IconAction } from "../IconAction";
import { Panel } from "../Panel";

/** Where stepping starts for a bottle without an earlier rating. */
const DEFAULT_RESTING_RATING = 80;

function toSliderValue(text: string): number | null {
  const rating = parseSmallNumber(text);
  return rating === null || Number.isNaN(rating)
    ? null
    : clamp(Math.round(rating), 0, MAX_RATING);
}

export function RatingInput({
  bottleName,
  lastRating,
}: {
  bottleName: string;
  lastRating: number | null;
}) {
  const styles = useStyles();
  const colors = useColors();
  const inputs = use(InputRegistryContext);
  const { name, value, error, setValue } = useBoundField<string>();
  const sliderValue = toSliderValue(value);
  const restingValue = lastRating ?? DEFAULT_RESTING_RATING;
  const stepRating = (delta: number) =>
    setValue(String(stepPercent(sliderValue, restingValue, delta)));

  return (
    <Panel style={styles.panel}>
      <AppText variant="overline" tone="muted" isCentered>
        {bottleName}
      </AppText>
      <View style={styles.stepper}>
        <IconAction
          variant="filled"
          icon={MinusIcon}
          isRepeatable
          label="Lower by one"
          onPress={() => stepRating(-1)}
        />
        <TextInput
          ref={(input) => void inputs?.set(name, input)}
          aria-label="Rating"
          aria-invalid={error !== undefined}
          inputMode="numeric"
          selectTextOnFocus
          allowFontScaling={false}
          placeholder={NO_VALUE}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.whisky.top}
          value={value}
          onChangeText={setValue}
          style={styles.input}
        />
        <IconAction
          variant="filled"
          icon={PlusIcon}
          isRepeatable
          label="Raise by one"
          onPress={() => stepRating(1)}
        />
      </View>
      <View style={styles.caption}>
        <FieldError message={error} />
        {error === undefined && (
          <AppText variant="secondary" tone="muted" isCentered>
            {lastRating === null
              ? "Your rating out of 100"
              : `Last time: ${lastRating}`}
          </AppText>
        )}
      </View>
      <PercentSlider
        label="Rating"
        value={sliderValue}
        restingValue={restingValue}
        step={1}
        onChange={(rating) => setValue(String(rating))}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 0, paddingBottom: SPACE.xs },
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  input: {
    width: 124,
    height: 72,
    padding: 0,
    borderRadius: RADIUS.control,
    outlineColor: colors.primary,
    fontFamily: FONTS.serif,
    fontSize: 56,
    textAlign: "center",
    color: colors.primary,
  },
  caption: { alignItems: "center" },
}));
