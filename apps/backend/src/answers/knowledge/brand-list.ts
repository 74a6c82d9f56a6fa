import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { tokenizeName } from "@valinch/catalogue/name-tokens";
import { z } from "zod";
import {
  brandGroupSchema,
  type BottlingRecord,
  type BrandGroup,
  type BrandRecord,
} from "./brand-schema";
import american from "./brands/american.json";
import bourbon from "./brands/bourbon.json";
import campbeltownLowland from "./brands/campbeltown-lowland.json";
import highland from "./brands/highland.json";
import irish from "./brands/irish.json";
import islands from "./brands/islands.json";
import islay from "./brands/islay.json";
import japanese from "./brands/japanese.json";
import scotchBrands from "./brands/scotch-brands.json";
import speyside from "./brands/speyside.json";
import world from "./brands/world.json";
import type { Whisky } from "./whisky";

export interface Bottling {
  whisky: Whisky;
  /** Names that identify the bottling without its brand, such as "Uigeadail". */
  aliases: string[];
  nameTokens: string[];
  keywordTokens: string[];
}

export interface Brand {
  houseStyle: Whisky;
  names: string[];
  bottlings: Bottling[];
}

function createBottling(
  houseStyle: Whisky,
  { aliases, keywords, catalogueId, name, ...facts }: BottlingRecord,
): Bottling {
  const catalogueBottle = findCatalogueBottle(catalogueId ?? null);
  if (catalogueId && !catalogueBottle)
    throw new Error(`catalogueId "${catalogueId}" is not in the catalogue`);

  const whisky: Whisky = {
    ...houseStyle,
    ...facts,
    name: `${houseStyle.name} ${name}`.trim(),
    isHouseStyle: false,
    ...(catalogueBottle && {
      catalogueBottle,
      name: catalogueBottle.shortName,
      profile: catalogueBottle.profile,
      ageYears: catalogueBottle.ageYears,
      abvs: [catalogueBottle.abv],
    }),
  };
  return {
    whisky,
    aliases,
    nameTokens: tokenizeName([name, ...aliases, whisky.ageYears].join(" ")),
    keywordTokens: tokenizeName(keywords),
  };
}

function createBrand(
  { country, region, style }: BrandGroup,
  { aliases, bottlings, ...facts }: BrandRecord,
): Brand {
  const houseStyle: Whisky = {
    country,
    region,
    style,
    ...facts,
    brandName: facts.name,
    isHouseStyle: true,
    abvs: [],
    isCaskStrength: false,
  };
  return {
    houseStyle,
    names: [facts.name, ...aliases],
    bottlings: bottlings.map((record) => createBottling(houseStyle, record)),
  };
}

export const BRANDS: readonly Brand[] = z
  .array(brandGroupSchema)
  .parse(
    [
      islay,
      islands,
      campbeltownLowland,
      highland,
      speyside,
      scotchBrands,
      bourbon,
      american,
      irish,
      japanese,
      world,
    ].flat(),
  )
  .flatMap((group) => group.brands.map((record) => createBrand(group, record)));

export const BOTTLED_WHISKIES: readonly Whisky[] = BRANDS.flatMap(
  ({ bottlings }) => bottlings.map(({ whisky }) => whisky),
);
