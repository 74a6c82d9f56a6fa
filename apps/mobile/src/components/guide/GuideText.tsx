import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { TextPanel } from "../TextPanel";

export function GuideText({ bottle }: { bottle: CatalogueBottle }) {
  return (
    <>
      <TextPanel
        texts={{
          Nose: bottle.nose,
          Palate: bottle.palate,
          Finish: bottle.finish,
        }}
      />
      <TextPanel
        texts={{
          "Food pairing": bottle.foodPairing,
          History: bottle.history,
          "Common mistakes": bottle.commonMistakes,
        }}
      />
    </>
  );
}
