import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { formatAbv, formatStatedAge, joinFacts } from "@/lib/format-entry";
import { BottleGraphic } from "../bottle/BottleGraphic";
import { MenuRow, type MenuRowProps } from "../MenuRow";

export function CatalogueRow({
  bottle,
  ...rowProps
}: { bottle: CatalogueBottle } & Partial<MenuRowProps>) {
  return (
    <MenuRow
      leading={
        <BottleGraphic
          status="owned"
          region={bottle.region}
          caskType={bottle.caskType}
          height={52}
        />
      }
      title={bottle.name}
      description={joinFacts([
        bottle.region,
        formatStatedAge(bottle.ageYears),
        formatAbv(bottle.abv),
      ])}
      {...rowProps}
    />
  );
}
