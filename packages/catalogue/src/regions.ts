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
