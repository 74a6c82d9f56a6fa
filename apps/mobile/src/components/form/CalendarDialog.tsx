import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from "@valinch/collection/local-date";
import { useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { Calendar, enGB, registerTranslation } from "react-native-paper-dates";
import { createThemedStyles } from "@/hooks/use-colors";
import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/double-tap";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { Backdrop } from "../Backdrop";
import { Overlay } from "../Overlay";
import { OverlayHeader } from "../OverlayHeader";

interface CalendarDialogProps {
  label: string;
  value: LocalDate | null;
  today: LocalDate;
  onSelect: (value: LocalDate) => void;
  onClose: () => void;
}

const LOCALE = "en-GB";
const FIRST_YEAR = 1950;
/** Fits a month of six weeks. */
const CALENDAR_HEIGHT = 440;

registerTranslation(LOCALE, enGB);

/** Uses the bare calendar, because the library's modal has a text input that rolls 31 February into March. */
export function CalendarDialog({
  label,
  value,
  today,
  onSelect,
  onClose,
}: CalendarDialogProps) {
  const styles = useStyles();
  const paperTheme = useTheme();
  const lastDate = parseLocalDate(today);
  // The month label is drawn at 70% opacity, so it needs the stronger colour for its contrast.
  const calendarTheme = {
    ...paperTheme,
    colors: {
      ...paperTheme.colors,
      onSurfaceVariant: paperTheme.colors.onSurface,
    },
  };

  // The second half of a double tap on the date field must not pick a day.
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setAcceptsTaps(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Overlay label={label} onClose={onClose}>
      <View style={styles.container}>
        <Backdrop onPress={onClose} />
        <ScrollView style={styles.dialog}>
          <OverlayHeader title={label} onClose={onClose} />
          <View style={[styles.calendar, !acceptsTaps && styles.inert]}>
            <ThemeProvider theme={calendarTheme}>
              <Calendar
                mode="single"
                locale={LOCALE}
                startWeekOnMonday
                startYear={FIRST_YEAR}
                endYear={lastDate.getFullYear()}
                validRange={{ endDate: lastDate }}
                date={value === null ? undefined : parseLocalDate(value)}
                onChange={({ date }) => {
                  if (date) onSelect(toLocalDate(date));
                  onClose();
                }}
              />
            </ThemeProvider>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 358,
    maxHeight: "92%",
    paddingTop: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  inert: { pointerEvents: "box-only" },
  calendar: { height: CALENDAR_HEIGHT },
}));
