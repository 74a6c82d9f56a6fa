import { CURRENCIES } from "@valinch/collection/currencies";
import { compareStrings } from "@valinch/text/search-text";
import { OptionSheet } from "./OptionSheet";

interface CurrencySheetProps {
  selectedValue: string;
  onSelect: (code: string) => void;
  onClosed: () => void;
}

const COMMON_CURRENCY_COUNT = 4;

function listCommonThenAlphabetical() {
  const others = CURRENCIES.slice(COMMON_CURRENCY_COUNT).sort((left, right) =>
    compareStrings(left.name, right.name),
  );
  return [...CURRENCIES.slice(0, COMMON_CURRENCY_COUNT), ...others];
}

export function CurrencySheet(props: CurrencySheetProps) {
  return (
    <OptionSheet
      title="Currency"
      options={listCommonThenAlphabetical().map(({ code, name }) => ({
        value: code,
        title: `${name} (${code})`,
      }))}
      {...props}
    />
  );
}
