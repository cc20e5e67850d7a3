import { writeJson, writeProjectFile } from '../catalog/projectFiles';
import { buildDevelopmentGeometry } from './buildDevelopmentGeometry';
import { buildSwedenMap } from './buildSwedenMap';
import { buildWorldMap } from './buildWorldMap';
import { readLakes, SWEDEN_BOUNDS } from './sourceGeometry';

const lakes = readLakes(SWEDEN_BOUNDS);

writeJson('assets/maps/sweden.json', buildSwedenMap(lakes));
writeJson('assets/maps/world.json', buildWorldMap());
writeProjectFile('dev/map/geometry.json', `${JSON.stringify(buildDevelopmentGeometry(lakes))}\n`);
console.log('Wrote the maps of Sweden and the world, and the development geometry.');
