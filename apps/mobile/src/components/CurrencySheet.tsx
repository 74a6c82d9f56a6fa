import { CURRENCIES } from "@valinch/collection/currencies";
import { OptionSheet } from "./OptionSheet";

interface CurrencySheetProps {
  selectedValue: string;
  onSelect: (code: string) => void;
  onClosed: () => void;
}

export function CurrencySheet(props: CurrencySheetProps) {
  return (
    <OptionSheet
      title="Currency"
      options={CURRENCIES.map(({ code, name }) => ({
        value: code,
        title: `${name} (${code})`,
      }))}
      {...props}
    />
  );
}
