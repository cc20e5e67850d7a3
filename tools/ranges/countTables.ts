import { z } from 'zod';

import { readTable } from '../catalog/referenceTables';

export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export interface Municipality {
  code: string;
  name: string;
  countyCode: string;
  lat: number;
  lng: number;
  /** Reports of all birds by month, January first. */
  monthlyTotals: number[];
}

export interface MunicipalityCounts {
  /** Number of calendar years, out of five, with a report of the species. */
  yearCount: number;
  monthlyCounts: number[];
}

/** One species' counts by municipality code. */
export type SpeciesCounts = Map<string, MunicipalityCounts>;

export interface SurveyRoute {
  lat: number;
  lng: number;
  /** Share of the surveyed years with the species, by scientific name. */
  frequencies: Map<string, number>;
}

export interface CountTables {
  municipalities: Municipality[];
  /** By scientific name. */
  countsBySpecies: Map<string, SpeciesCounts>;
  routes: SurveyRoute[];
  /** Scientific names of the species that do not migrate. */
  sedentaryNames: Set<string>;
}

const count = z.coerce.number().int().nonnegative();

function parseMonthlyCounts(row: Record<string, unknown>): number[] {
  return MONTHS.map((month) => count.parse(row[`month_${String(month).padStart(2, '0')}`]));
}

const municipalitySchema = z
  .looseObject({
    municipality_code: z.string().length(4),
    municipality: z.string(),
    centroid_latitude: z.coerce.number(),
    centroid_longitude: z.coerce.number(),
  })
  .transform((row): Municipality => ({
    code: row.municipality_code,
    name: row.municipality,
    countyCode: row.municipality_code.slice(0, 2),
    lat: row.centroid_latitude,
    lng: row.centroid_longitude,
    monthlyTotals: parseMonthlyCounts(row),
  }));
const countRowSchema = z.looseObject({ scientific_name: z.string(), municipality_code: z.string(), year_count: count });
const routeRowSchema = z.object({
  scientific_name: z.string(),
  route_id: z.string(),
  latitude: z.coerce.number(),
  longitude: z.coerce.number(),
  surveyed_year_count: count.positive(),
  present_year_count: count,
});
const migrationRowSchema = z.object({ scientific_name: z.string(), migration_strategy: z.string() });

export function readCountTables(referenceDirectory: string): CountTables {
  const countsBySpecies = new Map<string, SpeciesCounts>();
  for (const row of readTable(referenceDirectory, 'species/species_municipality_month.tsv', countRowSchema)) {
    const counts: SpeciesCounts = countsBySpecies.get(row.scientific_name) ?? new Map();
    counts.set(row.municipality_code, { yearCount: row.year_count, monthlyCounts: parseMonthlyCounts(row) });
    countsBySpecies.set(row.scientific_name, counts);
  }

  const routesById = new Map<string, SurveyRoute>();
  for (const row of readTable(referenceDirectory, 'species/species_survey_routes.tsv', routeRowSchema)) {
    const route = routesById.get(row.route_id) ?? { lat: row.latitude, lng: row.longitude, frequencies: new Map() };
    route.frequencies.set(row.scientific_name, row.present_year_count / row.surveyed_year_count);
    routesById.set(row.route_id, route);
  }

  return {
    municipalities: readTable(referenceDirectory, 'species/municipalities.tsv', municipalitySchema),
    countsBySpecies,
    routes: [...routesById.values()],
    sedentaryNames: new Set(
      readTable(referenceDirectory, 'species/species.tsv', migrationRowSchema)
        .filter((row) => row.migration_strategy === 'Sedentary')
        .map((row) => row.scientific_name),
    ),
  };
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Sums `monthlyValues` (January first) over `months` (1 to 12). */
export function sumMonths(monthlyValues: readonly number[], months: readonly number[]): number {
  return sumValues(months.map((month) => monthlyValues[month - 1] ?? 0));
}

/** By year count. One twitched or wintering individual yields many reports in one or two calendar years. */
const RECURRENCE_WEIGHTS = [0, 0.03, 0.2, 0.7, 1, 1];

/** Returns the reports in `months`, discounted where the species does not recur from year to year. */
export function getRecurringCount(counts: MunicipalityCounts | undefined, months: readonly number[]): number {
  return counts ? sumMonths(counts.monthlyCounts, months) * (RECURRENCE_WEIGHTS[counts.yearCount] ?? 1) : 0;
}
