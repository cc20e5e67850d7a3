import type { MapStyleElement } from 'react-native-maps';

import { MAP_PALETTES, type MapPalette } from './palette';

function createStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: palette.label }] },
    { featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{ color: palette.urban }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

export const GOOGLE_MAP_STYLES = { light: createStyle(MAP_PALETTES.light), dark: createStyle(MAP_PALETTES.dark) };
