import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from "@valinch/collection/local-date";
import {
  DatePickerModal,
  enGB,
  registerTranslation,
} from "react-native-paper-dates";

interface CalendarModalProps {
  label: string;
  value: LocalDate | null;
  today: LocalDate;
  onSelect: (value: LocalDate) => void;
  onClose: () => void;
}

const LOCALE = "en-GB";
const FIRST_YEAR = 1900;

registerTranslation(LOCALE, enGB);

export function CalendarModal({
  label,
  value,
  today,
  onSelect,
  onClose,
}: CalendarModalProps) {
  const lastDate = parseLocalDate(today);
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALE}
      label={label}
      saveLabel="Done"
      // The typed input rolls 31 February over into March.
      allowEditing={false}
      startWeekOnMonday
      startYear={FIRST_YEAR}
      endYear={lastDate.getFullYear()}
      validRange={{ endDate: lastDate }}
      date={parseLocalDate(value ?? today)}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        if (date) onSelect(toLocalDate(date));
        onClose();
      }}
    />
  );
}
