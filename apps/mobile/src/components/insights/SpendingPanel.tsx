import { listSpending } from "@valinch/insights/spending";
import { useState } from "react";
import { useDeferredCollection } from "@/hooks/use-collection";
import { formatPeriod } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import { formatMoney } from "@/lib/format-money";
import { openRecords } from "@/lib/record-selection";
import { AppText } from "../AppText";
import { ChipGroup } from "../ChipGroup";
import { ChoiceChip } from "../ChoiceChip";
import { Panel } from "../Panel";
import { TextAction } from "../TextAction";
import { ColumnChart } from "./ColumnChart";

export function SpendingPanel() {
  const spendingByCurrency = listSpending(useDeferredCollection().entries);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const spending =
    spendingByCurrency.find(({ currency }) => currency === selectedCurrency) ??
    spendingByCurrency[0];
  if (!spending) {
    return (
      <Panel title="Spending over time">
        <AppText variant="secondary" tone="muted">
          Add a price and purchase date to a bottle to see it here.
        </AppText>
      </Panel>
    );
  }

  const { currency, allTime, timeline } = spending;
  const footnote = joinFacts([
    timeline.earlier.amount > 0 &&
      `${formatMoney(timeline.earlier.amount, currency)} earlier`,
    timeline.undated.amount > 0 &&
      `${formatMoney(timeline.undated.amount, currency)} without a purchase date`,
  ]);
  const columns = timeline.periods.map(({ key, amount }) => ({
    label: formatPeriod(key).replace(" ", "\n"),
    amount,
    amountText: formatMoney(Math.round(amount), currency),
    description: `${formatPeriod(key)}, ${formatMoney(amount, currency)}`,
    onPress: () => openRecords({ figure: "spending", value: key, currency }),
  }));

  return (
    <Panel
      title="Spending over time"
      summary={`${formatMoney(allTime.amount, currency)} in all`}
    >
      {spendingByCurrency.length > 1 && (
        <ChipGroup label="Currency">
          {spendingByCurrency.map((option) => (
            <ChoiceChip
              key={option.currency}
              label={option.currency}
              isSelected={option === spending}
              onPress={() => setSelectedCurrency(option.currency)}
            />
          ))}
        </ChipGroup>
      )}
      {columns.length > 0 && <ColumnChart columns={columns} />}
      {footnote !== "" && (
        <AppText variant="secondary" tone="muted">
          {footnote}
        </AppText>
      )}
      <TextAction
        label="See every purchase"
        onPress={() =>
          openRecords({ figure: "spending", value: "allTime", currency })
        }
      />
    </Panel>
  );
}
