import type { LocalDate } from "@valinch/collection/local-date";
import { use } from "react";
import { DateInput } from "./DateInput";
import { InputRegistryContext, useBoundField } from "./form-contexts";
import { TextField, type TextFieldProps } from "./TextField";

export function BoundText({ onChangeText, ...fieldProps }: TextFieldProps) {
  const { name, value, error, setValue } = useBoundField<string>();
  const inputs = use(InputRegistryContext);
  return (
    <TextField
      ref={(input) => void inputs?.set(name, input)}
      value={value}
      error={error}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}

export function BoundDate({
  label,
  isOptional,
}: {
  label: string;
  isOptional?: boolean;
}) {
  const { value, error, setValue } = useBoundField<LocalDate | null>();
  return (
    <DateInput
      label={label}
      value={value}
      error={error}
      onChange={setValue}
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}
