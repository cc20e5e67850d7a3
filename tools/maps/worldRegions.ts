import type { Bounds } from './sourceGeometry';

export interface RegionDefinition {
  swedishName: string;
  englishName: string;
  /** The region is drawn as the ellipse inscribed in these bounds. `east` may exceed 180. */
  bounds: Bounds;
}

function defineRegion(swedishName: string, englishName: string, bounds: Bounds): RegionDefinition {
  return { swedishName, englishName, bounds };
}

/** The names are written to stand in the middle of a sentence. */
export const WORLD_REGIONS = {
  western_europe: defineRegion('Västeuropa', 'Western Europe', [-10, 43, 10, 59]),
  central_europe: defineRegion('Mellaneuropa', 'Central Europe', [0, 44, 28, 55]),
  southern_europe: defineRegion('Sydeuropa', 'Southern Europe', [-10, 35, 30, 47]),
  iberia: defineRegion('Iberiska halvön', 'Iberia', [-11, 35, 4, 44]),
  eastern_mediterranean: defineRegion('östra Medelhavsområdet', 'the eastern Mediterranean', [18, 30, 40, 43]),
  black_sea: defineRegion('Svartahavsområdet', 'the Black Sea region', [26, 40, 48, 50]),
  north_africa: defineRegion('Nordafrika', 'North Africa', [-15, 20, 35, 37]),
  sub_saharan_africa: defineRegion('Afrika söder om Sahara', 'sub-Saharan Africa', [-15, -35, 50, 16]),
  sahel: defineRegion('Sahel och Västafrika', 'the Sahel and West Africa', [-18, 4, 42, 18]),
  east_africa: defineRegion('Östafrika', 'East Africa', [28, -14, 50, 15]),
  southern_africa: defineRegion('södra Afrika', 'southern Africa', [11, -36, 40, -9]),
  middle_east: defineRegion('Mellanöstern', 'the Middle East', [32, 15, 63, 41]),
  central_asia: defineRegion('Centralasien', 'Central Asia', [46, 35, 88, 54]),
  russia: defineRegion('Ryssland', 'Russia', [35, 50, 135, 66]),
  siberia: defineRegion('Sibirien', 'Siberia', [62, 50, 140, 72]),
  eastern_siberia: defineRegion('östra Sibirien', 'eastern Siberia', [115, 52, 179, 73]),
  mongolia: defineRegion('Mongoliet och norra Kina', 'Mongolia and northern China', [87, 38, 125, 53]),
  east_asia: defineRegion('Östasien', 'East Asia', [102, 25, 146, 54]),
  himalaya: defineRegion('Himalaya och sydvästra Kina', 'the Himalayas and south-western China', [72, 23, 106, 37]),
  south_asia: defineRegion('Sydasien', 'South Asia', [66, 6, 92, 32]),
  southeast_asia: defineRegion('Sydostasien', 'Southeast Asia', [92, -9, 126, 24]),
  australia: defineRegion('Australien', 'Australia', [112, -41, 155, -11]),
  new_zealand: defineRegion('Nya Zeeland', 'New Zealand', [164, -48, 179, -33]),
  northern_north_america: defineRegion('norra Nordamerika', 'northern North America', [-160, 46, -56, 72]),
  north_america: defineRegion('Nordamerika', 'North America', [-128, 28, -62, 60]),
  eastern_north_america: defineRegion('östra Nordamerika', 'eastern North America', [-100, 26, -60, 50]),
  western_north_america: defineRegion('västra Nordamerika', 'western North America', [-128, 28, -96, 55]),
  southern_united_states: defineRegion(
    'södra USA och Mexiko',
    'the southern United States and Mexico',
    [-116, 17, -78, 38],
  ),
  caribbean: defineRegion('Karibien', 'the Caribbean', [-90, 9, -60, 26]),
  south_america: defineRegion('Sydamerika', 'South America', [-82, -50, -35, 12]),
  northern_south_america: defineRegion('norra Sydamerika', 'northern South America', [-80, -22, -40, 11]),
  southern_south_america: defineRegion('södra Sydamerika', 'southern South America', [-77, -56, -50, -18]),
  iceland_greenland: defineRegion('Island och Grönland', 'Iceland and Greenland', [-54, 59, -12, 72]),
  north_atlantic: defineRegion('Nordatlanten', 'the North Atlantic', [-60, 45, -2, 67]),
  macaronesia: defineRegion(
    'Azorerna, Madeira och Kanarieöarna',
    'the Azores, Madeira and the Canary Islands',
    [-33, 26, -11, 41],
  ),
  south_atlantic: defineRegion('Sydatlanten', 'the South Atlantic', [-45, -47, 15, -22]),
  bering_sea: defineRegion(
    'Berings hav och norra Stilla havet',
    'the Bering Sea and the North Pacific',
    [150, 45, 220, 66],
  ),
  tropical_oceans: defineRegion('tropiska hav', 'tropical seas', [-167, -22, 189, 22]),
};

export type RegionId = keyof typeof WORLD_REGIONS;
