import { getCountryName, getRegionName } from './areas.js';
import type { Position } from './distance.js';
import type { Place } from './places.schemas.js';

/** A row of the `places` table. */
export interface Town extends Position {
  /** The GeoNames id. */
  id: number;
  name: string;
  countryCode: string;
  /** The GeoNames first-level division, such as `US.FL`. */
  regionCode: string;
  /** The GeoNames second-level division, such as `IT.14.SS`. */
  subregionCode: string;
  population: number;
  /** The GeoNames feature code, such as `PPLC` for a capital. */
  featureCode: string;
  /** Whether `aliases.json` lists the town. Derived, not stored. */
  isPort: boolean;
}

export const TOWN_COLUMNS = `id, name, country_code AS "countryCode", region_code AS "regionCode",
  subregion_code AS "subregionCode", population, lat, lng, feature_code AS "featureCode",
  id IN (SELECT place_id FROM place_names WHERE kind = 'alias') AS "isPort"`;

export const MIN_CITY_POPULATION = 100_000;
/** The dataset's cut-off. It lists many small administrative seats with a population of 0. */
const MIN_POPULATION = 500;
/** Countries whose towns are conventionally named with their state or province. */
const REGION_LABEL_COUNTRY_CODES = ['US', 'CA', 'AU'];

export function getEffectivePopulation(town: Town): number {
  return Math.max(town.population, MIN_POPULATION);
}

interface LabelOptions {
  /** The island, marina or bay that the search matched. */
  alias?: string | null;
  /** Adds the region, to tell the town from another of the same name and country. */
  isAmbiguous?: boolean;
}

/** Labels the town as "Antibes, France", or "Antibes (Port Vauban), France" with an alias. */
export function toPlace(town: Town, { alias, isAmbiguous }: LabelOptions = {}): Place {
  const hasRegion = isAmbiguous || REGION_LABEL_COUNTRY_CODES.includes(town.countryCode);
  const labelParts = new Set([
    alias ? `${town.name} (${alias})` : town.name,
    hasRegion && getRegionName(town.regionCode),
    getCountryName(town.countryCode),
  ]);
  return {
    label: [...labelParts].filter(Boolean).join(', '),
    lat: town.lat,
    lng: town.lng,
    countryCode: town.countryCode,
  };
}
