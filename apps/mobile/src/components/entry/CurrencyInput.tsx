import { useState } from "react";
import { ChevronDownIcon } from "@/lib/icons";
import { CurrencySheet } from "../CurrencySheet";
import { useBoundField } from "../form/form-contexts";
import { PickerField } from "../form/PickerField";

export function CurrencyInput() {
  const { value, error, setValue } = useBoundField<string>();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Currency"
        text={value}
        error={error}
        icon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          selectedValue={value}
          onSelect={setValue}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
