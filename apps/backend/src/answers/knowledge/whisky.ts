import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import type { FlavourProfile } from "@valinch/catalogue/flavour-families";
import { addArticle } from "../phrasing";
import type { BrandRecord } from "./brand-schema";
import {
  COUNTRY_ADJECTIVES,
  STYLE_DETAILS,
  type Country,
  type Style,
} from "./styles";

export interface Whisky extends Pick<
  BrandRecord,
  | "name"
  | "place"
  | "notes"
  | "history"
  | "peatPpm"
  | "pronunciation"
  | "priceTier"
  | "availability"
> {
  brandName: string;
  /** True when the facts describe the brand in general, not one bottling. */
  isHouseStyle: boolean;
  country: Country;
  region?: string;
  style: Style;
  profile: FlavourProfile;
  ageYears?: number | null;
  abvs: number[];
  isCaskStrength: boolean;
  cask?: string;
  catalogueBottle?: CatalogueBottle;
}

/** The broad groups that decide food, cocktails and serving. */
export const CHARACTERS = [
  "smoky",
  "rye",
  "bourbon",
  "sherried",
  "coastal",
  "light",
] as const;

export type Character = (typeof CHARACTERS)[number];

const HIGH_ABV = 50;
const TYPICAL_CASK_STRENGTH_ABV = 58;

export function getCharacter({ profile, style }: Whisky): Character {
  if (profile.smoke >= 3) return "smoky";
  if (style === "rye" || style === "worldRye") return "rye";
  if (["bourbon", "wheatedBourbon", "tennessee"].includes(style))
    return "bourbon";
  if (profile.driedFruit >= 3) return "sherried";
  return profile.coastal >= 2 ? "coastal" : "light";
}

/** For ordering only: the value for a cask-strength whisky is never quoted. */
export function estimateAbv({
  abvs,
  isCaskStrength,
}: Whisky): number | undefined {
  return abvs[0] ?? (isCaskStrength ? TYPICAL_CASK_STRENGTH_ABV : undefined);
}

export function isHighStrength(whisky: Whisky): boolean {
  return (estimateAbv(whisky) ?? 0) >= HIGH_ABV;
}

/** Returns 0 for a gentle whisky, 1 for one with some bite and 2 for a forceful one. */
export function getIntensity(whisky: Whisky): 0 | 1 | 2 {
  const { smoke, spice } = whisky.profile;
  if (smoke >= 4 || isHighStrength(whisky)) return 2;
  const hasSmokeAndStrength = smoke === 2 && (estimateAbv(whisky) ?? 0) >= 46;
  return smoke === 3 || spice >= 4 || hasSmokeAndStrength ? 1 : 0;
}

/** Returns a noun phrase such as "an Islay single malt" or "a blended Scotch". */
export function describeStyle({ country, region, style }: Whisky): string {
  const { label } = STYLE_DETAILS[style];
  if (
    style === "tennessee" ||
    style === "rye" ||
    (!region && label.includes("bourbon"))
  )
    return addArticle(label);
  if (country === "Scotland" && style === "blend") return "a blended Scotch";
  if (country === "Scotland" && !region && style !== "grain")
    return `a ${label} Scotch`;
  const origin =
    region === "Islands" ? "island" : (region ?? COUNTRY_ADJECTIVES[country]);
  return addArticle(`${origin} ${label}`);
}
