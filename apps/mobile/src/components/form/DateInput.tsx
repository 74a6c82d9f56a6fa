import type { LocalDate } from "@valinch/collection/local-date";
import { useState } from "react";
import { View } from "react-native";
import { useToday } from "@/hooks/use-clock";
import { useLazyModule } from "@/hooks/use-lazy-module";
import { formatDate } from "@/lib/format-date";
import { CalendarIcon } from "@/lib/icons";
import { calendarModule } from "../lazy-modules";
import { PickerField } from "./PickerField";

interface DateInputProps {
  label: string;
  value: LocalDate | null;
  error?: string;
  onChange: (value: LocalDate) => void;
  onClear?: () => void;
}

export function DateInput({
  label,
  value,
  error,
  onChange,
  onClear,
}: DateInputProps) {
  const calendar = useLazyModule(calendarModule);
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text =
    value === null
      ? null
      : `${value === today ? "Today, " : ""}${formatDate(value)}`;
  return (
    <View>
      <PickerField
        label={label}
        text={text}
        icon={CalendarIcon}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {isOpen && calendar && (
        <calendar.CalendarDialog
          label={label}
          value={value}
          today={today}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
