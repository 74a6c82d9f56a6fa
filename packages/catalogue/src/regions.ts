export const REGIONS = [
  "Islay",
  "Speyside",
  "Highland",
  "Islands",
  "Campbeltown",
  "Japan",
  "America",
  "Ireland",
] as const;

export type Region = (typeof REGIONS)[number];

export const REGION_STYLES: Record<Region, string> = {
  Islay: "Peat smoke, iodine and sea spray, with the odd gentle exception.",
  Speyside: "Orchard fruit and honey, or rich and dark from sherry casks.",
  Highland: "Scotland's widest range, from light and floral to waxy and rich.",
  Islands: "Sea air, pepper and heather, usually with softer smoke than Islay.",
  Campbeltown: "Oily, salty and earthy malts from one small harbour town.",
  Japan: "Fragrant and finely balanced, with fruit, blossom and scented oak.",
  America: "Vanilla, caramel and spice from corn, rye and new charred oak.",
  Ireland: "Soft, fruity and creamy, often triple-distilled and rarely smoky.",
};

/** Words that the labels of a region's catalogue bottles have in common. */
export const REGION_LABEL_WORDS: Record<Region, string> = {
  Islay: "islay single malt scotch",
  Speyside: "speyside single malt scotch",
  Highland: "highland highlands single malt scotch",
  Islands: "island islands single malt scotch",
  Campbeltown: "campbeltown single malt scotch",
  Japan: "japan japanese",
  America: "america american kentucky straight",
  Ireland: "ireland irish",
};
