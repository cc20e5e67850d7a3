import municipalities from 'kommunkoder/data.json';

export interface Municipality {
  municipality: string;
  county: string;
  countyCode: string;
}

/** Looks a municipality up by its name or its four-digit code. */
export function getMunicipality(nameOrCode: string): Municipality {
  const entry = municipalities.find(({ code, municipality }) => code === nameOrCode || municipality === nameOrCode);
  if (!entry) throw new Error(`Unknown municipality "${nameOrCode}"`);
  return { municipality: entry.municipality, county: entry.county, countyCode: entry.code.slice(0, 2) };
}
