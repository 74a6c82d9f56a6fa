import { updatePreferences } from "@valinch/collection/settings-operations";
import { useState } from "react";
import { useCollection } from "@/hooks/use-collection";
import { useDefaultCurrency } from "@/hooks/use-default-currency";
import { useOperation } from "@/hooks/use-operation";
import { CoinsIcon, SunMoonIcon } from "@/lib/icons";
import { CurrencySheet } from "../CurrencySheet";
import { MenuRow } from "../MenuRow";
import { OptionSheet } from "../OptionSheet";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";

const APPEARANCE_OPTIONS = [
  { value: "system", title: "System" },
  { value: "light", title: "Light" },
  { value: "dark", title: "Dark" },
] as const;

export function PreferencesSection() {
  const runOperation = useOperation();
  const appearance = useCollection((state) => state.settings.appearance);
  const currency = useDefaultCurrency();
  const [openSheet, setOpenSheet] = useState<"appearance" | "currency" | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeading title="Preferences" />
      <PanelList>
        <MenuRow
          icon={SunMoonIcon}
          title="Appearance"
          value={
            APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.title
          }
          onPress={() => setOpenSheet("appearance")}
        />
        <MenuRow
          icon={CoinsIcon}
          title="Default currency"
          value={currency}
          onPress={() => setOpenSheet("currency")}
        />
      </PanelList>
      {openSheet === "appearance" && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance}
          onSelect={(value) =>
            runOperation(updatePreferences({ appearance: value }))
          }
          onClosed={closeSheet}
        />
      )}
      {openSheet === "currency" && (
        <CurrencySheet
          selectedValue={currency}
          onSelect={(code) =>
            runOperation(updatePreferences({ defaultCurrency: code }))
          }
          onClosed={closeSheet}
        />
      )}
    </>
  );
}
