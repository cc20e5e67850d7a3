/**
 * Returns the SQL condition for sightings inside a box. The arguments are placeholders. The index `sightings_feed`
 * is sorted by longitude within strips of 0.1° latitude, so naming the strips skips the rest of Sweden's width.
 */
export function buildBoundingBoxSql(south: string, north: string, west: string, east: string): string {
  return `lat BETWEEN ${south} AND ${north} AND lng BETWEEN ${west} AND ${east} AND floor(lat * 10)::integer = ANY (
    ARRAY(SELECT generate_series(floor(${south}::float8 * 10)::integer, floor(${north}::float8 * 10)::integer))
  )`;
}
