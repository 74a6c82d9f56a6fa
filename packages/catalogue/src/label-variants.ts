export interface LabelVariants {
  /** Names other than `shortName` that are enough to identify the bottling. */
  aliases?: readonly string[];
  /** Words of the label, beyond those of `name`, that denote no other bottling. */
  optionalWords?: string;
  /** Strengths in other markets or years. */
  otherAbvs?: readonly number[];
  /** Set for a bottling that is released in numbered batches. */
  batchAbvRange?: readonly [number, number];
}

/** Keyed by catalogue id. */
export const LABEL_VARIANTS: Readonly<Record<string, LabelVariants>> = {
  "laphroaig-10": { otherAbvs: [43] },
  "bunnahabhain-12": { otherAbvs: [40] },
  "glenlivet-12": { optionalWords: "double oak" },
  "macallan-12-sherry-oak": {
    aliases: ["Macallan 12 Sherry"],
    optionalWords: "cask highland",
    otherAbvs: [43],
  },
  "balvenie-12-doublewood": {
    aliases: ["Balvenie Double Wood 12"],
    otherAbvs: [43],
  },
  "aberlour-abunadh": {
    aliases: ["A'bunadh", "A bunadh"],
    optionalWords: "cask strength highland",
    batchAbvRange: [58.5, 62.5],
  },
  "glenmorangie-original-12": { otherAbvs: [43] },
  "glendronach-12": { optionalWords: "original" },
  "talisker-10": { optionalWords: "isle of skye" },
  "highland-park-12": {
    aliases: ["Highland Park Viking Honour"],
    otherAbvs: [43],
  },
  "arran-10": { optionalWords: "isle of" },
  "yamazaki-12": { optionalWords: "suntory single malt" },
  "hibiki-japanese-harmony": { optionalWords: "suntory blended" },
  "nikka-from-the-barrel": { aliases: ["Nikka FTB"], optionalWords: "blended" },
  "buffalo-trace": { otherAbvs: [40] },
  "makers-mark": { otherAbvs: [40, 42] },
  "rittenhouse-rye": {
    aliases: [
      "Rittenhouse Bottled in Bond",
      "Rittenhouse BiB",
      "Rittenhouse 100",
    ],
    optionalWords: "proof",
  },
  "wild-turkey-101": { optionalWords: "proof" },
  "redbreast-12": { optionalWords: "single pot still" },
  "jameson-original": {
    aliases: ["Jameson", "Jamesons"],
    optionalWords: "blended triple distilled",
  },
};
